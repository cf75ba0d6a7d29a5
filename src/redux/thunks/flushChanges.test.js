import { HOUR_MS } from "@domain/time";
import { drainMicrotasks } from "@test/support/asyncControl";
import { buildUsageResult, NOW } from "@test/support/builders";
import { delayNextCall, failEveryCall } from "@test/support/serviceFaults";
import { getHistoryKey, startStoreApp } from "@test/support/startStoreApp";
import { renameAccount } from "./accountThunks";
import { flushChanges } from "./flushChanges";

// The name of each step, with a service method that it depends on.
const STEP_DEPENDENCIES = [
  ["state", "keyValueStore", "setItem"],
  ["notifications", "notifier", "schedule"],
  ["history", "keyValueStore", "getItem"],
  ["widgets", "widgetBridge", "publishSnapshot"],
];

let app;

// The next sync changes what every step writes.
beforeEach(async () => {
  app = await startStoreApp({ settings: { refillNotify: true } });
  app.setTime(NOW + HOUR_MS);
  app.setUsage("Work", buildUsageResult({ fiveLeft: 20 }));
});

const listCompletedSteps = async () => {
  const { snapshots } = await app.readStoredState();
  const isCompletedByStep = {
    state: snapshots[0].leftPercent === 20,
    notifications: app.services.notifier.getScheduled().length === 1,
    widgets: app.getWidgetAccounts()[0].fiveLeft === 20,
    history: (await app.readSamples("Work")).length === 2,
  };
  return Object.keys(isCompletedByStep).filter(
    (step) => isCompletedByStep[step],
  );
};

test.each([
  ["the state first", "keyValueStore", "setItem", []],
  ["notifications after the state", "notifier", "schedule", ["state"]],
  [
    "the snapshot after both, and before the history",
    "widgetBridge",
    "publishSnapshot",
    ["state", "notifications"],
  ],
])(
  "writes %s",
  async (_description, serviceName, methodName, expectedSteps) => {
    const resumeCall = delayNextCall(app.services[serviceName], methodName);

    const sync = app.requestSync();
    await drainMicrotasks();

    expect(await listCompletedSteps()).toEqual(expectedSteps);
    resumeCall();
    await sync;
  },
);

test.each([
  ["keyValueStore", "setItem"],
  ["widgetBridge", "publishSnapshot"],
])(
  "a slow %s.%s does not overwrite a later flush",
  async (serviceName, methodName) => {
    const accountId = app.getAccountId("Work");
    const resumeCall = delayNextCall(app.services[serviceName], methodName);
    const firstRename = app.dispatch(
      renameAccount({ accountId, name: "First" }),
    );
    await drainMicrotasks();

    const secondRename = app.dispatch(
      renameAccount({ accountId, name: "Second" }),
    );
    await drainMicrotasks();
    resumeCall();
    await Promise.all([firstRename, secondRename]);

    expect((await app.readStoredState()).accounts).toMatchObject([
      { name: "Second" },
    ]);
    expect(app.getWidgetAccounts()).toMatchObject([{ name: "Second" }]);
  },
);

test.each(STEP_DEPENDENCIES)(
  "reports a failed %s step",
  async (step, serviceName, methodName) => {
    failEveryCall(app.services[serviceName], methodName);

    expect(await app.requestSync()).toBe(false);
    expect(app.getState().session.failedFlushSteps[0]).toBe(step);
  },
);

test.each(STEP_DEPENDENCIES.filter(([step]) => step !== "widgets"))(
  "publishes the snapshot although the %s step fails",
  async (_step, serviceName, methodName) => {
    failEveryCall(app.services[serviceName], methodName);

    await app.requestSync();

    expect(app.getWidgetAccounts()).toMatchObject([{ fiveLeft: 20 }]);
  },
);

test.each(STEP_DEPENDENCIES)(
  "the next flush repairs a failed %s step",
  async (step, serviceName, methodName) => {
    const failingMethod = failEveryCall(app.services[serviceName], methodName);
    await app.requestSync();
    failingMethod.mockRestore();

    expect(await app.dispatch(flushChanges())).toBe(true);
    expect(await listCompletedSteps()).toContain(step);
  },
);

test("writes nothing to storage when nothing changed", async () => {
  const setItem = jest.spyOn(app.services.keyValueStore, "setItem");

  await app.dispatch(flushChanges());

  expect(setItem).not.toHaveBeenCalled();
});

test("reads no history before the snapshot is published", async () => {
  const getItem = jest.spyOn(app.services.keyValueStore, "getItem");
  const resumePublish = delayNextCall(
    app.services.widgetBridge,
    "publishSnapshot",
  );
  const historyKey = getHistoryKey(app.getAccountId("Work"));

  const sync = app.requestSync();
  await drainMicrotasks();
  expect(getItem).not.toHaveBeenCalledWith(historyKey);

  resumePublish();
  await sync;
  expect(getItem).toHaveBeenCalledWith(historyKey);
});

test("a successful flush clears the report of a failed one", async () => {
  const { services, requestSync, getState } = await startStoreApp();
  jest
    .spyOn(services.widgetBridge, "publishSnapshot")
    .mockRejectedValueOnce(new Error("Write failed"));
  await requestSync();

  await requestSync();

  expect(getState().session.failedFlushSteps).toEqual([]);
});
