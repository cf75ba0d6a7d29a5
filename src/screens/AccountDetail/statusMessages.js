import { isLoginExpiring } from "@domain/loginExpiry";
import { PROVIDER_NAMES } from "@domain/providers";
import {
  formatAge,
  formatApproximateDuration,
  formatUpcomingTime,
} from "@domain/timeText";
import { STATUS_LABELS } from "@domain/usageText";

const explainError = ({ provider, lastError, retryAt }, clock) => {
  const providerName = PROVIDER_NAMES[provider];
  switch (lastError) {
    case "timeout":
      return `${providerName} took too long to answer. Leeway will try again.`;
    case "rate_limited":
      return `${providerName} asked for fewer requests. Leeway can try again ${retryAt > clock.now ? formatUpcomingTime(retryAt, clock) : "in a few minutes"}.`;
    case "challenge":
      return `${providerName} asked for a browser check. This often passes by itself; if not, sign in again.`;
    case "region_unavailable":
      return `${providerName} isn't available in this country. If you use a VPN, try without it.`;
    case "organization_denied":
      return `${providerName} refused access to this organization. Sign in again to choose one.`;
    case "server_error":
      return `${providerName} is having trouble. Leeway will try again.`;
    case "unexpected_response":
      return `${providerName} answered in a way Leeway doesn't understand. The service may have changed, so check for an app update.`;
    default:
      return `Leeway couldn't reach ${providerName}. Check your connection.`;
  }
};

const getStatusMessage = (account, status, clock) => {
  const providerName = PROVIDER_NAMES[account.provider];
  const title = STATUS_LABELS[status];
  switch (status) {
    case "expired":
      return {
        title,
        tone: "critical",
        needsLogin: true,
        body:
          account.lastError === "credential_missing"
            ? "This phone no longer has the login. Logins aren't restored from backups."
            : `${providerName} signed you out, so these values no longer update.`,
      };
    case "unavailable":
      return {
        title,
        tone: "neutral",
        body: `${providerName} reports no 5-hour or weekly limit for this plan.`,
      };
    case "error":
      return { title, tone: "warning", body: explainError(account, clock) };
    case "stale":
      return {
        title,
        tone: "warning",
        body: `These values are from ${formatAge(clock.now - account.lastSyncAt)}. Pull down to sync.`,
      };
    default:
      return null;
  }
};

const getExpiryMessage = ({ loginExpiresAt }, now) => ({
  title:
    loginExpiresAt > now
      ? `Login expires in about ${formatApproximateDuration(loginExpiresAt - now)}`
      : "Login may expire at any time",
  tone: "warning",
  needsLogin: true,
  body: "Claude asks for a new sign-in about once a month.",
});

/** Returns the explanations that Account detail shows above the limits. */
export const listStatusMessages = (account, status, clock) =>
  [
    getStatusMessage(account, status, clock),
    // `unavailable` outranks `error`, but a failed sync still needs its explanation.
    status === "unavailable" &&
      account.lastError &&
      getStatusMessage(account, "error", clock),
    isLoginExpiring(account, clock.now) && getExpiryMessage(account, clock.now),
  ].filter(Boolean);
