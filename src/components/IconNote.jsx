import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/layout";
import AppIcon from "./AppIcon";
import AppText from "./AppText";

const IconNote = ({ icon, text, style }) => (
  <View style={[styles.note, style]}>
    <AppIcon icon={icon} size={16} color="secondaryText" />
    <AppText variant="caption" color="secondaryText" style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  text: { flexShrink: 1 },
});

export default IconNote;
