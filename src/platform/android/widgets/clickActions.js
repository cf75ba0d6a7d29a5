import { createAccountLink } from "@domain/deepLinks";

export const SYNC_ACTION = "SYNC";

/** Returns the props that make an element open `account`, or the Overview without one. */
export const createLinkProps = (account) => ({
  clickAction: "OPEN_URI",
  clickActionData: {
    uri: account ? createAccountLink(account.id) : "leeway://overview",
  },
});
