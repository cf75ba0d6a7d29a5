export const createFakeKeyValueStore = ({ storedItems }) => ({
  getItem: async (key) => storedItems[key] ?? null,
  setItem: async (key, text) => {
    if (typeof text !== "string") {
      throw new TypeError(
        `Invalid text for key ${key}: expected string, received ${typeof text}`,
      );
    }
    storedItems[key] = text;
  },
  removeItem: async (key) => {
    delete storedItems[key];
  },
  getAllKeys: async () => Object.keys(storedItems),
});
