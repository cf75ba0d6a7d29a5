import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/layout";
import { useColors } from "@hooks/useColors";
import AppIcon from "./AppIcon";
import AppText from "./AppText";

/** A centered message under an `icon` or an `illustration`. `children` are its actions. */
const EmptyState = ({ icon, illustration, title, body, children }) => {
  const colors = useColors();
  return (
    <View style={styles.container}>
      {illustration ?? (
        <View style={[styles.iconCircle, { backgroundColor: colors.accent }]}>
          <AppIcon
            icon={icon}
            size={34}
            color="accentText"
            strokeWidth={1.75}
          />
        </View>
      )}
      <View style={styles.message}>
        <AppText role="heading" variant="banner" style={styles.text}>
          {title}
        </AppText>
        <AppText color="secondaryText" style={styles.text}>
          {body}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xl,
    padding: spacing.lg,
  },
  iconCircle: {
    alignSelf: "center",
    padding: spacing.xl,
    borderRadius: radii.pill,
  },
  message: { gap: spacing.sm },
  text: { textAlign: "center" },
  actions: { gap: spacing.md },
});

export default EmptyState;
