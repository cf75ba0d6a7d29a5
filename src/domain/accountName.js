import { getProviderAccounts } from "./accounts";
import { PROVIDER_NAMES } from "./providers";

export const MAX_NAME_LENGTH = 30;

// Whitespace, zero-width characters and direction marks.
const INVISIBLE_TEXT_PATTERN = /^[\s\u200B-\u200F\u202A-\u202E\u2060-\u206F]*$/;

/** Pasted text can hold line breaks, tabs and zero-width spaces; a name is one visible line. */
export const normalizeAccountName = (name) =>
  name
    .normalize("NFC")
    .replace(/[\s\u200B]+/g, " ")
    .trim();

/** Counts code points, so that an emoji is not two characters. */
export const getNameLength = (name) => [...normalizeAccountName(name)].length;

/**
 * Returns the message for an invalid name, or null.
 * `id` is the account being renamed, and is absent for a new account.
 */
export const getNameError = ({ id, provider, name }, accounts) => {
  if (INVISIBLE_TEXT_PATTERN.test(name)) {
    return "Enter a name for this account.";
  }
  if (getNameLength(name) > MAX_NAME_LENGTH) {
    return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  }
  const lowercaseName = normalizeAccountName(name).toLowerCase();
  const duplicate = getProviderAccounts(accounts, provider).find(
    (account) =>
      account.id !== id && account.name.toLowerCase() === lowercaseName,
  );
  return duplicate
    ? `You already have a ${PROVIDER_NAMES[provider]} account named “${duplicate.name}”.`
    : null;
};
