import { getProviderAccounts } from "@domain/accounts";

const readIdentity = async (credentialStore, accountId) =>
  (await credentialStore.getCredential(accountId))?.identity ?? null;

/** An unknown identity, stored or new, counts as the same user. */
export const checkDifferentUser =
  (accountId, identity) =>
  async (_dispatch, _getState, { credentialStore }) => {
    const storedIdentity = await readIdentity(credentialStore, accountId);
    return Boolean(identity && storedIdentity && identity !== storedIdentity);
  };

/**
 * Resolves to { kind: "duplicate", accountName }, { kind: "different_user" } or null.
 * `accountId` is the account that signs in again, and is absent for a new one.
 */
export const findLoginConflict =
  ({ provider, accountId, identity }) =>
  async (dispatch, getState, { credentialStore }) => {
    if (!identity) {
      return null;
    }
    for (const { id, name } of getProviderAccounts(
      getState().accounts,
      provider,
    )) {
      if (
        id !== accountId &&
        (await readIdentity(credentialStore, id)) === identity
      ) {
        return { kind: "duplicate", accountName: name };
      }
    }
    const isDifferentUser =
      accountId && (await dispatch(checkDifferentUser(accountId, identity)));
    return isDifferentUser ? { kind: "different_user" } : null;
  };
