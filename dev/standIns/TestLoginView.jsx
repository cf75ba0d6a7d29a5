import { useEffect, useEffectEvent, useState } from "react";
import { SECOND_MS } from "@domain/time";
import TestLoginPage from "./TestLoginPage";
import { createTestLoginCookies, SLOW_RESPONSE_DELAY_MS } from "./testLogins";

const USER_AGENT = "LeewayTestLogin/1.0";

/** Stands in for the LoginView service: the same props and events, with no web view. */
const TestLoginView = ({
  url,
  onUrlChange,
  onLoadingChange,
  onLoadError,
  onCookiesRead,
}) => {
  const [cookies, setCookies] = useState(null);
  const [isLoading, setIsLoading] = useState(false);

  const reportPage = useEffectEvent(() => {
    onUrlChange(url);
    onLoadingChange(isLoading);
  });
  const reportCookies = useEffectEvent(() => {
    onCookiesRead({ url, cookies, userAgent: USER_AGENT });
  });

  useEffect(() => {
    reportPage();
    if (isLoading) {
      const timeoutId = setTimeout(
        () => setIsLoading(false),
        SLOW_RESPONSE_DELAY_MS,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [url, isLoading]);

  useEffect(() => {
    if (cookies) {
      reportCookies();
      const intervalId = setInterval(() => reportCookies(), SECOND_MS);
      return () => clearInterval(intervalId);
    }
  }, [cookies]);

  return (
    <TestLoginPage
      isLoading={isLoading}
      onSignIn={(loginKind) => setCookies(createTestLoginCookies(loginKind))}
      onLoadSlowly={() => setIsLoading(true)}
      onFailLoad={() => onLoadError()}
    />
  );
};

export default TestLoginView;
