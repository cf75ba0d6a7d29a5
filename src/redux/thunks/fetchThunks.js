import { SYNC_TIMEOUT_MS } from "@domain/syncPolicy";
import { getSyncChanges } from "@domain/syncResult";
import { syncResultReceived } from "../actions";
import { selectAccount } from "../selectors";
import { activeFetchesChanged } from "../slices/sessionSlice";

// Keychain writes and fetch results share one queue, so a result is applied either before
// a credential change or not at all. A credential task may wait for a storage task; the
// reverse would deadlock.

const MISSING_CREDENTIAL_RESULT = {
  failure: "auth",
  errorCode: "credential_missing",
};

/** The provider may refuse the old cookie, so a credential stays in memory until it is written. */
const writeUnsavedCredentials = ({ credentialStore, runtime }) =>
  Promise.allSettled(
    [...runtime.unsavedCredentials.values()].map(async (credential) => {
      await credentialStore.setCredential(credential);
      runtime.unsavedCredentials.delete(credential.accountId);
    }),
  );

export const retryCredentialWrites = () => (_dispatch, _getState, services) =>
  services.runtime.enqueueCredentialTask(() =>
    writeUnsavedCredentials(services),
  );

/** Resolves to { result, rotatedCredential }, or to null if the keychain is locked. */
const requestUsage = async (account, signal, services) => {
  const { credentialStore, usageSources, runtime } = services;
  let credential;
  try {
    credential =
      runtime.unsavedCredentials.get(account.id) ??
      (await credentialStore.getCredential(account.id));
  } catch {
    return null;
  }
  if (credential === null) {
    return { result: MISSING_CREDENTIAL_RESULT };
  }

  const { sessionData, ...result } = await usageSources[
    account.provider
  ].fetchUsage(account, credential, { signal });
  return {
    result,
    rotatedCredential: sessionData && { ...credential, sessionData },
  };
};

const applyResponse =
  (accountId, { result, rotatedCredential }) =>
  async (dispatch, getState, services) => {
    if (rotatedCredential) {
      services.runtime.unsavedCredentials.set(accountId, rotatedCredential);
      await writeUnsavedCredentials(services);
    }
    const state = getState();
    const account = selectAccount(state, accountId);
    // A failed addAccount removes its account without a credential change.
    if (account) {
      dispatch(
        syncResultReceived(
          getSyncChanges(state, account, result, services.clock.getTime()),
        ),
      );
    }
  };

const unregisterFetch =
  (accountId) =>
  (dispatch, _getState, { runtime: { activeFetches } }) => {
    activeFetches.delete(accountId);
    dispatch(activeFetchesChanged([...activeFetches.keys()]));
  };

const runFetch =
  (accountId, activeFetch) => async (dispatch, getState, services) => {
    const { controller } = activeFetch;
    const timeoutId = setTimeout(() => controller.abort(), SYNC_TIMEOUT_MS);
    try {
      const account = selectAccount(getState(), accountId);
      const response = await requestUsage(account, controller.signal, services);
      await services.runtime.enqueueCredentialTask(async () => {
        if (response && !activeFetch.isDiscarded) {
          await dispatch(applyResponse(accountId, response));
        }
      });
    } finally {
      clearTimeout(timeoutId);
      if (!activeFetch.isDiscarded) {
        dispatch(unregisterFetch(accountId));
      }
    }
  };

/** Fetches one account's usage into the store, or joins its fetch in flight. */
export const fetchAccountUsage =
  (accountId) =>
  (dispatch, _getState, { runtime: { activeFetches } }) => {
    if (!activeFetches.has(accountId)) {
      const activeFetch = {
        controller: new AbortController(),
        isDiscarded: false,
      };
      activeFetch.promise = dispatch(runFetch(accountId, activeFetch));
      activeFetches.set(accountId, activeFetch);
      dispatch(activeFetchesChanged([...activeFetches.keys()]));
    }
    return activeFetches.get(accountId).promise;
  };

/**
 * Runs changeCredential while nothing else can write to the keychain. If it succeeds, the
 * account's fetch in flight is discarded, with its sessionData. If it rejects, the old
 * login stays in use, so that fetch completes.
 */
export const runWithCredentialLock =
  (accountId, changeCredential) =>
  (dispatch, _getState, { runtime }) =>
    runtime.enqueueCredentialTask(async () => {
      await changeCredential();
      runtime.unsavedCredentials.delete(accountId);
      const activeFetch = runtime.activeFetches.get(accountId);
      if (activeFetch) {
        activeFetch.isDiscarded = true;
        activeFetch.controller.abort();
        dispatch(unregisterFetch(accountId));
      }
    });
