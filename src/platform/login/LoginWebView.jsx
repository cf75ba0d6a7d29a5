import { useEffect, useRef, useState } from "react";
import { BackHandler } from "react-native";
import { WebView } from "react-native-webview";
import { useCookiePolling } from "./useCookiePolling";

// The web view opens a URL outside originWhitelist in another app. To keep a login in
// this one, every origin is listed and isAllowedRequest decides.
const ALL_ORIGINS = ["*"];

// Browser checks load frames from about:srcdoc, blob: and data: URLs.
const isAllowedRequest = ({ url }) => /^(https|about|blob|data):/.test(url);

const LoginWebView = ({
  url,
  cookieUrl,
  userAgent,
  onUrlChange,
  onLoadingChange,
  onLoadError,
  onCookiesRead,
}) => {
  const webViewRef = useRef(null);
  const [page, setPage] = useState({ url, canGoBack: false });

  useCookiePolling(cookieUrl, (cookies) =>
    onCookiesRead({ url: page.url, cookies, userAgent }),
  );

  useEffect(() => {
    if (!page.canGoBack) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        webViewRef.current.goBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [page.canGoBack]);

  const handleNavigation = (navigationState) => {
    setPage(navigationState);
    onUrlChange(navigationState.url);
  };

  const handleError = (event) => {
    // Suppresses the library's own error page.
    event.preventDefault();
    onLoadError();
  };

  // `incognito` would hide the cookies from CookieManager, and `sharedCookiesEnabled`
  // would copy them into the app's shared storage. Both stay off.
  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isAllowedRequest}
      // Android would open a pop-up in a view that is never attached.
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      // Otherwise an iPhone plays a login page's background video in full screen.
      allowsInlineMediaPlayback
      onNavigationStateChange={handleNavigation}
      // A cancelled or same-document navigation has onLoadStart but no onLoadEnd.
      onLoadProgress={({ nativeEvent }) =>
        onLoadingChange(nativeEvent.progress < 1)
      }
      onError={handleError}
      // iOS can terminate the page while the user reads an emailed code in another app.
      onContentProcessDidTerminate={() => webViewRef.current.reload()}
      onRenderProcessGone={() => onLoadError()}
    />
  );
};

export default LoginWebView;
