import { hasFreshUsage, isSyncDue } from "@domain/syncPolicy";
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
 * Resolves after the widget snapshot is published, to whether the flush succeeded with
 * fresh values for at least one account. Siri and the watch report that result.
 */
export const syncAccounts =
  ({ isUserRequested, accountIds }) =>
  (dispatch, getState, { clock, networkMonitor, syncRequestEmitter }) =>
    syncRequestEmitter.runWithBackgroundTime(async () => {
      const startedAt = clock.getTime();
      const isLoaded = await dispatch(loadState());
      const isOnline = await networkMonitor.checkOnline();
      dispatch(connectivityChanged(isOnline));
      if (isLoaded && isOnline) {
        await dispatch(fetchDueAccounts({ isUserRequested, accountIds }));
      }
      await dispatch(retryCredentialWrites());
      const isFlushed = await dispatch(flushChanges());
      return (
        isFlushed &&
        getState().accounts.some((account) => hasFreshUsage(account, startedAt))
      );
    });

/** Syncs one account at the user's request. */
export const syncAccount = (accountId) =>
  syncAccounts({ isUserRequested: true, accountIds: [accountId] });
