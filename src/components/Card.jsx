import { StyleSheet, View } from "react-native";
import { radii } from "@assets/layout";
import { useColors } from "@hooks/useColors";

const Card = ({ style, ...viewProps }) => {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card },
});

export default Card;
