import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
} from "@testing-library/react-native";
import { DeviceEventEmitter, RefreshControl } from "react-native";
import { advanceTimers } from "./renderApp";

const ACCOUNT_LABEL_PATTERN = /^(Claude|ChatGPT|Gemini) [^,]+, /;

/** `title` is the provider and the name: "Claude Work". */
export const getCard = (title) =>
  screen.getByRole("button", { name: new RegExp(`^${title}, `) });

/** Returns the accessibility labels of the visible cards or reset rows, in order. */
export const listAccountLabels = () =>
  screen
    .queryAllByLabelText(ACCOUNT_LABEL_PATTERN)
    .map(({ props }) => props["aria-label"]);

export const listCardTitles = () =>
  listAccountLabels().map((label) => label.split(",")[0]);

export const getBanner = () => screen.getByTestId("recommendation-banner");

export const queryHeading = (name) => screen.queryByRole("heading", { name });

export const queryButton = (name) => screen.queryByRole("button", { name });

/** Fires `eventName`, then runs the promises and animations that it starts. */
export const sendEvent = async (element, eventName, payload) => {
  fireEvent(element, eventName, payload);
  await advanceTimers();
};

export const pressControl = (role, name) =>
  sendEvent(screen.getByRole(role, { name }), "press");

export const pressButton = (name) => pressControl("button", name);

export const openTab = (name) => pressControl("tab", name);

export const openAccount = (title) => sendEvent(getCard(title), "press");

export const getTextField = (label) => screen.getByLabelText(label);

export const enterText = (label, text) =>
  sendEvent(getTextField(label), "changeText", text);

export const runAccessibilityAction = (element, label) => {
  const { name } = element.props.accessibilityActions.find(
    (action) => action.label === label,
  );
  return sendEvent(element, "accessibilityAction", {
    nativeEvent: { actionName: name },
  });
};

/** A RefreshControl has no role or label to query. */
export const getRefreshControl = () =>
  screen
    .UNSAFE_getAllByType(RefreshControl)
    .find((control) => !isHiddenFromAccessibility(control));

export const pullToRefresh = () => sendEvent(getRefreshControl(), "refresh");

/** Goes from the Overview through Add account to the login page. */
export const startLogin = async (providerName, accountName) => {
  await pressButton("Add account");
  await pressControl("radio", providerName);
  await enterText("Name", accountName);
  await pressButton(`Continue to ${providerName}`);
};

/** Runs `emitEvent`, a change from outside the screens, then what it starts. */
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
  let resolvePromise;
  const promise = new Promise((resolve) => {
    resolvePromise = resolve;
  });
  return {
    promise,
    resolve: (result) => runSystemEvent(() => resolvePromise(result)),
  };
};

/** Moves the device's clock, and lets the app's own timers notice it. */
export const advanceClock = async ({ services: { clock } }, durationMs) => {
  clock.setTime(clock.getTime() + durationMs);
  await advanceTimers(durationMs);
  await advanceTimers();
};
