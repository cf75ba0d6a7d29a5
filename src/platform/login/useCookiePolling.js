import CookieManager from "@preeternal/react-native-cookie-manager";
import { useEffect, useEffectEvent } from "react";
import { SECOND_MS } from "@domain/time";

/** Reads the web view's cookies every second: a login can finish without a page load. */
export const useCookiePolling = (cookieUrl, onRead) => {
  const reportCookies = useEffectEvent(onRead);

  useEffect(() => {
    let isPolling = true;
    const intervalId = setInterval(async () => {
      // A failed read is repeated at the next interval.
      const cookies = await CookieManager.getAsArray(cookieUrl, {
        iosCookieStore: "webKit",
      }).catch(() => null);
      if (cookies && isPolling) {
        reportCookies(cookies);
      }
    }, SECOND_MS);

    return () => {
      isPolling = false;
      clearInterval(intervalId);
    };
  }, [cookieUrl]);
};
