import { parseUrl } from "@utils/url";
import {
  formatCookieHeader,
  isCookieLive,
  mergeCookies,
  parseResponseCookies,
} from "./cookies";

/** Sends one account's requests, and writes received cookies to session.cookies. */
export const createSessionClient = (
  { origin, isLoginCookie = () => false, formatCookies = formatCookieHeader },
  { httpClient, clock, baseUrl = origin, session, signal },
) => {
  // Providers accept a login cookie past its expiry, so it is sent until refused.
  const selectCookies = (path) =>
    session.cookies.filter(
      (cookie) =>
        isLoginCookie(cookie) ||
        (isCookieLive(cookie, clock.getTime()) && path.startsWith(cookie.path)),
    );

  /**
   * Stores the response's cookies, except for its loginCookies: the provider's
   * protocol decides whether to pass those to replaceLoginCookies.
   */
  const sendRequest = async (path, { method = "GET", headers, body } = {}) => {
    const url = parseUrl(baseUrl + path);
    const response = await httpClient.sendRequest({
      method,
      url: url.href,
      headers: {
        Accept: "application/json",
        Cookie: formatCookies(selectCookies(path)),
        Referer: `${origin}/`,
        "User-Agent": session.userAgent,
        ...headers,
      },
      body,
      signal,
    });

    const receivedAt = clock.getTime();
    const finalUrl = parseUrl(response.finalUrl);
    const isCrossOrigin = finalUrl?.origin !== url.origin;
    const cookies = isCrossOrigin
      ? []
      : parseResponseCookies(response.headers, origin, receivedAt);
    session.cookies = mergeCookies(
      session.cookies,
      cookies.filter((cookie) => !isLoginCookie(cookie)),
      receivedAt,
    );

    return {
      ...response,
      receivedAt,
      isCrossOrigin,
      isRedirected: isCrossOrigin || finalUrl.pathname !== url.pathname,
      loginCookies: cookies.filter(
        (cookie) => isLoginCookie(cookie) && isCookieLive(cookie, receivedAt),
      ),
    };
  };

  /** Drops every earlier login cookie: a stale copy or chunk breaks the login. */
  const replaceLoginCookies = ({ loginCookies, receivedAt }) => {
    if (loginCookies.length > 0) {
      session.cookies = mergeCookies(
        session.cookies.filter((cookie) => !isLoginCookie(cookie)),
        loginCookies,
        receivedAt,
      );
    }
  };

  return { sendRequest, replaceLoginCookies };
};
