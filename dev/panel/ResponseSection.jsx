import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { getAccountTitle } from "@domain/providers";
import { DAY_MS, HOUR_MS } from "@domain/time";
import { buildLimit } from "../standIns/usageScripts";
import { usePreviewColors } from "../usePreviewColors";
import ButtonGroup from "./ButtonGroup";
import PanelSection from "./PanelSection";

const buildResponses = (now) => {
  const buildUsage = (fiveLeft, weekLeft) => ({
    five: buildLimit(fiveLeft, now + HOUR_MS),
    week: buildLimit(weekLeft, now + 3 * DAY_MS),
  });
  return {
    "Plenty left": buildUsage(97, 96),
    Low: buildUsage(30, 50),
    Critical: buildUsage(8, 45),
    "Week at zero": buildUsage(60, 0),
    "Auth failure": { failure: "auth", errorCode: "signed_out" },
    Timeout: { failure: "network", errorCode: "timeout" },
    "Plan without limits": { failure: "unavailable", errorCode: "no_limits" },
  };
};

const ResponseSection = ({ status: { accounts, now }, devControls }) => {
  const colors = usePreviewColors();
  const [selectedAccountId, setSelectedAccountId] = useState(null);
  const [labelsByAccountId, setLabelsByAccountId] = useState({});
  const account =
    accounts.find(({ id }) => id === selectedAccountId) ?? accounts[0];

  const selectResponse = (label, usage) => {
    setLabelsByAccountId({ ...labelsByAccountId, [account.id]: label });
    devControls.setUsage(account.provider, account.name, usage);
  };

  return (
    <PanelSection title="Provider response" detail="Applies from the next sync">
      <ButtonGroup
        buttons={accounts.map(({ id, provider, name }) => ({
          label: getAccountTitle({ provider, name }),
          isSelected: id === account.id,
          onPress: () => setSelectedAccountId(id),
        }))}
      />
      <View style={[styles.separator, { backgroundColor: colors.border }]} />
      <ButtonGroup
        buttons={Object.entries(buildResponses(now)).map(([label, usage]) => ({
          label,
          isSelected: label === labelsByAccountId[account.id],
          onPress: () => selectResponse(label, usage),
        }))}
      />
    </PanelSection>
  );
};

const styles = StyleSheet.create({
  separator: { height: 1 },
});

export default ResponseSection;
