import EncryptedStorage from "react-native-encrypted-storage";

// The keychain's errSecItemNotFound.
const ITEM_NOT_FOUND_CODE = "-25300";

export const credentialStore = {
  /** Resolves to null for a missing credential, and rejects when the keychain is unreadable. */
  getCredential: async (accountId) => {
    const json = await EncryptedStorage.getItem(accountId);
    return json ? JSON.parse(json) : null;
  },

  setCredential: async (credential) => {
    // The library resolves to the stored text, which must not reach the caller.
    await EncryptedStorage.setItem(
      credential.accountId,
      JSON.stringify(credential),
    );
  },

  removeCredential: async (accountId) => {
    try {
      await EncryptedStorage.removeItem(accountId);
    } catch (error) {
      if (error.code !== ITEM_NOT_FOUND_CODE) {
        throw error;
      }
    }
  },

  clearCredentials: () => EncryptedStorage.clear(),
};
