import { StyleSheet, Text } from "react-native";
import { NO_VALUE } from "@domain/usageText";
import { useColors } from "@hooks/useColors";

/** A bold numeral with a half-size percent sign. It keeps `size` at any font scale. */
const PercentText = ({
  left,
  size,
  color = "text",
  signColor = "secondaryText",
}) => {
  const colors = useColors();
  const hasValue = Number.isFinite(left);
  const sizeStyle = {
    fontSize: size,
    marginVertical: -size / 16,
    letterSpacing: -size / 40,
  };
  return (
    <Text
      allowFontScaling={false}
      style={[styles.numeral, sizeStyle, { color: colors[color] }]}
    >
      {hasValue ? left : NO_VALUE}
      {hasValue && (
        <Text
          style={[
            styles.sign,
            { fontSize: size / 2, color: colors[signColor] },
          ]}
        >
          %
        </Text>
      )}
    </Text>
  );
};

const styles = StyleSheet.create({
  numeral: { fontWeight: "700" },
  sign: { fontWeight: "600", letterSpacing: 0 },
});

export default PercentText;
