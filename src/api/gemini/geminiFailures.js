import { GEMINI } from "@api/endpoints";
import { ProviderError } from "@api/failures";
import {
  assertServiceAvailable,
  assertSuccessStatus,
} from "@api/responseChecks";
import { getUrlHost } from "@utils/url";

/** Classifies by finalUrl and status: the sign-in page has page tokens of its own. */
export const assertGeminiSuccess = (response) => {
  const { finalUrl, status } = response;
  assertServiceAvailable(response);
  if (finalUrl.startsWith(GEMINI.trafficCheckUrl)) {
    throw new ProviderError("rate_limited");
  }
  if (getUrlHost(finalUrl) === GEMINI.signInHost) {
    throw new ProviderError("signed_out");
  }
  if (response.isCrossOrigin) {
    throw new ProviderError("challenge");
  }
  if (status === 401 || status === 403) {
    throw new ProviderError("signed_out");
  }
  assertSuccessStatus(response);
};
