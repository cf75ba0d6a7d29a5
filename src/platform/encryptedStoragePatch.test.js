import { readFileSync } from "node:fs";

const readInstalledSource = (filePath) =>
  readFileSync(
    require.resolve(`react-native-encrypted-storage/${filePath}`),
    "utf8",
  );

const iosSetItemSource = readInstalledSource("ios/RNEncryptedStorage.m")
  .split("RCT_EXPORT_METHOD(")
  .find((method) => method.startsWith("setItem:"));

test("iOS credentials are readable while locked and stay on this device", () => {
  expect(iosSetItemSource).toContain(
    "kSecAttrAccessibleAfterFirstUnlockThisDeviceOnly",
  );
});

test("iOS updates a credential without deleting it first", () => {
  expect(iosSetItemSource.match(/\bSecItem\w+/g)).toEqual([
    "SecItemUpdate",
    "SecItemAdd",
  ]);
});

test("Android has no fallback to unencrypted preferences", () => {
  const source = readInstalledSource(
    "android/src/main/java/com/emeraldsanto/encryptedstorage/RNEncryptedStorageModule.java",
  );

  expect(source).not.toContain("getSharedPreferences");
});
