import { v4 as createUuid } from "uuid";
import { getNameError, normalizeAccountName } from "@domain/accountName";
import { createAccount, isProviderFull } from "@domain/accounts";
import { getLoginExpiry } from "@domain/loginExpiry";
import { accountRemoved, accountUsageCleared } from "../actions";
import { removeHistory } from "../persistence/historyStorage";
import { selectAccount, selectFavoriteIds, selectIsLoaded } from "../selectors";
import {
  accountAdded,
  accountRenamed,
  favoritesChanged,
  loginRenewed,
} from "../slices/accountsSlice";
import { runWithCredentialLock } from "./fetchThunks";
import { flushChanges } from "./flushChanges";
import { checkDifferentUser } from "./loginConflictThunks";
import { saveState } from "./stateThunks";
import { syncAccount } from "./syncThunks";

// `login` is a captureCredential result. It holds a secret, so these are plain thunks:
// createAsyncThunk would copy it into its actions.

const createCredential = (accountId, login, capturedAt) => ({
  accountId,
  sessionData: login.sessionData,
  identity: login.identity ?? null,
  capturedAt,
});

const assertValidName = (account, accounts) => {
  const nameError = getNameError(account, accounts);
  if (nameError) {
    throw new Error(
      `Invalid name ${JSON.stringify(account.name)}: ${nameError}`,
    );
  }
};

const assertCanAddAccount = ({ provider, name }, state) => {
  if (!selectIsLoaded(state)) {
    throw new Error(
      `Cannot add an account while loadStatus is ${state.session.loadStatus}`,
    );
  }
  if (isProviderFull(state.accounts, provider)) {
    throw new Error(`Account limit reached for provider ${provider}`);
  }
  assertValidName({ provider, name }, state.accounts);
};

/** Saves a new account and syncs it. Resolves to its id; on a rejection nothing is saved. */
export const addAccount =
  ({ provider, name, login }) =>
  async (dispatch, getState, { credentialStore, clock, runtime }) => {
    assertCanAddAccount({ provider, name }, getState());
    const id = createUuid();
    const now = clock.getTime();
    const loginExpiresAt = getLoginExpiry(provider, login.loginExpiresAt, now);
    const account = createAccount(
      { id, provider, name: normalizeAccountName(name), loginExpiresAt },
      now,
    );

    dispatch(accountAdded(account));
    await dispatch(
      runWithCredentialLock(id, async () => {
        try {
          // The keychain cannot list its keys, so the id must be stored before the credential.
          await runtime.enqueueStorageTask(() => dispatch(saveState()));
          await credentialStore.setCredential(createCredential(id, login, now));
        } catch (error) {
          dispatch(accountRemoved(id));
          await dispatch(flushChanges());
          throw error;
        }
      }),
    );
    await dispatch(syncAccount(id));
    return id;
  };

/** Rejects unless the deletion is stored, so that a restart cannot mix two users' usage. */
const clearUsage =
  (accountId) =>
  (dispatch, _getState, { keyValueStore, runtime }) =>
    runtime.enqueueStorageTask(async () => {
      await removeHistory(keyValueStore, accountId);
      runtime.recordedSampleTimes.delete(accountId);
      dispatch(accountUsageCleared(accountId));
      await dispatch(saveState());
    });

const replaceCredential =
  (accountId, login) =>
  async (dispatch, getState, { credentialStore, clock }) => {
    const account = selectAccount(getState(), accountId);
    if (!account) {
      throw new Error(`Unknown accountId ${accountId}`);
    }
    if (await dispatch(checkDifferentUser(accountId, login.identity))) {
      await dispatch(clearUsage(accountId));
    }
    const now = clock.getTime();
    await credentialStore.setCredential(
      createCredential(accountId, login, now),
    );
    const loginExpiresAt = getLoginExpiry(
      account.provider,
      login.loginExpiresAt,
      now,
    );
    dispatch(loginRenewed({ accountId, loginExpiresAt }));
  };

/**
 * Replaces an account's login, syncs it and resolves to its id.
 * A different user starts without the previous user's usage.
 */
export const renewLogin =
  ({ accountId, login }) =>
  async (dispatch) => {
    try {
      await dispatch(
        runWithCredentialLock(accountId, () =>
          dispatch(replaceCredential(accountId, login)),
        ),
      );
    } finally {
      await dispatch(flushChanges());
    }
    await dispatch(syncAccount(accountId));
    return accountId;
  };

export const renameAccount =
  ({ accountId, name }) =>
  async (dispatch, getState) => {
    assertValidName(
      { ...selectAccount(getState(), accountId), name },
      getState().accounts,
    );
    dispatch(accountRenamed({ accountId, name: normalizeAccountName(name) }));
    await dispatch(flushChanges());
  };

export const reorderFavorites = (favoriteIds) => async (dispatch) => {
  dispatch(favoritesChanged(favoriteIds));
  await dispatch(flushChanges());
};

export const toggleFavorite = (accountId) => (dispatch, getState) => {
  const favoriteIds = selectFavoriteIds(getState());
  return dispatch(
    reorderFavorites(
      favoriteIds.includes(accountId)
        ? favoriteIds.filter((id) => id !== accountId)
        : [...favoriteIds, accountId],
    ),
  );
};

/** Rejects and keeps the account if its credential cannot be deleted. */
export const removeAccount =
  (accountId) =>
  async (dispatch, _getState, { credentialStore }) => {
    await dispatch(
      runWithCredentialLock(accountId, async () => {
        await credentialStore.removeCredential(accountId);
        dispatch(accountRemoved(accountId));
      }),
    );
    await dispatch(flushChanges());
  };
