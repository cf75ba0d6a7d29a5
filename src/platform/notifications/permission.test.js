import { createFakeKeyValueStore } from "@test/fakes/fakeKeyValueStore";
import { installNativeModuleMocks } from "@test/native/nativeModuleMocks";

const setUpPermission = (platformName, authorizationStatus) => {
  const nativeModule = installNativeModuleMocks(platformName).NotifeeApiModule;
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
  });
  nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });
  return require("./permission");
};

let keyValueStore;

beforeEach(() => {
  keyValueStore = createFakeKeyValueStore({ storedItems: {} });
});

test.each([
  [-1, "undetermined"],
  [0, "denied"],
  [1, "granted"],
  [2, "granted"],
])(
  "the iOS authorizationStatus %i is %s",
  async (authorizationStatus, expected) => {
    const { getPermission } = setUpPermission("ios", authorizationStatus);

    expect(await getPermission(keyValueStore)).toBe(expected);
  },
);

test("a request resolves to the user's answer", async () => {
  const { requestPermission } = setUpPermission("android", 1);

  expect(await requestPermission(keyValueStore)).toBe("granted");
});

test("Android's denied status is undetermined before the first request", async () => {
  const { getPermission } = setUpPermission("android", 0);

  expect(await getPermission(keyValueStore)).toBe("undetermined");
});

test("a refused request on Android stays denied after a restart", async () => {
  await setUpPermission("android", 0).requestPermission(keyValueStore);

  const { getPermission } = setUpPermission("android", 0);

  expect(await getPermission(keyValueStore)).toBe("denied");
});
