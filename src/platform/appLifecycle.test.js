import {
  emitAppState,
  installNativeModuleMocks,
} from "@test/native/nativeModuleMocks";

const launchInState = (appState) => {
  installNativeModuleMocks();
  emitAppState(appState);
  const appLifecycle = require("./appLifecycle").createAppLifecycle();
  const listener = jest.fn();
  const unsubscribe = appLifecycle.subscribe(listener);
  return { appLifecycle, listener, unsubscribe };
};

test.each([
  ["active", true],
  ["inactive", false],
  ["background", false],
])("a launch in the state %s has isForeground %s", (appState, expected) => {
  expect(launchInState(appState).appLifecycle.isForeground()).toBe(expected);
});

test("reports each move between foreground and background once", () => {
  const { listener } = launchInState("active");

  ["inactive", "background", "background", "active"].forEach(emitAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("a system alert over the app is no change", () => {
  const { listener } = launchInState("active");

  ["inactive", "active"].forEach(emitAppState);

  expect(listener).not.toHaveBeenCalled();
});

test("stops reporting after unsubscribe", () => {
  const { listener, unsubscribe } = launchInState("active");

  unsubscribe();
  emitAppState("background");

  expect(listener).not.toHaveBeenCalled();
});
