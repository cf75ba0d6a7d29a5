import LoginWebView from "./LoginWebView";
import { useLoginSession } from "./useLoginSession";

/** A provider's own login page, isolated from every earlier and later login. */
const LoginView = ({ onLoadError, ...webViewProps }) => {
  const { isReady, userAgent } = useLoginSession(onLoadError);
  if (!isReady) {
    return null;
  }
  return (
    <LoginWebView
      {...webViewProps}
      userAgent={userAgent}
      onLoadError={onLoadError}
    />
  );
};

export default LoginView;
