import { applyScenario } from "@dev/scenarios/applyScenario";
import { buildLimit } from "@dev/standIns/usageScripts";
import { DAY_MS, HOUR_MS } from "@domain/time";
import { buildWidgetSnapshot } from "@domain/widgetSnapshot";
import { createFakeServices } from "@test/fakes/createFakeServices";
import { startApp } from "../../../src/startApp";

/** Friday, 9:41 AM. */
export const NOW = Date.parse("2027-01-08T09:41:00Z");

/** A fetchUsage result that resets at 10:41 AM and on Tuesday. */
export const buildUsage = (fiveLeft, weekLeft) => ({
  five: buildLimit(fiveLeft, NOW + HOUR_MS),
  week: buildLimit(weekLeft, NOW + 4 * DAY_MS),
});

/** An account in the format of applyScenario. */
export const buildAccount = (overrides) => ({
  provider: "claude",
  name: "Work",
  usage: buildUsage(50, 60),
  ...overrides,
});

/** Returns the snapshot of an app that has added and synced `accounts`. */
export const buildSnapshot = async (accounts) => {
  const services = createFakeServices({ now: NOW, platformName: "android" });
  const { store, startup, stopApp } = startApp(services);
  await startup;
  await applyScenario({ store, services }, { now: NOW, accounts });
  stopApp();
  return buildWidgetSnapshot(store.getState(), NOW);
};
