import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/layout";
import AppText from "@components/AppText";
import UsageBar from "@components/UsageBar";
import { formatPercent } from "@domain/usageText";

const WeekRow = ({ countdown, ...meter }) => (
  <View style={styles.row}>
    <AppText variant="caption" color="secondaryText">
      Week
    </AppText>
    <UsageBar {...meter} style={styles.bar} />
    <View style={styles.values}>
      <AppText
        variant="captionStrong"
        color={meter.left === 0 ? "critical" : "text"}
        style={styles.percent}
      >
        {formatPercent(meter.left)}
      </AppText>
      <AppText variant="caption" color="secondaryText" style={styles.countdown}>
        {countdown}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  bar: { flexGrow: 1, flexBasis: 32 },
  values: { flexDirection: "row", gap: spacing.sm },
  percent: { minWidth: 32, textAlign: "right" },
  countdown: { minWidth: 42, textAlign: "right" },
});

export default WeekRow;
