import { HOUR_MS } from "@domain/time";
import { buildWidgetSnapshot } from "@domain/widgetSnapshot";
import { buildUsageResult, NOW } from "@test/support/builders";
import { startTestApp } from "@test/support/startTestApp";

/** A fetchUsage result that resets at 10:41 AM and on Tuesday. */
export const buildUsage = (fiveLeft, weekLeft) =>
  buildUsageResult({ fiveLeft, fiveResetsAt: NOW + HOUR_MS, weekLeft });

/** An account in the format of applyScenario. */
export const buildAccount = (overrides) => ({
  provider: "claude",
  name: "Work",
  usage: buildUsage(50, 60),
  ...overrides,
});

/** Returns the snapshot of an app that has added and synced `accounts`. */
export const buildSnapshot = async (accounts) => {
  const { store, stopApp } = await startTestApp({ accounts });
  stopApp();
  return buildWidgetSnapshot(store.getState(), NOW);
};
