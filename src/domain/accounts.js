import { PROVIDERS } from "./providers";

export const MAX_ACCOUNTS_PER_PROVIDER = 3;

/** The Account fields that record failed syncs, with their values when there is none. */
export const NO_SYNC_FAILURE = {
  status: "ok",
  lastError: null,
  failureCount: 0,
  retryAt: null,
};

/** The Account fields that describe one user's usage, with their values before the first sync. */
export const NO_USAGE = {
  lastSyncAt: null,
  planName: null,
  extraLimits: [],
  credits: null,
};

export const createAccount = ({ id, provider, name, loginExpiresAt }, now) => ({
  id,
  provider,
  name,
  favorite: false,
  favoriteOrder: null,
  createdAt: now,
  loginExpiresAt,
  lastAttemptAt: null,
  ...NO_SYNC_FAILURE,
  ...NO_USAGE,
});

export const getProviderAccounts = (accounts, provider) =>
  accounts.filter((account) => account.provider === provider);

export const isProviderFull = (accounts, provider) =>
  getProviderAccounts(accounts, provider).length >= MAX_ACCOUNTS_PER_PROVIDER;

/** Returns accounts in display order: favorites by favoriteOrder, then by provider, oldest first. */
export const sortAccounts = (accounts) => {
  const favorites = accounts
    .filter((account) => account.favorite)
    .sort((first, second) => first.favoriteOrder - second.favoriteOrder);
  const others = accounts.filter((account) => !account.favorite);
  return [
    ...favorites,
    ...PROVIDERS.flatMap((provider) => getProviderAccounts(others, provider)),
  ];
};
