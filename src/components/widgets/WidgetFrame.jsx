import { StyleSheet } from "react-native";
import { radii } from "@assets/layout";
import { useColors } from "@hooks/useColors";
import WidgetElement from "./WidgetElement";

const WidgetFrame = ({ color = "surface", style, ...elementProps }) => {
  const colors = useColors();
  return (
    <WidgetElement
      style={[styles.frame, { backgroundColor: colors[color] }, style]}
      {...elementProps}
    />
  );
};

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    height: 158,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.banner,
  },
});

export default WidgetFrame;
