import NetInfo from "@react-native-community/netinfo";
import { SECOND_MS } from "@domain/time";

const RECONNECT_TIMEOUT_MS = 2 * SECOND_MS;

// isConnected is null while unknown, which must not prevent a sync.
const isOnlineState = (state) => state.isConnected !== false;

const waitUntilOnline = async (timeoutMs) => {
  let timeoutId;
  let unsubscribe;
  const isOnline = await new Promise((resolve) => {
    timeoutId = setTimeout(() => resolve(false), timeoutMs);
    unsubscribe = NetInfo.addEventListener((state) => {
      if (isOnlineState(state)) {
        resolve(true);
      }
    });
  });
  clearTimeout(timeoutId);
  unsubscribe();
  return isOnline;
};

export const createNetworkMonitor = (appLifecycle) => {
  // By default NetInfo polls a Google URL on iOS. This must precede every other call.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    checkOnline: async () => {
      const isOnline = isOnlineState(await NetInfo.fetch());
      if (isOnline || appLifecycle.isForeground()) {
        return isOnline;
      }
      // The cached state can be outdated just after a suspended process resumes.
      return waitUntilOnline(RECONNECT_TIMEOUT_MS);
    },

    /** Reports changes only, starting from online: NetInfo also repeats unchanged states. */
    subscribe: (listener) => {
      let isOnline = true;
      return NetInfo.addEventListener((state) => {
        if (isOnlineState(state) !== isOnline) {
          isOnline = !isOnline;
          listener(isOnline);
        }
      });
    },
  };
};
