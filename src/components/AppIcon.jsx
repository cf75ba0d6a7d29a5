import { View } from "react-native";
import { useColors } from "@hooks/useColors";

/** A decorative Lucide icon in a named color. */
const AppIcon = ({
  icon: Icon,
  size = 20,
  color = "text",
  isFilled,
  strokeWidth = 2,
}) => {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Icon
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : "none"}
        strokeWidth={strokeWidth}
      />
    </View>
  );
};

export default AppIcon;
