import { useCallback, useEffect, useState } from "react";
import { useServices } from "@hooks/useServices";

/** Controls the account's Live Activity. The user can also dismiss it outside the app. */
export const useLiveCountdown = (accountId) => {
  const { liveActivities, appLifecycle } = useServices();
  const [status, setStatus] = useState({ isAvailable: false, accountIds: [] });
  const [hasFailed, setHasFailed] = useState(false);

  const refreshStatus = useCallback(
    () => liveActivities.getStatus().then(setStatus),
    [liveActivities],
  );

  useEffect(() => {
    refreshStatus();
    return appLifecycle.subscribe(refreshStatus);
  }, [appLifecycle, refreshStatus]);

  const setIsRunning = async (isRunning) => {
    setHasFailed(false);
    try {
      await (isRunning
        ? liveActivities.startCountdown(accountId)
        : liveActivities.stopCountdown(accountId));
    } catch {
      setHasFailed(true);
    }
    await refreshStatus();
  };

  return {
    isAvailable: status.isAvailable,
    isRunning: status.accountIds.includes(accountId),
    hasFailed,
    setIsRunning,
  };
};
