import { ActivityIndicator, StyleSheet } from "react-native";
import { radii } from "@assets/layout";
import { useColors } from "@hooks/useColors";
import AppIcon from "./AppIcon";
import AppPressable from "./AppPressable";

const RoundButton = ({ icon, label, isPrimary, isFilled, isBusy, onPress }) => {
  const colors = useColors();
  const colorStyle = isPrimary
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, colorStyle]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <AppIcon
          icon={icon}
          color={isPrimary ? "inverseText" : "text"}
          isFilled={isFilled}
        />
      )}
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});

export default RoundButton;
