import PillButton from "@components/PillButton";
import Sheet from "@components/Sheet";
import OrganizationSheet from "./OrganizationSheet";

/** The sheet for a step of useLoginCapture that needs the user's decision. */
const StepSheet = ({
  step,
  onSelectOrganization,
  onReplaceUser,
  onRestart,
  onClose,
}) => {
  if (step.name === "organizations") {
    return (
      <OrganizationSheet
        organizations={step.organizations}
        onSelect={onSelectOrganization}
        onClose={onClose}
      />
    );
  }
  if (step.name === "duplicate") {
    return (
      <Sheet
        title="Already connected"
        body={`This login is already in Leeway as “${step.accountName}”.`}
        onClose={onClose}
      >
        <PillButton title="Use another login" onPress={onRestart} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="This is a different user"
      body="Switching to this login clears the account's saved usage, history and notifications."
      onClose={onClose}
    >
      <PillButton
        title="Switch user"
        variant="destructive"
        onPress={onReplaceUser}
      />
      <PillButton
        title="Use another login"
        variant="secondary"
        onPress={onRestart}
      />
    </Sheet>
  );
};

export default StepSheet;
