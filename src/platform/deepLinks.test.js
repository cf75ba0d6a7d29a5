import { installNativeModuleMocks } from "@test/native/nativeModuleMocks";

const ACCOUNT_URL = "leeway://account/a1";

let deepLinks;
let listener;

beforeEach(() => {
  const { LeewayModule } = installNativeModuleMocks();
  LeewayModule.consumePendingUrl.mockResolvedValueOnce(ACCOUNT_URL);
  deepLinks = require("./deepLinks").deepLinks;
  listener = jest.fn();
  deepLinks.subscribe(listener);
});

const emitUrlEvent = () => {
  const { Linking } = require("react-native");
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;
  return handleEvent({ url: ACCOUNT_URL });
};

test("the initial URL is the pending native one", async () => {
  expect(await deepLinks.getInitialUrl()).toBe(ACCOUNT_URL);
});

test("a URL that opens the running app reaches the subscriber", async () => {
  await emitUrlEvent();

  expect(listener.mock.calls).toEqual([[ACCOUNT_URL]]);
});

test("a delivered URL is not the initial URL of the next navigator", async () => {
  await emitUrlEvent();

  expect(await deepLinks.getInitialUrl()).toBeNull();
});

test("a URL that was read as the initial one is not delivered again", async () => {
  await deepLinks.getInitialUrl();

  await emitUrlEvent();

  expect(listener).not.toHaveBeenCalled();
});
