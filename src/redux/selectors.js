import { createSelector } from "@reduxjs/toolkit";
import { sortAccounts } from "@domain/accounts";
import { getAccountUsage, getAccountUsages } from "@domain/accountUsage";

/** { now, uses24HourClock } */
export const selectClock = (state) => state.session.clock;

export const selectNow = (state) => state.session.clock.now;

export const selectIsLoaded = (state) => state.session.loadStatus === "loaded";

export const selectIsOnline = (state) => state.session.isOnline;

export const selectIsSyncing = (state, accountId) =>
  state.session.syncingAccountIds.includes(accountId);

export const selectSettings = (state) => state.settings;

export const selectIsPermissionDenied = (state) =>
  state.session.notificationPermission === "denied";

/** In display order. */
export const selectAccounts = createSelector(
  [(state) => state.accounts],
  sortAccounts,
);

export const selectAccount = (state, accountId) =>
  state.accounts.find(({ id }) => id === accountId);

export const selectFavoriteIds = createSelector([selectAccounts], (accounts) =>
  accounts.filter(({ favorite }) => favorite).map(({ id }) => id),
);

// The selectors below return a new object on each call; read them with useDeepSelector.

export const selectAccountUsages = (state) =>
  getAccountUsages(state, selectNow(state));

export const selectAccountUsage = (state, accountId) =>
  getAccountUsage(
    selectAccount(state, accountId),
    state.snapshots,
    selectNow(state),
  );
