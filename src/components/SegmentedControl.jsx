import { StyleSheet, View } from "react-native";
import { MAX_CHROME_FONT_SCALE } from "@assets/fonts";
import { radii } from "@assets/layout";
import { useColors } from "@hooks/useColors";
import { useServices } from "@hooks/useServices";
import AppPressable from "./AppPressable";
import AppText from "./AppText";

/** `options` are { value, title, accessibilityLabel }. The track is shorter than the touch targets. */
const SegmentedControl = ({ label, options, value, onChange, style }) => {
  const colors = useColors();
  const { haptics } = useServices();

  const selectOption = (option) => {
    haptics.trigger("selection");
    onChange(option.value);
  };

  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      <View style={[styles.track, { backgroundColor: colors.track }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => selectOption(option)}
            style={styles.option}
          >
            <View
              style={[
                styles.segment,
                {
                  backgroundColor: isSelected
                    ? colors.raisedSurface
                    : colors.track,
                },
              ]}
            >
              <AppText
                variant="captionStrong"
                numberOfLines={1}
                color={isSelected ? "text" : "trackText"}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {option.title}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  control: { flexDirection: "row", paddingHorizontal: 2 },
  track: {
    position: "absolute",
    top: 7,
    bottom: 7,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
  },
  option: { flexGrow: 1, flexShrink: 1, paddingVertical: 9 },
  segment: {
    alignItems: "center",
    paddingHorizontal: 4,
    paddingVertical: 4,
    borderRadius: radii.pill,
  },
});

export default SegmentedControl;
