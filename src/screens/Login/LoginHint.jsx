import { StyleSheet, View } from "react-native";
import { MAX_CHROME_FONT_SCALE } from "@assets/fonts";
import { FILL_WRAPPING_ROW, spacing } from "@assets/layout";
import AppText from "@components/AppText";
import PillButton from "@components/PillButton";
import ScreenFooter from "@components/ScreenFooter";
import { LOGIN_HINTS } from "@domain/providers";
import { useIsKeyboardVisible } from "./useIsKeyboardVisible";

/** The provider's login hint. It is hidden while the keyboard is visible. */
const LoginHint = ({ provider, onPasteLink }) => {
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <ScreenFooter>
      <View style={styles.hint}>
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.text}
        >
          {LOGIN_HINTS[provider]}
        </AppText>
        {onPasteLink && (
          <PillButton
            title="Paste link"
            variant="secondary"
            isCompact
            onPress={onPasteLink}
          />
        )}
      </View>
    </ScreenFooter>
  );
};

const styles = StyleSheet.create({
  hint: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.md,
  },
  text: { ...FILL_WRAPPING_ROW, flexBasis: "50%" },
});

export default LoginHint;
