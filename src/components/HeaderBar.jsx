import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, spacing } from "@assets/layout";

const HeaderBar = ({ children }) => <View style={styles.bar}>{children}</View>;

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
});

export default HeaderBar;
