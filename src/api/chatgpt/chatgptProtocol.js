import { CHATGPT } from "@api/endpoints";
import { assertApiResponse } from "@api/responseChecks";
import { MINUTE_MS } from "@domain/time";
import { parseUrl } from "@utils/url";
import { formatCookies, isLoginCookie } from "./chatgptCookies";
import { parseHomePageToken, parseTokenResponse } from "./chatgptToken";
import { parseChatgptUsage } from "./chatgptUsage";

const TOKEN_EXPIRY_MARGIN_MS = MINUTE_MS;
const LOGIN_PATH_PATTERN = /^\/(api\/)?auth(\/|$)/;

// The login pages set an anonymous cookie that has the login cookie's name.
const detectLogin = (url, cookies) => {
  const pageUrl = parseUrl(url);
  const isReady =
    pageUrl?.origin === CHATGPT.origin &&
    !LOGIN_PATH_PATTERN.test(pageUrl.pathname) &&
    cookies.some(isLoginCookie);
  return { state: isReady ? "ready" : "pending" };
};

const isTokenExpired = ({ session: { token }, clock }) =>
  token.expiresAt !== null &&
  token.expiresAt - TOKEN_EXPIRY_MARGIN_MS <= clock.getTime();

/** Login cookies are stored only with a token: without one they are anonymous. */
const storeToken = ({ client, session }, token, response) => {
  if (token) {
    session.token = token;
    client.replaceLoginCookies(response);
  }
};

const loadToken = async (context) => {
  const response = await context.client.sendRequest(CHATGPT.tokenPath, {
    headers: { Origin: CHATGPT.origin },
  });
  storeToken(context, parseTokenResponse(response), response);
};

const loadHomePageToken = async (context) => {
  const response = await context.client.sendRequest(CHATGPT.homePagePath, {
    headers: { Accept: "text/html" },
  });
  storeToken(context, parseHomePageToken(response), response);
};

const renewToken = async (context) => {
  const previousValue = context.session.token.value;
  await loadToken(context);
  // The token endpoint can return a cached token; the home page renews it.
  if (
    context.session.token.value === previousValue ||
    isTokenExpired(context)
  ) {
    await loadHomePageToken(context);
  }
};

const requestUsage = ({ client, session }) =>
  client.sendRequest(CHATGPT.usagePath, {
    headers: {
      Authorization: `Bearer ${session.token.value}`,
      "ChatGPT-Account-Id": session.workspaceId,
    },
  });

const captureLogin = async (context) => {
  await loadToken(context);
  const { userId, workspaceId } = context.session.token;
  // A later token can name another workspace; the account keeps this one.
  context.session.workspaceId = workspaceId;
  return { identity: userId && workspaceId && `${userId}:${workspaceId}` };
};

const fetchUsage = async (context) => {
  if (!isTokenExpired(context)) {
    const response = await requestUsage(context);
    assertApiResponse(response);
    if (response.status !== 401) {
      return parseChatgptUsage(response);
    }
  }
  await renewToken(context);
  return parseChatgptUsage(await requestUsage(context));
};

export const chatgptProtocol = {
  origin: CHATGPT.origin,
  loginUrl: CHATGPT.loginUrl,
  isLoginCookie,
  formatCookies,
  detectLogin,
  captureLogin,
  fetchUsage,
};
