const FAILURES_BY_ERROR_CODE = { signed_out: "auth", no_limits: "unavailable" };

/** Has no cause, request or response, so it cannot expose a credential. */
export class ProviderError extends Error {
  constructor(errorCode, retryAfterMs) {
    super(`Provider request failed: errorCode ${errorCode}`);
    this.errorCode = errorCode;
    this.retryAfterMs = retryAfterMs;
  }
}

/**
 * Converts an error to a UsageSource failure. An error without errorCode comes
 * from JSON parsing or schema validation, so the response was unexpected.
 */
export const buildFailure = ({
  errorCode = "unexpected_response",
  retryAfterMs,
}) => ({
  failure: FAILURES_BY_ERROR_CODE[errorCode] ?? "network",
  errorCode,
  ...(retryAfterMs && { retryAfterMs }),
});
