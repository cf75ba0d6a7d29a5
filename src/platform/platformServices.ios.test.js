import {
  emitNativeEvent,
  installNativeModuleMocks,
} from "@test/native/nativeModuleMocks";
import { drainMicrotasks } from "@test/support/asyncControl";

let nativeModule;
let services;

beforeEach(() => {
  nativeModule = installNativeModuleMocks().LeewayModule;
  services = require("./platformServices.ios").createPlatformServices();
});

const emitSyncRequest = () => {
  emitNativeEvent("syncRequested", { requestId: "r1", source: "watch" });
  return drainMicrotasks();
};

test("publishes the snapshot as JSON", async () => {
  await services.widgetBridge.publishSnapshot({ schemaVersion: 1 });

  expect(nativeModule.publishSnapshot).toHaveBeenCalledWith(
    '{"schemaVersion":1}',
  );
});

test("passes the source of a sync request to the listener", async () => {
  const listener = jest.fn().mockResolvedValue(true);
  services.syncRequestEmitter.subscribe(listener);

  await emitSyncRequest();

  expect(listener).toHaveBeenCalledWith({ source: "watch" });
});

test("a sync request stays incomplete while the listener runs", async () => {
  services.syncRequestEmitter.subscribe(() => new Promise(() => {}));

  await emitSyncRequest();

  expect(nativeModule.completeSync).not.toHaveBeenCalled();
});

test.each([true, false])(
  "a sync request completes with the listener's result, %s",
  async (succeeded) => {
    services.syncRequestEmitter.subscribe(async () => succeeded);

    await emitSyncRequest();

    expect(nativeModule.completeSync.mock.calls).toEqual([["r1", succeeded]]);
  },
);

test("a sync request fails when the listener rejects", async () => {
  services.syncRequestEmitter.subscribe(() =>
    Promise.reject(new Error("Sync failed")),
  );

  await emitSyncRequest();

  expect(nativeModule.completeSync.mock.calls).toEqual([["r1", false]]);
});

test("background time lasts until the operation has finished", async () => {
  const endCountDuringOperation =
    await services.syncRequestEmitter.runWithBackgroundTime(async () => {
      await drainMicrotasks();
      return nativeModule.endBackgroundTask.mock.calls.length;
    });

  expect(endCountDuringOperation).toBe(0);
  expect(nativeModule.endBackgroundTask).toHaveBeenCalledTimes(1);
});

test("background time ends when the operation rejects", async () => {
  nativeModule.beginBackgroundTask.mockResolvedValue(42);

  const result = services.syncRequestEmitter.runWithBackgroundTime(() =>
    Promise.reject(new Error("Sync failed")),
  );

  await expect(result).rejects.toThrow("Sync failed");
  expect(nativeModule.endBackgroundTask).toHaveBeenCalledWith(42);
});
