import { StyleSheet } from "react-native";
import AppText from "../AppText";

const VARIANTS = {
  title: { fontSize: 15, fontWeight: "600", color: "text" },
  label: { fontSize: 13, fontWeight: "600", color: "text" },
  header: { fontSize: 12, fontWeight: "600", color: "secondaryText" },
  caption: { fontSize: 12, fontWeight: "400", color: "secondaryText" },
};

/** One line of text that ignores the font scale, because a widget has a fixed size. */
const WidgetText = ({
  variant = "caption",
  size = VARIANTS[variant].fontSize,
  color = VARIANTS[variant].color,
  style,
  ...textProps
}) => (
  <AppText
    allowFontScaling={false}
    numberOfLines={1}
    color={color}
    style={[
      styles.text,
      {
        fontSize: size,
        lineHeight: Math.round(size * 1.22),
        fontWeight: VARIANTS[variant].fontWeight,
      },
      style,
    ]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  text: { flexShrink: 0 },
});

export default WidgetText;
