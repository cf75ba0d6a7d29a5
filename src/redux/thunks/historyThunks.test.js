import { DAY_MS, HOUR_MS } from "@domain/time";
import { buildUsageResult, NETWORK_FAILURE, NOW } from "@test/support/builders";
import { failNextCall } from "@test/support/serviceFaults";
import {
  getHistoryKey,
  startStoreApp,
  STATE_KEY,
} from "@test/support/startStoreApp";

let app;
let historyKey;

beforeEach(async () => {
  app = await startStoreApp();
  historyKey = getHistoryKey(app.getAccountId("Work"));
});

const syncAt = (time) => {
  app.setTime(time);
  return app.requestSync();
};

const readSampleTimes = async () =>
  (await app.readSamples("Work")).map(({ fetchedAt }) => fetchedAt);

test("an answered sync appends its values", async () => {
  app.setUsage("Work", buildUsageResult({ fiveLeft: null, weekLeft: 0 }));

  await syncAt(NOW + HOUR_MS);

  expect(await app.readSamples("Work")).toEqual([
    {
      fetchedAt: NOW,
      five_hour: { leftPercent: 80, resetsAt: NOW + 2 * HOUR_MS },
      weekly: { leftPercent: 80, resetsAt: NOW + 4 * DAY_MS },
    },
    {
      fetchedAt: NOW + HOUR_MS,
      five_hour: null,
      weekly: { leftPercent: 0, resetsAt: NOW + 4 * DAY_MS },
    },
  ]);
});

test("a new sample increments historyRevision", async () => {
  const { historyRevision } = app.getState().session;

  await syncAt(NOW + HOUR_MS);

  expect(app.getState().session.historyRevision).toBe(historyRevision + 1);
});

test("a failed sync appends nothing", async () => {
  app.setUsage("Work", NETWORK_FAILURE);

  await syncAt(NOW + HOUR_MS);

  expect(await readSampleTimes()).toEqual([NOW]);
});

test("a restart does not repeat the last sample", async () => {
  await app.restartApp();

  expect(await readSampleTimes()).toEqual([NOW]);
});

test("samples older than 90 days are deleted", async () => {
  await syncAt(NOW + 2 * DAY_MS);

  await syncAt(NOW + 91 * DAY_MS);

  expect(await readSampleTimes()).toEqual([
    NOW + 2 * DAY_MS,
    NOW + 91 * DAY_MS,
  ]);
});

test("a failed read does not replace the stored samples", async () => {
  failNextCall(app.services.keyValueStore, "getItem");

  await syncAt(NOW + HOUR_MS);

  expect(await readSampleTimes()).toEqual([NOW]);
});

test("a launch deletes the history of an unknown account, and no other key", async () => {
  const storedItems = await app.readStoredItems();

  await app.restartWithStoredItems({
    ...storedItems,
    [getHistoryKey("removed")]: storedItems[historyKey],
    "leeway.other": "value",
  });

  expect(await app.services.keyValueStore.getAllKeys()).toEqual([
    STATE_KEY,
    historyKey,
    "leeway.other",
  ]);
});

test("a damaged row does not hide the other rows", async () => {
  const rows = [
    [NOW - 2 * HOUR_MS, 800, null, 80, null],
    [NOW - HOUR_MS, "80"],
    [NOW, 80, null, 80, null],
  ];
  await app.services.keyValueStore.setItem(
    historyKey,
    JSON.stringify({ schemaVersion: 1, rows }),
  );

  expect(await readSampleTimes()).toEqual([NOW]);
});

describe.each([
  ["invalid", '{"schemaVersion":1,"rows":[[17'],
  ["newer_version", '{"schemaVersion":2,"columns":[]}'],
])("a document with the failure %s", (failure, text) => {
  beforeEach(() => app.services.keyValueStore.setItem(historyKey, text));

  test("is reported when it is loaded", async () => {
    await expect(app.readSamples("Work")).rejects.toThrow(failure);
  });

  test("is not overwritten", async () => {
    await syncAt(NOW + HOUR_MS);

    expect(await app.services.keyValueStore.getItem(historyKey)).toBe(text);
  });

  test("does not make a sync fail", async () => {
    expect(await syncAt(NOW + HOUR_MS)).toBe(true);
  });
});
