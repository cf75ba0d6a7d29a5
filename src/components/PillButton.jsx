import { ActivityIndicator, StyleSheet } from "react-native";
import { radii, spacing } from "@assets/layout";
import { useColors } from "@hooks/useColors";
import AppIcon from "./AppIcon";
import AppPressable from "./AppPressable";
import AppText from "./AppText";

const VARIANT_COLORS = {
  primary: { background: "text", foreground: "inverseText" },
  secondary: { background: "track", foreground: "text" },
  onTint: { background: "surface", foreground: "text" },
  destructive: { background: "critical", foreground: "inverseText" },
  disabled: { background: "track", foreground: "trackText" },
};

const PillButton = ({
  title,
  icon,
  variant = "primary",
  isCompact,
  isBusy,
  disabled,
  style,
  ...pressableProps
}) => {
  const colors = useColors();
  const { background, foreground } =
    VARIANT_COLORS[disabled ? "disabled" : variant];
  return (
    <AppPressable
      disabled={disabled || isBusy}
      aria-label={title}
      aria-busy={isBusy}
      style={[
        styles.button,
        !isCompact && styles.regular,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && <AppIcon icon={icon} color={foreground} />}
      <AppText
        variant={isCompact ? "bodyStrong" : "heading"}
        color={foreground}
        style={styles.title}
      >
        {title}
      </AppText>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  regular: { minHeight: 52 },
  title: { flexShrink: 1, textAlign: "center" },
});

export default PillButton;
