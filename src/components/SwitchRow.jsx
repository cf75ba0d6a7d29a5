import { Animated, StyleSheet } from "react-native";
import { radii } from "@assets/layout";
import { useAnimatedTarget } from "@hooks/useAnimatedTarget";
import { useColors } from "@hooks/useColors";
import { useServices } from "@hooks/useServices";
import ListRow from "./ListRow";

const MAX_THUMB_OFFSET = 20;

/** A setting whose whole row is the switch. */
const SwitchRow = ({ isOn, onChange, ...rowProps }) => {
  const colors = useColors();
  const { haptics } = useServices();
  const translateX = useAnimatedTarget(isOn ? MAX_THUMB_OFFSET : 0);
  const backgroundColor = translateX.interpolate({
    inputRange: [0, MAX_THUMB_OFFSET],
    outputRange: [colors.switchTrack, colors.switchOnTrack],
  });

  const handlePress = () => {
    haptics.trigger("selection");
    onChange(!isOn);
  };

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={handlePress}
      trailing={
        <Animated.View style={[styles.track, { backgroundColor }]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: colors.switchThumb,
                transform: [{ translateX }],
              },
            ]}
          />
        </Animated.View>
      }
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: radii.pill },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: radii.pill,
    boxShadow: "0 1px 3px rgba(0, 0, 0, 0.25)",
  },
});

export default SwitchRow;
