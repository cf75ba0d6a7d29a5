import { StyleSheet, View } from "react-native";
import { MAX_CHROME_FONT_SCALE } from "@assets/fonts";
import { getNameLength } from "@domain/accountName";
import { PROVIDER_NAMES } from "@domain/providers";
import AppText from "./AppText";

// A longer name hides the provider's name. Every caller also shows a ProviderTile.
const MAX_NAME_LENGTH_WITH_PROVIDER = 10;

const AccountName = ({ name, provider, variant = "bodyStrong" }) => (
  <View style={styles.line}>
    <AppText variant={variant} numberOfLines={1} style={styles.name}>
      {name}
    </AppText>
    {getNameLength(name) <= MAX_NAME_LENGTH_WITH_PROVIDER && (
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.provider}
      >
        {PROVIDER_NAMES[provider]}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "baseline", gap: 5, flexShrink: 1 },
  name: { flexShrink: 1 },
  provider: { flexShrink: 0 },
});

export default AccountName;
