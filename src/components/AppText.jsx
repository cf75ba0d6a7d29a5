import { Text } from "react-native";
import { textVariants } from "@assets/fonts";
import { useColors } from "@hooks/useColors";

const AppText = ({ variant = "body", color = "text", style, ...textProps }) => {
  const colors = useColors();
  return (
    <Text
      style={[textVariants[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
};

export default AppText;
