import CloudOff from "lucide-react-native/icons/cloud-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { radii, spacing } from "@assets/layout";
import AppText from "@components/AppText";
import Card from "@components/Card";
import EmptyState from "@components/EmptyState";
import PillButton from "@components/PillButton";
import ScrollContent from "@components/ScrollContent";
import { PROVIDER_NAMES } from "@domain/providers";
import { useColors } from "@hooks/useColors";
import { useDeviceTerms } from "@hooks/useDeviceTerms";
import { useServices } from "@hooks/useServices";
import { selectIsOnline } from "@redux/selectors";

/** The provider's page. Messages cover it instead of replacing it, since an unmount clears its web data. */
const LoginPage = ({
  provider,
  pageLoad: { url, reloadCount, hasFailed, loadUrl, reportFailure },
  stepName,
  onRestart,
  ...loginViewProps
}) => {
  const colors = useColors();
  const { LoginView } = useServices();
  const { credentialStore } = useDeviceTerms();
  const isOnline = useSelector(selectIsOnline);
  const [isLoading, setIsLoading] = useState(true);
  const providerName = PROVIDER_NAMES[provider];

  const renderMessage = () => {
    const spinner = (
      <ActivityIndicator aria-hidden size="large" color={colors.normal} />
    );
    if (stepName === "verifying") {
      return (
        <EmptyState
          illustration={spinner}
          title="Checking your login"
          body={`Waiting for ${providerName} to confirm it.`}
        />
      );
    }
    if (stepName === "saving") {
      return (
        <EmptyState
          illustration={spinner}
          title="Reading your usage"
          body={`Your login stays in ${credentialStore}.`}
        />
      );
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon={WifiOff}
          title="You're offline"
          body={`Connect to the internet to sign in to ${providerName}.`}
        />
      );
    }
    return (
      hasFailed && (
        <EmptyState
          icon={CloudOff}
          title="Couldn't load the page"
          body={`${providerName}'s sign-in page didn't open. Check your connection and try again.`}
        >
          <PillButton title="Reload page" onPress={() => loadUrl(url)} />
          <PillButton
            title="Start over"
            variant="secondary"
            onPress={onRestart}
          />
        </EmptyState>
      )
    );
  };
  const message = renderMessage();

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View
        aria-hidden={Boolean(message)}
        collapsable={false}
        style={styles.page}
      >
        <LoginView
          provider={provider}
          url={url}
          reloadCount={reloadCount}
          onLoadingChange={setIsLoading}
          onLoadError={reportFailure}
          {...loginViewProps}
        />
      </View>
      {isLoading && !message && (
        <Card style={styles.loadingIndicator}>
          <ActivityIndicator aria-hidden color={colors.normal} />
          <AppText variant="captionStrong">Loading…</AppText>
        </Card>
      )}
      {message && (
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}
        >
          <ScrollContent hasBottomBar>{message}</ScrollContent>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1 },
  page: { flex: 1 },
  loadingIndicator: {
    position: "absolute",
    top: spacing.md,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    pointerEvents: "none",
  },
});

export default LoginPage;
