import { useState } from "react";
import ListCard from "@components/ListCard";
import PillButton from "@components/PillButton";
import RadioRow from "@components/RadioRow";
import Sheet from "@components/Sheet";

const OrganizationSheet = ({ organizations, onSelect, onClose }) => {
  const defaultOrganization =
    organizations.find(({ isDefault }) => isDefault) ?? organizations[0];
  const [selectedId, setSelectedId] = useState(defaultOrganization.id);

  return (
    <Sheet
      title="Which organization?"
      body="Each one has its own limits. You can add the others as separate accounts."
      onClose={onClose}
    >
      <ListCard role="radiogroup">
        {organizations.map(({ id, name, planName }) => (
          <RadioRow
            key={id}
            title={name}
            subtitle={planName}
            isSelected={id === selectedId}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </ListCard>
      <PillButton
        title="Use this organization"
        onPress={() => onSelect(selectedId)}
      />
    </Sheet>
  );
};

export default OrganizationSheet;
