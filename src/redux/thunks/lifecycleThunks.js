import { selectIsOnline } from "../selectors";
import { clockRead, connectivityChanged } from "../slices/sessionSlice";
import { flushChanges } from "./flushChanges";
import { loadEmptyState } from "./stateThunks";
import { syncAccounts } from "./syncThunks";

export const refreshClock =
  () =>
  (dispatch, _getState, { clock, systemSettings }) => {
    dispatch(
      clockRead({
        now: clock.getTime(),
        uses24HourClock: systemSettings.uses24HourClock(),
      }),
    );
  };

export const handleConnectivityChange =
  (isOnline) =>
  async (dispatch, getState, { appLifecycle }) => {
    const hasReconnected = isOnline && !selectIsOnline(getState());
    dispatch(connectivityChanged(isOnline));
    if (hasReconnected && appLifecycle.isForeground()) {
      await dispatch(syncAccounts({ isUserRequested: false }));
    }
  };

/** Discards stored data that cannot be loaded, with every credential. */
export const resetAllData =
  () =>
  async (dispatch, _getState, { runtime }) => {
    await runtime.enqueueStorageTask(() => dispatch(loadEmptyState()));
    await dispatch(flushChanges());
  };
