import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/layout";
import CircularGauge from "./CircularGauge";
import SyncWidget from "./SyncWidget";
import TwoLineWidget from "./TwoLineWidget";
import { getGaugeAccount } from "./widgetContent";
import WidgetElement from "./WidgetElement";
import { describeAccount } from "./widgetLabels";
import { widgetStyles } from "./widgetStyles";

/** `SyncContainer` wraps each widget that has a sync button. */
const LockScreenWidgets = ({ entry, SyncContainer = View }) => {
  const account = getGaugeAccount(entry);
  const getLabel = (clock) => describeAccount(account, clock);
  return (
    <View style={styles.row}>
      <SyncContainer style={widgetStyles.fill}>
        <WidgetElement name="5-Hour and Week" getLabel={getLabel}>
          <TwoLineWidget account={account} />
        </WidgetElement>
      </SyncContainer>
      <WidgetElement name="Circular Gauge" getLabel={getLabel}>
        <CircularGauge account={account} />
      </WidgetElement>
      <SyncContainer>
        <WidgetElement name="Sync" getLabel={getLabel}>
          <SyncWidget account={account} />
        </WidgetElement>
      </SyncContainer>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: spacing.sm,
    width: "100%",
    maxWidth: 304,
    marginBottom: spacing.xs,
  },
});

export default LockScreenWidgets;
