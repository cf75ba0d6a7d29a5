import AsyncStorage from "@react-native-async-storage/async-storage";

/**
 * After a failed read, AsyncStorage on iOS reports the key as missing until the next launch.
 * That would look like a fresh install, which clears the keychain, so getItem rejects instead.
 */
export const createKeyValueStore = () => {
  const unreadableKeys = new Set();

  const getItem = async (key) => {
    const text = await AsyncStorage.getItem(key).catch((error) => {
      unreadableKeys.add(key);
      throw error;
    });
    if (text === null && unreadableKeys.has(key)) {
      throw new Error(`Key ${key} is missing after a failed read`);
    }
    unreadableKeys.delete(key);
    return text;
  };

  return {
    getItem,
    setItem: (key, text) => AsyncStorage.setItem(key, text),
    removeItem: (key) => AsyncStorage.removeItem(key),
    getAllKeys: () => AsyncStorage.getAllKeys(),
  };
};
