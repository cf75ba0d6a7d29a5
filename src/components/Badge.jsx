import { StyleSheet, View } from "react-native";
import { TONE_COLORS } from "@assets/colors";
import { radii, spacing } from "@assets/layout";
import { useColors } from "@hooks/useColors";
import AppIcon from "./AppIcon";
import AppText from "./AppText";

const Badge = ({ text, icon, tone = "neutral" }) => {
  const colors = useColors();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <AppIcon icon={icon} size={12} color={foreground} />}
      <AppText variant="badge" color={foreground}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});

export default Badge;
