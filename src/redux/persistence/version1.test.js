import { DAY_MS, HOUR_MS } from "@domain/time";
import { NOW } from "@test/support/builders";
import {
  getHistoryKey,
  startStoreApp,
  STATE_KEY,
} from "@test/support/startStoreApp";
import historyDocument from "./fixtures/history.v1.json";
import stateDocument from "./fixtures/state.v1.json";

// The fixtures are what version 1.0 stores on a phone. A format change needs a migration
// and new fixtures beside these, which stay as they are.

let app;

beforeEach(async () => {
  app = await startStoreApp({ accounts: [] });
  await app.restartWithStoredItems({
    [STATE_KEY]: JSON.stringify(stateDocument),
    [getHistoryKey("work")]: JSON.stringify(historyDocument),
  });
});

test("a version 1 state document opens with its accounts and values", () => {
  expect(app.getWidgetAccounts()).toMatchObject([
    { name: "Side project", status: "error", fiveLeft: null, weekLeft: 100 },
    {
      name: "Work",
      status: "ok",
      fiveLeft: 8,
      fiveReset: "2027-01-08T11:41:00Z",
      weekLeft: 40,
    },
    { name: "Home", status: "expired", fiveLeft: null, weekLeft: null },
  ]);
});

test("a version 1 state document opens with its settings", () => {
  expect(app.getState().settings).toMatchObject(stateDocument.settings);
});

test("a version 1 state document keeps the ids of its scheduled notifications", () => {
  const expectedIds = stateDocument.pendingNotifications
    .filter(({ fireAt }) => fireAt > NOW)
    .map(({ id }) => id);

  expect(app.services.notifier.getScheduled().map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test("a version 1 history document opens", async () => {
  expect(await app.readSamples("Work")).toEqual([
    {
      fetchedAt: NOW - HOUR_MS,
      five_hour: null,
      weekly: { leftPercent: 45, resetsAt: null },
    },
    {
      fetchedAt: NOW,
      five_hour: { leftPercent: 8, resetsAt: NOW + 2 * HOUR_MS },
      weekly: { leftPercent: 40, resetsAt: NOW + 4 * DAY_MS },
    },
  ]);
});
