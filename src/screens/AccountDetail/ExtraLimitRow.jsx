import { StyleSheet, View } from "react-native";
import { FILL_WRAPPING_ROW, spacing } from "@assets/layout";
import AppText from "@components/AppText";

const ExtraLimitRow = ({ label, detail, value, children }) => (
  <View accessible style={styles.row}>
    <View style={styles.line}>
      <AppText style={styles.label}>{label}</AppText>
      {detail && (
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      )}
      <AppText variant="bodyStrong">{value}</AppText>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: 14 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.md,
  },
  label: { ...FILL_WRAPPING_ROW },
});

export default ExtraLimitRow;
