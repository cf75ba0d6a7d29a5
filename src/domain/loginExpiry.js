import { DAY_MS, parseIsoTime } from "./time";

const ESTIMATED_LOGIN_LIFETIME_MS = 30 * DAY_MS;

/** Time before loginExpiresAt, by notification kind. */
export const LOGIN_WARNING_OFFSETS_MS = {
  login_warn5: 5 * DAY_MS,
  login_warn1: DAY_MS,
};

/** Returns null for providers other than Claude: their login lifetime is unknown. */
export const getLoginExpiry = (provider, reportedIsoTime, capturedAt) =>
  provider === "claude"
    ? (parseIsoTime(reportedIsoTime) ??
      capturedAt + ESTIMATED_LOGIN_LIFETIME_MS)
    : null;

export const isLoginExpiring = ({ loginExpiresAt, status }, now) =>
  status !== "expired" &&
  loginExpiresAt !== null &&
  loginExpiresAt - now <= LOGIN_WARNING_OFFSETS_MS.login_warn5;
