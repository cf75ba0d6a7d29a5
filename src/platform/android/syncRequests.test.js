import { createAndroidDevice } from "@test/native/android/androidDevice";
import { createDeferred, drainMicrotasks } from "@test/support/asyncControl";
import { TASK_KEYS } from "./taskKeys";

let device;
let emitter;

beforeEach(() => {
  device = createAndroidDevice();
  emitter = device.services.syncRequestEmitter;
});

const getPromiseState = (promise) =>
  Promise.race([
    promise.then(() => "resolved"),
    drainMicrotasks().then(() => "pending"),
  ]);

test("the periodic task requests a background sync", async () => {
  const listener = jest.fn();
  emitter.subscribe(listener);

  await device.runTask(TASK_KEYS.periodicSync);

  expect(listener.mock.calls).toEqual([[{ source: "background" }]]);
});

test("the periodic task runs until the sync has finished", async () => {
  const sync = createDeferred();
  emitter.subscribe(() => sync.promise);

  const task = device.runTask(TASK_KEYS.periodicSync);

  expect(await getPromiseState(task)).toBe("pending");
  sync.resolve(true);
  expect(await getPromiseState(task)).toBe("resolved");
});

test("the periodic task resolves when the sync rejects", async () => {
  emitter.subscribe(() => Promise.reject(new Error("Sync failed")));

  const task = device.runTask(TASK_KEYS.periodicSync);

  expect(await getPromiseState(task)).toBe("resolved");
});

test("an unsubscribed listener receives no request", async () => {
  const listener = jest.fn();
  const unsubscribe = emitter.subscribe(listener);
  unsubscribe();

  await device.runTask(TASK_KEYS.periodicSync);

  expect(listener).not.toHaveBeenCalled();
});

test("runWithBackgroundTime resolves to the operation's result", async () => {
  expect(await emitter.runWithBackgroundTime(async () => 42)).toBe(42);
});

test("runWithBackgroundTime rejects with the operation's error", async () => {
  const failSync = () => Promise.reject(new Error("Sync failed"));

  await expect(emitter.runWithBackgroundTime(failSync)).rejects.toThrow(
    "Sync failed",
  );
});

test("runWithBackgroundTime schedules its task with no delay", () => {
  emitter.runWithBackgroundTime(() => createDeferred().promise);

  expect(device.leewayModule.scheduleHeadlessTask).toHaveBeenCalledWith(
    TASK_KEYS.backgroundTime,
    0,
  );
});

test("the background time task runs until every operation has finished", async () => {
  const firstSync = createDeferred();
  const secondSync = createDeferred();
  emitter.runWithBackgroundTime(() => firstSync.promise);
  emitter.runWithBackgroundTime(() => secondSync.promise);

  const task = device.runTask(TASK_KEYS.backgroundTime);

  secondSync.resolve();
  expect(await getPromiseState(task)).toBe("pending");
  firstSync.resolve();
  expect(await getPromiseState(task)).toBe("resolved");
});
