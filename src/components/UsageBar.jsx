import { Animated, StyleSheet, View } from "react-native";
import { radii } from "@assets/layout";
import { useColors } from "@hooks/useColors";
import { useMeter } from "@hooks/useMeter";

/** A horizontal meter. `expectedLeftPercent` adds the tick that marks even pace. */
const UsageBar = ({
  left,
  level,
  isDimmed,
  expectedLeftPercent = null,
  style,
}) => {
  const colors = useColors();
  const { animatedLeft, fillColor, trackColor } = useMeter({
    left,
    level,
    isDimmed,
  });
  const width = animatedLeft.interpolate({
    inputRange: [0, 100],
    outputRange: ["0%", "100%"],
  });

  return (
    <View style={[styles.track, { backgroundColor: trackColor }, style]}>
      {left > 0 && (
        <Animated.View
          style={[styles.fill, { width, backgroundColor: fillColor }]}
        />
      )}
      {expectedLeftPercent !== null && (
        <View
          testID="even-pace-tick"
          style={[
            styles.tick,
            {
              left: `${expectedLeftPercent}%`,
              backgroundColor: colors.text,
              borderColor: colors.surface,
            },
          ]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 6, justifyContent: "center", borderRadius: radii.pill },
  fill: { minWidth: 6, height: "100%", borderRadius: radii.pill },
  tick: {
    position: "absolute",
    width: 4,
    height: 14,
    marginLeft: -2,
    borderWidth: 1,
    borderRadius: 2,
  },
});

export default UsageBar;
