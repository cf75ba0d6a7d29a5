import AsyncStorage from "@react-native-async-storage/async-storage";
import { createKeyValueStore } from "./keyValueStore";

jest.mock("@react-native-async-storage/async-storage", () => ({
  getItem: jest.fn(),
}));

describe("after a failed read", () => {
  let keyValueStore;

  beforeEach(async () => {
    keyValueStore = createKeyValueStore();
    AsyncStorage.getItem.mockRejectedValueOnce(new Error("Read failed"));
    await Promise.allSettled([keyValueStore.getItem("state")]);
  });

  test("the key is not reported as missing", async () => {
    AsyncStorage.getItem.mockResolvedValueOnce(null);

    await expect(keyValueStore.getItem("state")).rejects.toThrow(
      "Key state is missing after a failed read",
    );
  });

  test("a later read can return the value", async () => {
    AsyncStorage.getItem.mockResolvedValueOnce("{}");

    expect(await keyValueStore.getItem("state")).toBe("{}");
  });

  test("another key can be missing", async () => {
    AsyncStorage.getItem.mockResolvedValueOnce(null);

    expect(await keyValueStore.getItem("history")).toBeNull();
  });
});
