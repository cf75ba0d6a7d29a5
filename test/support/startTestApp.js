import { applyScenario } from "@dev/scenarios/applyScenario";
import { selectAccounts } from "@redux/selectors";
import { refreshClock } from "@redux/thunks/lifecycleThunks";
import { createFakeServices } from "@test/fakes/createFakeServices";
import { startApp } from "../../src/startApp";
import { NOW } from "./builders";

const runningApps = new Set();

afterEach(() => {
  runningApps.forEach((app) => app.stopApp());
  runningApps.clear();
});

/**
 * Starts the app without UI over fake services, and loads `scenario` (see applyScenario).
 * The clock is fixed at `scenario.now`, by default NOW.
 */
export const startTestApp = async (
  scenario = {},
  services = createFakeServices({ now: NOW }),
) => {
  const app = {
    services,
    ...startApp(services),
    dispatch: (action) => app.store.dispatch(action),
    getAccount: (name) =>
      selectAccounts(app.store.getState()).find(
        (account) => account.name === name,
      ),
    /** Takes the same path as the Lock Screen button. */
    requestSync: () => services.syncRequestEmitter.requestSync(),
    setTime: (time) => {
      services.clock.setTime(time);
      app.dispatch(refreshClock());
    },
    /** Creates a new store over the same storage. */
    restartApp: async () => {
      app.stopApp();
      Object.assign(app, startApp(services));
      await app.startup;
    },
  };
  runningApps.add(app);
  await app.startup;
  await applyScenario(app, { now: NOW, ...scenario });
  return app;
};
