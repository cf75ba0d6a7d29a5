import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { MAX_CHROME_FONT_SCALE } from "@assets/fonts";
import { spacing } from "@assets/layout";
import AppText from "@components/AppText";
import ButtonPair from "@components/ButtonPair";
import Notice from "@components/Notice";
import PillButton from "@components/PillButton";
import ScreenFooter from "@components/ScreenFooter";
import { LOGIN_HINTS } from "@domain/providers";

const FAILURE_MESSAGES = {
  network: {
    title: "Couldn't check your login",
    body: "The service didn't answer. If the page shows a security check, finish it first.",
  },
  auth: {
    title: "You're not signed in yet",
    body: "Finish signing in on the page, then try again.",
  },
  unavailable: {
    title: "This login has no chat plan",
    body: "There are no usage limits to show. Start over with another login.",
  },
  storage: {
    title: "Couldn't save your login",
    body: "This phone's secure storage didn't respond.",
  },
  dismissed: {
    title: "This login isn't saved",
    body: "Try again, or start over with another login.",
  },
};

const LoginFooter = ({
  provider,
  failureReason,
  onPasteLink,
  onRetry,
  onRestart,
}) => (
  <ScreenFooter>
    {failureReason ? (
      <Notice
        icon={TriangleAlert}
        tone="warning"
        {...FAILURE_MESSAGES[failureReason]}
      >
        <ButtonPair
          primary={{ title: "Try again", onPress: onRetry }}
          secondary={{ title: "Start over", onPress: onRestart }}
        />
      </Notice>
    ) : (
      <View style={styles.hint}>
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.hintText}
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
    )}
  </ScreenFooter>
);

const styles = StyleSheet.create({
  hint: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.md,
  },
  hintText: { flexGrow: 1, flexShrink: 1, flexBasis: "50%" },
});

export default LoginFooter;
