import { StyleSheet, Switch, Text, View } from "react-native";
import { usePreviewColors } from "../usePreviewColors";
import ButtonGroup from "./ButtonGroup";
import PanelSection from "./PanelSection";

const SystemSwitch = ({ label, value, onValueChange }) => {
  const colors = usePreviewColors();
  return (
    <View style={styles.row}>
      <Text style={[styles.label, { color: colors.text }]}>{label}</Text>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onValueChange}
        activeThumbColor={colors.normal}
        activeTrackColor={colors.accent}
      />
    </View>
  );
};

const SystemSection = ({ status, devControls }) => (
  <PanelSection title="System">
    <SystemSwitch
      label="Airplane mode"
      value={!status.isOnline}
      onValueChange={(isEnabled) => devControls.setOnline(!isEnabled)}
    />
    <SystemSwitch
      label="24-hour time"
      value={status.uses24HourClock}
      onValueChange={devControls.set24HourClock}
    />
    <SystemSwitch
      label="Deny notification permission"
      value={status.notificationPermission === "denied"}
      onValueChange={(isDenied) =>
        devControls.setNotificationPermission(isDenied ? "denied" : "granted")
      }
    />
    <ButtonGroup
      buttons={[
        { label: "Widget sync", onPress: () => devControls.requestSync() },
        {
          label: "Background task",
          onPress: () => devControls.requestSync("background"),
        },
        { label: "Restart", onPress: () => devControls.restartApp() },
      ]}
    />
  </PanelSection>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  label: { fontSize: 14 },
});

export default SystemSection;
