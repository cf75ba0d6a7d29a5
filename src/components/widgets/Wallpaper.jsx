import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { radii, spacing } from "@assets/layout";
import { useIsNarrowScreen } from "./useIsNarrowScreen";

const Wallpaper = ({ gradient: [startColor, endColor], children }) => {
  const gradientId = useId();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View
      style={[
        styles.wallpaper,
        isNarrowScreen && styles.fullWidth,
        { backgroundColor: startColor },
      ]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0.4" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  wallpaper: {
    alignItems: "center",
    paddingHorizontal: 14,
    paddingVertical: 18,
    borderRadius: radii.sheet,
    overflow: "hidden",
  },
  fullWidth: { marginHorizontal: -spacing.lg, borderRadius: 0 },
  // The width of a medium widget on the largest iPhone.
  content: { width: "100%", maxWidth: 364, gap: spacing.lg },
});

export default Wallpaper;
