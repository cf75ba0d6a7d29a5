import { isSyncDue } from "@domain/syncPolicy";
import { selectIsSyncing } from "../selectors";
import { connectivityChanged } from "../slices/sessionSlice";
import { fetchAccountUsage, retryCredentialWrites } from "./fetchThunks";
import { flushChanges } from "./flushChanges";
import { loadState } from "./stateThunks";

const fetchDueAccounts =
  ({ isUserRequested, accountIds }) =>
  (dispatch, getState, { clock }) => {
    const state = getState();
    const now = clock.getTime();
    const accounts = state.accounts
      .filter(({ id }) => !accountIds || accountIds.includes(id))
      .filter(
        (account) =>
          selectIsSyncing(state, account.id) ||
          isSyncDue(account, { isUserRequested }, now),
      );
    return Promise.all(
      accounts.map(({ id }) => dispatch(fetchAccountUsage(id))),
    );
  };

/**
 * Fetches the due accounts (of `accountIds`, or all) in parallel, then flushes.
 * Resolves after the widget snapshot is published, to whether the flush succeeded.
 */
export const syncAccounts =
  ({ isUserRequested, accountIds }) =>
  (dispatch, _getState, { networkMonitor, syncRequestEmitter }) =>
    syncRequestEmitter.runWithBackgroundTime(async () => {
      const isLoaded = await dispatch(loadState());
      const isOnline = await networkMonitor.checkOnline();
      dispatch(connectivityChanged(isOnline));
      if (isLoaded && isOnline) {
        await dispatch(fetchDueAccounts({ isUserRequested, accountIds }));
      }
      await dispatch(retryCredentialWrites());
      return dispatch(flushChanges());
    });

/** Syncs one account at the user's request. */
export const syncAccount = (accountId) =>
  syncAccounts({ isUserRequested: true, accountIds: [accountId] });
