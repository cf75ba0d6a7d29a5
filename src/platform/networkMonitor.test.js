import {
  emitNativeEvent,
  installNativeModuleMocks,
} from "@test/native/nativeModuleMocks";

const createMonitor = ({ isConnected, isForeground = true }) => {
  installNativeModuleMocks().RNCNetInfo.getCurrentState.mockResolvedValue({
    isConnected,
  });
  return require("./networkMonitor").createNetworkMonitor({
    isForeground: () => isForeground,
  });
};

const emitConnection = (isConnected) =>
  emitNativeEvent("netInfo.networkStatusDidChange", { isConnected });

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn().mockResolvedValue({ status: 204 });
});

test("sends no reachability request", async () => {
  await createMonitor({ isConnected: true }).checkOnline();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(global.fetch).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])("isConnected %s gives checkOnline %s", async (isConnected, expected) => {
  expect(await createMonitor({ isConnected }).checkOnline()).toBe(expected);
});

test("in the background, a connection within 2 seconds counts as online", async () => {
  const result = createMonitor({
    isConnected: false,
    isForeground: false,
  }).checkOnline();

  await jest.advanceTimersByTimeAsync(1999);
  emitConnection(true);

  expect(await result).toBe(true);
});

test("in the background, 2 seconds without a connection count as offline", async () => {
  const result = createMonitor({
    isConnected: false,
    isForeground: false,
  }).checkOnline();

  await jest.advanceTimersByTimeAsync(2000);

  expect(await result).toBe(false);
});

test("a subscriber receives changes only", async () => {
  const listener = jest.fn();
  createMonitor({ isConnected: true }).subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);

  [true, false, false, true].forEach(emitConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("a subscriber learns that the app launched offline", async () => {
  const listener = jest.fn();

  createMonitor({ isConnected: false }).subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[false]]);
});
