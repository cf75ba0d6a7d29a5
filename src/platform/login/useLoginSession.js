import { useEffect, useEffectEvent, useState } from "react";
import { leewayModule } from "../nativeModule";
import { clearWebData } from "../webData";

// All web views share one data store, so only the newest login may use or clear it.
let activeSession = null;

/**
 * Gives the calling component an empty web data store, and clears it again on unmount.
 * `onError` is called when the store cannot be cleared, or when a newer login takes it.
 */
export const useLoginSession = (onError) => {
  const [userAgent, setUserAgent] = useState(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const session = {
      abort: () => {
        setUserAgent(null);
        reportError();
      },
    };
    const isActive = () => activeSession === session;
    activeSession?.abort();
    activeSession = session;

    Promise.all([leewayModule.getWebViewUserAgent(), clearWebData()]).then(
      ([defaultUserAgent]) => isActive() && setUserAgent(defaultUserAgent),
      () => isActive() && session.abort(),
    );

    return () => {
      if (isActive()) {
        activeSession = null;
        // After a failure here, the next login or launch clears the data.
        clearWebData().catch(() => {});
      }
    };
  }, []);

  return { isReady: userAgent !== null, userAgent };
};
