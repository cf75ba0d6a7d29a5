import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/layout";
import PillButton from "./PillButton";

/** Two buttons for a Notice, side by side when they fit. Each prop is { title, onPress }. */
const ButtonPair = ({ primary, secondary }) => (
  <View style={styles.pair}>
    <PillButton
      variant="onTint"
      isCompact
      style={styles.button}
      {...secondary}
    />
    <PillButton isCompact style={styles.button} {...primary} />
  </View>
);

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});

export default ButtonPair;
