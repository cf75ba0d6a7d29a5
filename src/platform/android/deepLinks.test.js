import { createAndroidDevice } from "@test/native/android/androidDevice";

const URL = "leeway://provider/claude";

const setUpDeepLinks = (pendingUrl) => {
  const { services, leewayModule } = createAndroidDevice();
  leewayModule.consumePendingUrl
    .mockResolvedValue(null)
    .mockResolvedValueOnce(pendingUrl);
  return services.deepLinks;
};

const emitUrlEvent = () => {
  const { Linking } = require("react-native");
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;
  return handleEvent({ url: URL });
};

test("gives out the launch URL once", async () => {
  const deepLinks = setUpDeepLinks(URL);

  expect(await deepLinks.getInitialUrl()).toBe(URL);
  expect(await deepLinks.getInitialUrl()).toBeNull();
});

test("reports a URL that arrives while the app is running", async () => {
  const listener = jest.fn();
  setUpDeepLinks(URL).subscribe(listener);

  await emitUrlEvent();

  expect(listener.mock.calls).toEqual([[URL]]);
});

test("does not report a URL that getInitialUrl has returned", async () => {
  const deepLinks = setUpDeepLinks(URL);
  const listener = jest.fn();
  deepLinks.subscribe(listener);
  await deepLinks.getInitialUrl();

  await emitUrlEvent();

  expect(listener).not.toHaveBeenCalled();
});
