import { settingsChanged } from "../slices/settingsSlice";
import { flushChanges } from "./flushChanges";

export const updateSettings = (changes) => async (dispatch) => {
  dispatch(settingsChanged(changes));
  await dispatch(flushChanges());
};

/**
 * Turns on the named settings and requests the permission; the system prompts only when
 * it may. After a denial they stay stored, and take effect once the user allows it.
 */
export const enableNotifications =
  (settingNames) =>
  async (dispatch, _getState, { notifier }) => {
    const changes = Object.fromEntries(
      settingNames.map((name) => [name, true]),
    );
    dispatch(
      settingsChanged({ ...changes, isNotificationOfferDismissed: true }),
    );
    // The flush reads the resulting permission, also if the request fails.
    await Promise.allSettled([notifier.requestPermission()]);
    await dispatch(flushChanges());
  };
