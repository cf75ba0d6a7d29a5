import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { useState } from "react";
import RoundButton from "@components/RoundButton";
import Screen from "@components/Screen";
import StackHeader from "@components/StackHeader";
import { PROVIDER_NAMES } from "@domain/providers";
import { useCloseOnBack } from "@hooks/useCloseOnBack";
import { useServices } from "@hooks/useServices";
import { getUrlHost } from "@utils/url";
import HelpSheet from "./HelpSheet";
import LoginFailure from "./LoginFailure";
import LoginHint from "./LoginHint";
import LoginPage from "./LoginPage";
import PasteLinkSheet from "./PasteLinkSheet";
import StepSheet from "./StepSheet";
import { useLoginCapture } from "./useLoginCapture";
import { usePageLoad } from "./usePageLoad";

const STEPS_WITH_SHEET = ["organizations", "duplicate", "different_user"];

const LoginAttempt = ({ target, onSaved, onRestart }) => {
  const { provider } = target;
  const source = useServices().usageSources[provider];
  const pageLoad = usePageLoad(source.loginUrl);
  const [currentUrl, setCurrentUrl] = useState(source.loginUrl);
  const [sheetName, setSheetName] = useState(null);
  const { step, updateSession, captureLogin, saveLogin, showFailure } =
    useLoginCapture(target, onSaved);
  const hasStepSheet = STEPS_WITH_SHEET.includes(step.name);
  // The "saving" step writes the account, so it cannot be cancelled.
  const isSaving = step.name === "saving";

  const closeSheet = () => {
    setSheetName(null);
    if (hasStepSheet) {
      showFailure("dismissed");
    }
  };
  useCloseOnBack(isSaving || hasStepSheet || sheetName !== null, closeSheet);

  const handleCookiesRead = (session) => {
    updateSession(session);
    const detection = source.detectLogin(session);
    if (detection.state === "redirect" && detection.url !== pageLoad.url) {
      pageLoad.loadUrl(detection.url);
    } else if (detection.state === "ready" && step.name === "browsing") {
      captureLogin();
    }
  };

  const openLink = (linkUrl) => {
    pageLoad.loadUrl(linkUrl);
    closeSheet();
  };

  const renderSheet = () => {
    if (hasStepSheet) {
      return (
        <StepSheet
          step={step}
          onSelectOrganization={(organizationId) =>
            captureLogin({ organizationId })
          }
          onReplaceUser={saveLogin}
          onRestart={onRestart}
          onClose={closeSheet}
        />
      );
    }
    if (sheetName === "link") {
      return (
        <PasteLinkSheet
          parseLink={source.parseLoginLink}
          onOpenLink={openLink}
          onClose={closeSheet}
        />
      );
    }
    return (
      sheetName === "help" && (
        <HelpSheet
          provider={provider}
          onRestart={onRestart}
          onClose={closeSheet}
        />
      )
    );
  };

  return (
    <Screen sheet={renderSheet()}>
      <StackHeader
        title={`Sign in to ${PROVIDER_NAMES[provider]}`}
        subtitle={getUrlHost(currentUrl)}
        isModal
        canGoBack={!isSaving}
        action={
          <RoundButton
            icon={CircleQuestionMark}
            label="Help"
            onPress={() => setSheetName("help")}
          />
        }
      />
      <LoginPage
        provider={provider}
        pageLoad={pageLoad}
        cookieUrl={source.cookieUrl}
        stepName={step.name}
        onUrlChange={setCurrentUrl}
        onCookiesRead={handleCookiesRead}
        onRestart={onRestart}
      />
      {step.name === "browsing" && (
        <LoginHint
          provider={provider}
          onPasteLink={source.parseLoginLink && (() => setSheetName("link"))}
        />
      )}
      {step.name === "failed" && (
        <LoginFailure
          reason={step.reason}
          onRetry={() => captureLogin()}
          onRestart={onRestart}
        />
      )}
    </Screen>
  );
};

export default LoginAttempt;
