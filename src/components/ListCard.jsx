import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/layout";
import { useColors } from "@hooks/useColors";
import Card from "./Card";

/** A card with a separator between its children. */
const ListCard = ({ children, ...viewProps }) => {
  const colors = useColors();
  return (
    <Card style={styles.card} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={child.key}
          style={
            index > 0 && [styles.separated, { borderColor: colors.border }]
          }
        >
          {child}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  separated: { borderTopWidth: 1 },
});

export default ListCard;
