// Loads the phone's entry point with the real services. Only native code is mocked.

import { drainMicrotasks } from "@test/support/asyncControl";
import {
  emitAppState,
  emitNativeEvent,
  installNativeModuleMocks,
} from "./nativeModuleMocks";

const mockLoadedUiPackages = new Set();

const mockRecordLoad = (packageName, exports) => {
  mockLoadedUiPackages.add(packageName);
  return exports ?? jest.requireActual(packageName);
};

jest.mock("@react-navigation/native", () =>
  mockRecordLoad("@react-navigation/native"),
);
jest.mock("react-native-svg", () => mockRecordLoad("react-native-svg"));
jest.mock("react-native-webview", () =>
  mockRecordLoad("react-native-webview", { WebView: "WebView" }),
);
jest.mock("@preeternal/react-native-cookie-manager", () => ({
  getAsArray: async () => [],
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest"),
);
jest.mock("react-native-localize", () => ({ uses24HourClock: () => false }));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

let nativeModules;
let testingLibrary;

const launchApp = (appState) => {
  emitAppState(appState);
  jest.spyOn(require("react-native").AppRegistry, "registerComponent");
  require("../../index");
  return drainMicrotasks();
};

const requestSync = () =>
  new Promise((resolve) => {
    nativeModules.LeewayModule.completeSync.mockImplementation(resolve);
    emitNativeEvent("syncRequested", { requestId: "r1", source: "widget" });
  });

const renderRegisteredComponent = () => {
  const { AppRegistry } = require("react-native");
  const [, getComponent] = AppRegistry.registerComponent.mock.lastCall;
  return testingLibrary.renderAsync(
    require("react").createElement(getComponent()),
  );
};

beforeEach(() => {
  jest.useFakeTimers();
  mockLoadedUiPackages.clear();
  nativeModules = installNativeModuleMocks();
  // Required after the registry reset, so that it shares the app's copy of React.
  testingLibrary = require("@testing-library/react-native/pure");
});

afterEach(() => testingLibrary.cleanupAsync());

test("a background sync request completes after the snapshot is published", async () => {
  const { completeSync, publishSnapshot } = nativeModules.LeewayModule;
  await launchApp("background");

  await requestSync();

  expect(publishSnapshot.mock.invocationCallOrder[0]).toBeLessThan(
    completeSync.mock.invocationCallOrder[0],
  );
});

test("a background sync loads no navigation, chart or web view package", async () => {
  await launchApp("background");

  await requestSync();

  expect([...mockLoadedUiPackages]).toEqual([]);
});

test("a fresh install deletes the keychain entries of a previous one", async () => {
  await launchApp("active");

  expect(nativeModules.RNEncryptedStorage.clear).toHaveBeenCalledTimes(1);
});

test("web data is cleared when a background launch first reaches the foreground", async () => {
  const { clearWebData } = nativeModules.LeewayModule;
  await launchApp("background");
  expect(clearWebData).not.toHaveBeenCalled();

  emitAppState("active");
  await drainMicrotasks();

  expect(clearWebData).toHaveBeenCalledTimes(1);
});

test("the registered component shows the Overview", async () => {
  await launchApp("active");

  const view = await renderRegisteredComponent();

  expect(await view.findByText("No accounts connected")).toBeTruthy();
});

test("a widget link opens its screen after a background launch", async () => {
  await launchApp("background");
  nativeModules.LeewayModule.consumePendingUrl.mockResolvedValueOnce(
    "leeway://provider/gemini",
  );
  emitAppState("active");

  const view = await renderRegisteredComponent();

  expect(
    await view.findByRole("radio", { name: /Gemini/, checked: true }),
  ).toBeTruthy();
});

test("adding an account loads the provider's login page in the web view", async () => {
  const { fireEventAsync, waitFor } = testingLibrary;
  await launchApp("active");
  nativeModules.LeewayModule.consumePendingUrl.mockResolvedValueOnce(
    "leeway://provider/claude",
  );
  const view = await renderRegisteredComponent();

  await fireEventAsync.changeText(await view.findByDisplayValue(""), "Work");
  await fireEventAsync.press(view.getByText("Continue to Claude"));

  const webView = await waitFor(() => view.UNSAFE_getByType("WebView"));
  expect(new URL(webView.props.source.uri).host).toBe("claude.ai");
});
