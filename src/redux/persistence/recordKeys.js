export const STATE_KEY = "leeway.state";

/** Followed by an account id. */
export const HISTORY_KEY_PREFIX = "leeway.history.";
