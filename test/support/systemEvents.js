import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { createDeferred } from "./asyncControl";
import { advanceTimers } from "./renderApp";

/** Runs `emitEvent`, a change from outside the screens, then its promises and animations. */
export const runSystemEvent = async (emitEvent) => {
  await act(async () => {
    await emitEvent();
  });
  await advanceTimers();
};

/** Sends the events of a keyboard whose top edge is at `screenY`. */
export const showKeyboard = (screenY) =>
  runSystemEvent(() =>
    ["keyboardWillShow", "keyboardDidShow"].forEach((eventName) =>
      DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }),
    ),
  );

export const setOnline = ({ services }, isOnline) =>
  runSystemEvent(() => services.networkMonitor.setOnline(isOnline));

export const setForeground = ({ services }, isForeground) =>
  runSystemEvent(() => services.appLifecycle.setForeground(isForeground));

/** Calls `changeSystemState` while the app is in the background. */
export const runInBackground = async (app, changeSystemState) => {
  await setForeground(app, false);
  await changeSystemState();
  await setForeground(app, true);
};

/** Changes the permission in system settings, then returns to the app. */
export const setNotificationPermission = (app, permission) =>
  runInBackground(app, () => app.services.notifier.setPermission(permission));

/** Returns a promise for a service to wait on, and `resolve`, which also updates the screens. */
export const createPendingResult = () => {
  const { promise, resolve } = createDeferred();
  return {
    promise,
    resolve: (result) => runSystemEvent(() => resolve(result)),
  };
};

/** Advances the device's clock and the app's timers by `durationMs`. */
export const advanceClock = async ({ services: { clock } }, durationMs) => {
  clock.setTime(clock.getTime() + durationMs);
  await advanceTimers(durationMs);
  await advanceTimers();
};
