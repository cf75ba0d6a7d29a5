import { URLSearchParams } from "whatwg-url-minimum";
import { GEMINI } from "@api/endpoints";
import { getUrlHost, parseUrl } from "@utils/url";
import { assertGeminiSuccess } from "./geminiFailures";
import {
  parseEmbeddedUsage,
  parsePageIdentity,
  parsePageTokens,
} from "./geminiPage";
import { parseGeminiUsage } from "./geminiUsage";

const ACCOUNT_PREFIX_PATTERN = /^\/u\/\d+/;

// After these, another request would prolong the throttling or miss the sync deadline.
const NON_RETRYABLE_ERROR_CODES = ["rate_limited", "timeout"];

const detectLogin = (url, cookies) => {
  const hasCookie = (name) => cookies.some((cookie) => cookie.name === name);
  if (!hasCookie("__Secure-1PSID")) {
    return { state: "pending" };
  }
  // Google can finish on its account page, and only Gemini's host issues OSID.
  if (getUrlHost(url) === GEMINI.accountPageHost) {
    return { state: "redirect", url: GEMINI.origin + GEMINI.usagePagePath };
  }
  const isReady = parseUrl(url)?.origin === GEMINI.origin && hasCookie("OSID");
  return { state: isReady ? "ready" : "pending" };
};

const createRequestId = () => 100000 + Math.floor(Math.random() * 900000);

const callUsageRpc = async ({ client, session }) => {
  const { xsrfToken, buildLabel, sessionId } = session.pageTokens;
  const query = new URLSearchParams({
    rpcids: GEMINI.usageRpcId,
    "source-path": GEMINI.usagePagePath,
    ...(buildLabel && { bl: buildLabel }),
    ...(sessionId && { "f.sid": sessionId }),
    hl: "en",
    _reqid: createRequestId(),
    rt: "c",
  });
  const form = new URLSearchParams({
    "f.req": JSON.stringify([[[GEMINI.usageRpcId, "[]", null, "generic"]]]),
    at: xsrfToken,
  });
  const path = `${session.accountPrefix}${GEMINI.rpcPath}?${query}`;
  const response = await client.sendRequest(path, {
    method: "POST",
    headers: {
      "Content-Type": "application/x-www-form-urlencoded;charset=UTF-8",
      "X-Same-Domain": "1",
      Origin: GEMINI.origin,
    },
    body: form.toString(),
  });
  return parseGeminiUsage(response);
};

/** Calls the RPC with new page tokens, and falls back to the page's embedded usage. */
const fetchUsageFromPage = async (context, pagePath) => {
  const { client, session } = context;
  const page = await client.sendRequest(session.accountPrefix + pagePath, {
    headers: { Accept: "text/html" },
  });
  assertGeminiSuccess(page);
  const identity = parsePageIdentity(page.body);
  try {
    session.pageTokens = parsePageTokens(page.body);
    return { identity, usage: await callUsageRpc(context) };
  } catch (error) {
    const usage =
      error.errorCode === "signed_out" ? null : parseEmbeddedUsage(page.body);
    if (!usage) {
      throw error;
    }
    return { identity, usage };
  }
};

const fetchUsageWithNewTokens = async (context) => {
  try {
    return await fetchUsageFromPage(context, GEMINI.usagePagePath);
  } catch (error) {
    if (error.errorCode !== "signed_out") {
      throw error;
    }
    // The usage page sometimes redirects a valid login to sign-in.
    return fetchUsageFromPage(context, GEMINI.appPagePath);
  }
};

const captureLogin = async (context, { url }) => {
  // One cookie set can hold several Google accounts; "/u/N" selects one.
  context.session.accountPrefix =
    parseUrl(url)?.pathname.match(ACCOUNT_PREFIX_PATTERN)?.[0] ?? "";
  const { identity } = await fetchUsageWithNewTokens(context);
  return { identity };
};

const fetchUsage = async (context) => {
  if (context.session.pageTokens) {
    try {
      return await callUsageRpc(context);
    } catch (error) {
      if (NON_RETRYABLE_ERROR_CODES.includes(error.errorCode)) {
        throw error;
      }
    }
  }
  const { usage } = await fetchUsageWithNewTokens(context);
  return usage;
};

export const geminiProtocol = {
  origin: GEMINI.origin,
  loginUrl: GEMINI.loginUrl,
  detectLogin,
  captureLogin,
  fetchUsage,
};
