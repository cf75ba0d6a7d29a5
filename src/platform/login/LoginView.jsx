import LoginWebView from "./LoginWebView";
import { useLoginSession } from "./useLoginSession";

/** A provider's own login page, isolated from every earlier and later login. */
const LoginView = ({ reloadCount, onLoadError, ...webViewProps }) => {
  const { isReady, userAgent } = useLoginSession(onLoadError);
  if (!isReady) {
    return null;
  }
  return (
    <LoginWebView
      // A new web view loads `url` again, and also replaces one whose process has ended.
      key={reloadCount}
      {...webViewProps}
      userAgent={userAgent}
      onLoadError={onLoadError}
    />
  );
};

export default LoginView;
