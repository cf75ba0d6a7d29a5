import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/layout";
import AppPressable from "@components/AppPressable";
import AppText from "@components/AppText";
import Badge from "@components/Badge";
import Card from "@components/Card";
import ProviderTile from "@components/ProviderTile";
import RadioMark from "@components/RadioMark";
import { MAX_ACCOUNTS_PER_PROVIDER } from "@domain/accounts";
import { PROVIDER_NAMES } from "@domain/providers";
import { useColors } from "@hooks/useColors";

const LIMIT_DESCRIPTIONS = {
  claude: "Plan usage limits",
  chatgpt: "Codex limits",
  gemini: "Gemini app limits",
};

const ProviderOption = ({ provider, isSelected, isFull, onPress }) => {
  const colors = useColors();
  const selectedStyle = {
    borderColor: colors.normal,
    boxShadow: `0 0 0 1px ${colors.normal}`,
  };
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      disabled={isFull}
      onPress={onPress}
    >
      <Card
        style={[
          styles.option,
          isSelected && selectedStyle,
          isFull && { backgroundColor: colors.background },
        ]}
      >
        <View style={isFull && styles.disabled}>
          <ProviderTile provider={provider} size={42} />
        </View>
        <View style={styles.text}>
          <AppText variant="heading" color={isFull ? "secondaryText" : "text"}>
            {PROVIDER_NAMES[provider]}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {isFull
              ? "Remove one to add another"
              : LIMIT_DESCRIPTIONS[provider]}
          </AppText>
        </View>
        {isFull ? (
          <Badge
            text={`${MAX_ACCOUNTS_PER_PROVIDER} of ${MAX_ACCOUNTS_PER_PROVIDER}`}
          />
        ) : (
          <RadioMark isSelected={isSelected} />
        )}
      </Card>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 14,
  },
  disabled: { opacity: 0.5 },
  text: { flex: 1 },
});

export default ProviderOption;
