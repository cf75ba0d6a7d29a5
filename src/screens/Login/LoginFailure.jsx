import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import ButtonPair from "@components/ButtonPair";
import Notice from "@components/Notice";
import ScreenFooter from "@components/ScreenFooter";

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

const LoginFailure = ({ reason, onRetry, onRestart }) => (
  <ScreenFooter>
    <Notice icon={TriangleAlert} tone="warning" {...FAILURE_MESSAGES[reason]}>
      <ButtonPair
        primary={{ title: "Try again", onPress: onRetry }}
        secondary={{ title: "Start over", onPress: onRestart }}
      />
    </Notice>
  </ScreenFooter>
);

export default LoginFailure;
