export const createFakeCredentialStore = (deviceState) => {
  let isLocked = false;

  const assertUnlocked = () => {
    if (isLocked) {
      throw new Error("The credential store is locked");
    }
  };

  return {
    getCredential: async (accountId) => {
      assertUnlocked();
      const credential = deviceState.credentials[accountId];
      return credential ? { ...credential } : null;
    },
    setCredential: async (credential) => {
      assertUnlocked();
      deviceState.credentials[credential.accountId] = { ...credential };
    },
    removeCredential: async (accountId) => {
      assertUnlocked();
      delete deviceState.credentials[accountId];
    },
    clearCredentials: async () => {
      assertUnlocked();
      deviceState.credentials = {};
    },

    /** While locked, every read, write and delete rejects. */
    setLocked: (nextIsLocked) => {
      isLocked = nextIsLocked;
    },
    listAccountIds: () => Object.keys(deviceState.credentials),
  };
};
