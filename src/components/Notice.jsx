import { StyleSheet, View } from "react-native";
import { TONE_COLORS } from "@assets/colors";
import { radii, spacing } from "@assets/layout";
import { useColors } from "@hooks/useColors";
import AppIcon from "./AppIcon";
import AppText from "./AppText";

/** A tinted message. `children` are its buttons. */
const Notice = ({ icon, tone = "neutral", title, body, children }) => {
  const colors = useColors();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View accessible style={styles.message}>
        <AppIcon icon={icon} size={22} color={foreground} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {body && (
            <AppText variant="caption" color="trackText">
              {body}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  message: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});

export default Notice;
