import { createSlice } from "@reduxjs/toolkit";
import { NO_SYNC_FAILURE, NO_USAGE } from "@domain/accounts";
import {
  accountRemoved,
  accountUsageCleared,
  stateLoaded,
  syncResultReceived,
} from "../actions";

const updateAccount = (accounts, accountId, changes) => {
  Object.assign(
    accounts.find(({ id }) => id === accountId),
    changes,
  );
};

export const accountsSlice = createSlice({
  name: "accounts",
  initialState: [],
  reducers: {
    accountAdded: (accounts, { payload: account }) => {
      accounts.push(account);
    },
    accountRenamed: (accounts, { payload: { accountId, name } }) => {
      updateAccount(accounts, accountId, { name });
    },
    loginRenewed: (accounts, { payload: { accountId, loginExpiresAt } }) => {
      updateAccount(accounts, accountId, {
        ...NO_SYNC_FAILURE,
        lastAttemptAt: null,
        loginExpiresAt,
      });
    },
    favoritesChanged: (accounts, { payload: favoriteIds }) => {
      for (const account of accounts) {
        account.favorite = favoriteIds.includes(account.id);
        account.favoriteOrder = account.favorite
          ? favoriteIds.indexOf(account.id)
          : null;
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(stateLoaded, (_accounts, { payload }) => payload.accounts)
      .addCase(syncResultReceived, (accounts, { payload }) => {
        updateAccount(accounts, payload.accountId, payload.accountChanges);
      })
      .addCase(accountUsageCleared, (accounts, { payload: accountId }) => {
        updateAccount(accounts, accountId, NO_USAGE);
      })
      .addCase(accountRemoved, (accounts, { payload: accountId }) =>
        accounts.filter(({ id }) => id !== accountId),
      ),
});

export const { accountAdded, accountRenamed, loginRenewed, favoritesChanged } =
  accountsSlice.actions;
