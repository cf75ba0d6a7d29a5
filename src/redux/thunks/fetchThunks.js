import { SYNC_TIMEOUT_MS } from "@domain/syncPolicy";
import { getSyncChanges } from "@domain/syncResult";
import { syncResultReceived } from "../actions";
import { selectAccount } from "../selectors";
import { activeFetchesChanged } from "../slices/sessionSlice";

const MISSING_CREDENTIAL_RESULT = {
  failure: "auth",
  errorCode: "credential_missing",
};

/** The provider may refuse the old cookie, so a failed write stays in memory for the next fetch. */
const saveRotatedCredential = async (
  credential,
  { credentialStore, runtime },
) => {
  runtime.unsavedCredentials.set(credential.accountId, credential);
  const [write] = await Promise.allSettled([
    credentialStore.setCredential(credential),
  ]);
  if (write.status === "fulfilled") {
    runtime.unsavedCredentials.delete(credential.accountId);
  }
};

/** Resolves to the fetchUsage result without sessionData, or to null if the keychain is locked. */
const requestUsage = async (account, activeFetch, services) => {
  const { credentialStore, usageSources, runtime } = services;
  const unsavedCredential = runtime.unsavedCredentials.get(account.id);
  let credential;
  try {
    credential =
      unsavedCredential ?? (await credentialStore.getCredential(account.id));
  } catch {
    return null;
  }
  if (credential === null) {
    return MISSING_CREDENTIAL_RESULT;
  }

  const { sessionData, ...result } = await usageSources[
    account.provider
  ].fetchUsage(account, credential, { signal: activeFetch.controller.signal });
  if ((sessionData || unsavedCredential) && !activeFetch.isDiscarded) {
    await saveRotatedCredential(
      { ...credential, sessionData: sessionData ?? credential.sessionData },
      services,
    );
  }
  return result;
};

const runFetch =
  (accountId, activeFetch) => async (dispatch, getState, services) => {
    const timeoutId = setTimeout(
      () => activeFetch.controller.abort(),
      SYNC_TIMEOUT_MS,
    );
    const result = await requestUsage(
      selectAccount(getState(), accountId),
      activeFetch,
      services,
    ).finally(() => clearTimeout(timeoutId));
    if (result && !activeFetch.isDiscarded) {
      const state = getState();
      const account = selectAccount(state, accountId);
      dispatch(
        syncResultReceived(
          getSyncChanges(state, account, result, services.clock.getTime()),
        ),
      );
    }
  };

/** Fetches one account's usage into the store, or joins its fetch in flight. */
export const fetchAccountUsage =
  (accountId) =>
  async (
    dispatch,
    _getState,
    { runtime: { activeFetches, lockedAccountIds } },
  ) => {
    if (lockedAccountIds.has(accountId)) {
      return;
    }
    if (!activeFetches.has(accountId)) {
      const activeFetch = {
        controller: new AbortController(),
        isDiscarded: false,
      };
      activeFetch.promise = dispatch(runFetch(accountId, activeFetch)).finally(
        () => {
          if (!activeFetch.isDiscarded) {
            activeFetches.delete(accountId);
            dispatch(activeFetchesChanged([...activeFetches.keys()]));
          }
        },
      );
      activeFetches.set(accountId, activeFetch);
      dispatch(activeFetchesChanged([...activeFetches.keys()]));
    }
    await activeFetches.get(accountId).promise;
  };

/**
 * Runs changeCredential while no fetch can read or write the account's credential.
 * A fetch in flight is discarded, with its sessionData.
 */
export const runWithCredentialLock =
  (accountId, changeCredential) =>
  async (dispatch, _getState, { runtime }) => {
    const activeFetch = runtime.activeFetches.get(accountId);
    if (activeFetch) {
      activeFetch.isDiscarded = true;
      activeFetch.controller.abort();
      runtime.activeFetches.delete(accountId);
      dispatch(activeFetchesChanged([...runtime.activeFetches.keys()]));
    }
    runtime.lockedAccountIds.add(accountId);
    try {
      await changeCredential();
      runtime.unsavedCredentials.delete(accountId);
    } finally {
      runtime.lockedAccountIds.delete(accountId);
    }
  };
