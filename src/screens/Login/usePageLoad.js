import { useState } from "react";

/** The page that LoginView is asked to load. A new `url` or `reloadCount` keeps its web data. */
export const usePageLoad = (initialUrl) => {
  const [url, setUrl] = useState(initialUrl);
  const [reloadCount, setReloadCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const loadUrl = (nextUrl) => {
    setHasFailed(false);
    if (nextUrl === url) {
      setReloadCount(reloadCount + 1);
    } else {
      setUrl(nextUrl);
    }
  };

  return {
    url,
    reloadCount,
    hasFailed,
    loadUrl,
    reportFailure: () => setHasFailed(true),
  };
};
