import { MAX_RETRY_AFTER_MS } from "@domain/syncPolicy";
import { SECOND_MS } from "@domain/time";
import { ProviderError } from "./failures";

/** Retry-After is a number of seconds or an HTTP date. */
const getRetryAfterMs = ({ headers, receivedAt }) => {
  const retryAfter = headers["retry-after"];
  const seconds = Number(retryAfter);
  const delayMs = Number.isNaN(seconds)
    ? Date.parse(retryAfter) - receivedAt
    : seconds * SECOND_MS;
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : undefined;
};

/** Throws for throttling, a Cloudflare challenge or a server fault. */
export const assertServiceAvailable = (response) => {
  if (response.status === 429) {
    throw new ProviderError("rate_limited", getRetryAfterMs(response));
  }
  if (
    response.headers["cf-mitigated"] === "challenge" ||
    response.body.includes("<title>Just a moment")
  ) {
    throw new ProviderError("challenge");
  }
  if (response.status >= 500) {
    throw new ProviderError("server_error");
  }
};

/** Throws unless the JSON API itself answered: only then is its status evidence about the login. */
export const assertApiResponse = (response) => {
  assertServiceAvailable(response);
  if (response.body.trimStart().startsWith("<")) {
    throw new ProviderError("challenge");
  }
  // iOS can drop the Cookie header when it follows a redirect.
  if (response.isRedirected) {
    throw new ProviderError("unexpected_response");
  }
};

export const assertSuccessStatus = ({ status }) => {
  if (status < 200 || status >= 300) {
    throw new ProviderError("unexpected_response");
  }
};
