import { createFakeServices } from "@test/fakes/createFakeServices";
import { createDeviceState } from "@test/fakes/deviceState";
import { startApp } from "../src/startApp";
import { applyScenario } from "./scenarios/applyScenario";

/**
 * The simulated phone: its state, its fake services and the app that runs on them.
 * `onLaunch` receives `{ store, services, launchCount }` each time an app is ready to render.
 */
export const createPreviewDevice = ({ platformName, onLaunch }) => {
  let deviceState;
  let services;
  let app;
  let launchCount = 0;

  const setDeviceState = (nextDeviceState) => {
    deviceState = nextDeviceState;
    services = createFakeServices({ platformName, deviceState });
  };

  const launchApp = async (scenario) => {
    app?.stopApp();
    app = startApp(services);
    if (scenario) {
      await app.startup;
      await applyScenario({ store: app.store, services }, scenario);
    }
    launchCount += 1;
    onLaunch({ store: app.store, services, launchCount });
    await app.startup;
  };

  return {
    loadScenario: (scenario) => {
      setDeviceState(createDeviceState());
      services.clock.setTime(scenario.now ?? null);
      return launchApp(scenario);
    },
    restoreState: (storedDeviceState) => {
      setDeviceState(storedDeviceState);
      return launchApp();
    },
    restartApp: () => launchApp(),
    getState: () => deviceState,
    getServices: () => services,
    getStore: () => app.store,
  };
};
