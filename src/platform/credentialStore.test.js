import { installNativeModuleMocks } from "@test/native/nativeModuleMocks";

const CREDENTIAL = {
  accountId: "a1",
  sessionData: "secret",
  identity: "user",
  capturedAt: 1,
};
const LOCKED_ERROR = { code: "-25308" };

let keychain;
let credentialStore;

beforeEach(() => {
  keychain = installNativeModuleMocks().RNEncryptedStorage;
  ({ credentialStore } = require("./credentialStore"));
});

test("stores a credential under its account id", async () => {
  await credentialStore.setCredential(CREDENTIAL);

  expect(keychain.setItem).toHaveBeenCalledWith(
    "a1",
    JSON.stringify(CREDENTIAL),
  );
});

test("a write does not return the stored text", async () => {
  expect(await credentialStore.setCredential(CREDENTIAL)).toBeUndefined();
});

test("reads a stored credential", async () => {
  keychain.getItem.mockResolvedValue(JSON.stringify(CREDENTIAL));

  expect(await credentialStore.getCredential("a1")).toEqual(CREDENTIAL);
});

test("a missing credential reads as null", async () => {
  expect(await credentialStore.getCredential("a1")).toBeNull();
});

test("a read from a locked keychain rejects", async () => {
  keychain.getItem.mockRejectedValue(LOCKED_ERROR);

  await expect(credentialStore.getCredential("a1")).rejects.toBe(LOCKED_ERROR);
});

test("removing a missing credential succeeds", async () => {
  keychain.removeItem.mockRejectedValue({ code: "-25300" });

  expect(await credentialStore.removeCredential("a1")).toBeUndefined();
});

test("any other removal failure rejects", async () => {
  keychain.removeItem.mockRejectedValue(LOCKED_ERROR);

  await expect(credentialStore.removeCredential("a1")).rejects.toBe(
    LOCKED_ERROR,
  );
});
