import { createAccountLink } from "@domain/deepLinks";
import { FOREGROUND_SYNC_INTERVAL_MS } from "@domain/syncPolicy";
import { SECOND_MS } from "@domain/time";
import { createAppStore } from "@redux/createAppStore";
import { linkOpened } from "@redux/slices/sessionSlice";
import {
  handleConnectivityChange,
  refreshClock,
} from "@redux/thunks/lifecycleThunks";
import { refreshPermission } from "@redux/thunks/notificationThunks";
import { loadState } from "@redux/thunks/stateThunks";
import { syncAccounts } from "@redux/thunks/syncThunks";

const CLOCK_TICK_MS = 5 * SECOND_MS;

/**
 * Starts everything that must also run in a background launch, with no UI.
 * `startup` resolves when the state is loaded and, in the foreground, synced.
 */
export const startApp = (services) => {
  const {
    appLifecycle,
    networkMonitor,
    notifier,
    syncRequestEmitter,
    webData,
  } = services;
  const store = createAppStore(services);
  const { dispatch } = store;
  let intervalIds = [];
  let webDataCleanup;

  const syncAutomatically = () =>
    dispatch(syncAccounts({ isUserRequested: false }));

  const stopTimers = () =>
    intervalIds.forEach((intervalId) => clearInterval(intervalId));

  const enterForeground = async () => {
    stopTimers();
    intervalIds = [
      setInterval(() => dispatch(refreshClock()), CLOCK_TICK_MS),
      setInterval(syncAutomatically, FOREGROUND_SYNC_INTERVAL_MS),
    ];
    dispatch(refreshClock());
    // A login that a termination interrupted leaves its cookies in the web view's store.
    webDataCleanup ??= webData.clearWebData();
    await Promise.all([
      // The next login repeats a failed cleanup, and the flush reads the permission again.
      Promise.allSettled([webDataCleanup, dispatch(refreshPermission())]),
      syncAutomatically(),
    ]);
  };

  const unsubscribeFunctions = [
    appLifecycle.subscribe((isForeground) =>
      isForeground ? enterForeground() : stopTimers(),
    ),
    networkMonitor.subscribe((isOnline) =>
      dispatch(handleConnectivityChange(isOnline)),
    ),
    notifier.subscribeToPresses((accountId) =>
      dispatch(linkOpened(createAccountLink(accountId))),
    ),
    syncRequestEmitter.subscribe(({ source }) =>
      dispatch(syncAccounts({ isUserRequested: source === "widget" })),
    ),
  ];

  const stopApp = () => {
    stopTimers();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };

  dispatch(refreshClock());
  const startup = appLifecycle.isForeground()
    ? enterForeground()
    : dispatch(loadState());
  return { store, startup, stopApp };
};
