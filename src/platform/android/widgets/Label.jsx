import { TextWidget } from "react-native-android-widget";

const TEXT_VARIANTS = {
  title: { size: 16, fontWeight: "700", color: "text" },
  name: { size: 13, fontWeight: "500", color: "text" },
  value: { size: 13, fontWeight: "700", color: "text" },
  header: { size: 12, fontWeight: "500", color: "secondaryText" },
  caption: { size: 12, fontWeight: "400", color: "secondaryText" },
  footnote: { size: 11, fontWeight: "400", color: "secondaryText" },
};

/** Text that scales with context.fontScale. `color` is the name of a theme color. */
const Label = ({
  context,
  text,
  variant,
  size,
  color,
  maxLines = 1,
  style,
}) => {
  const defaults = TEXT_VARIANTS[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontSize: (size ?? defaults.size) * context.fontScale,
        fontWeight: defaults.fontWeight,
        color: context.colors[color ?? defaults.color],
        ...style,
      }}
    />
  );
};

export default Label;
