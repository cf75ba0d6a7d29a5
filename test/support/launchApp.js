import { BackHandler } from "react-native";
import { createFakeServices } from "@test/fakes/createFakeServices";
import { buildScenarioAccount, NOW } from "./builders";
import { renderApp } from "./renderApp";
import { startTestApp } from "./startTestApp";
import { runSystemEvent } from "./systemEvents";
import { openAccount } from "./userActions";

const backListeners = new Set();

beforeEach(() => {
  jest.spyOn(console, "error");
  jest.spyOn(console, "warn");
  // The iOS BackHandler discards its listeners.
  jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
});

// React and React Navigation report misuse only on the console.
afterEach(() => {
  const loggedCalls = [...console.error.mock.calls, ...console.warn.mock.calls];
  console.error.mockRestore();
  console.warn.mockRestore();
  jest.clearAllMocks();
  expect(loggedCalls).toEqual([]);
});

export const createAndroidServices = () =>
  createFakeServices({ now: NOW, platformName: "android" });

/** Starts the app with `scenario` and mounts its screens. Console output fails the test. */
export const launchApp = async (scenario, services) => {
  const app = await startTestApp(scenario, services);
  await renderApp(app);
  return app;
};

/** Launches with one account, Claude "Work". */
export const launchWithAccount = (usageOptions, scenarioFields) =>
  launchApp({
    accounts: [
      buildScenarioAccount("claude", "Work", usageOptions, scenarioFields),
    ],
  });

/** Launches with Claude "Work" and opens its Account detail. */
export const launchAccountDetail = async (usageOptions, scenarioFields) => {
  const app = await launchWithAccount(usageOptions, scenarioFields);
  await openAccount("Claude Work");
  return app;
};

/** Presses Android's back button, which calls the newest listener first. */
export const pressSystemBack = () =>
  runSystemEvent(() =>
    [...backListeners].reverse().some((listener) => listener()),
  );

/** Starts a new process. As on a phone, the screens mount before the state is loaded. */
export const relaunchApp = (app) => {
  app.restartApp();
  return renderApp(app);
};
