import { PROVIDERS } from "./providers";

const LINK_PATTERN = /^leeway:\/\/([a-z]+)(?:\/([\w-]+))?\/?(?:[?#].*)?$/;

export const createAccountLink = (accountId) => `leeway://account/${accountId}`;

/**
 * Returns the destination of `url`, given `accounts` in display order.
 * Anything unknown, such as the id of a removed account, leads to the Overview.
 */
export const resolveDeepLink = (url, accounts) => {
  const [, host, parameter] = LINK_PATTERN.exec(url.trim().toLowerCase()) ?? [];

  if (host === "account" && accounts.some(({ id }) => id === parameter)) {
    return { destination: "account", params: { accountId: parameter } };
  }
  if (host === "provider" && PROVIDERS.includes(parameter)) {
    const account = accounts.find(({ provider }) => provider === parameter);
    return account
      ? { destination: "account", params: { accountId: account.id } }
      : { destination: "add_account", params: { provider: parameter } };
  }
  return { destination: host === "resets" ? "resets" : "overview" };
};
