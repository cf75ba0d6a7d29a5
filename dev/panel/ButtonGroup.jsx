import { Pressable, StyleSheet, Text, View } from "react-native";
import { usePreviewColors } from "../usePreviewColors";

const ButtonGroup = ({ buttons }) => {
  const colors = usePreviewColors();
  return (
    <View style={styles.group}>
      {buttons.map(({ label, isSelected, onPress }) => (
        <Pressable
          key={label}
          role="button"
          aria-pressed={isSelected}
          onPress={onPress}
          style={({ hovered, pressed }) => [
            styles.button,
            { backgroundColor: isSelected ? colors.text : colors.track },
            hovered && styles.hovered,
            pressed && styles.pressed,
          ]}
        >
          <Text
            numberOfLines={1}
            style={[
              styles.label,
              { color: isSelected ? colors.surface : colors.text },
            ]}
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  button: {
    justifyContent: "center",
    maxWidth: 168,
    height: 32,
    paddingHorizontal: 12,
    borderRadius: 16,
  },
  hovered: { opacity: 0.8 },
  pressed: { opacity: 0.6 },
  label: { fontSize: 13, fontWeight: "500" },
});

export default ButtonGroup;
