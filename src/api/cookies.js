import { parseSetCookie } from "set-cookie-parser";
import { SECOND_MS, parseIsoTime } from "@domain/time";
import { getUrlHost } from "@utils/url";

// A stored cookie is { name, value, domain, path, expiresAt }. domain is null
// when the login view did not report it, and expiresAt for a session cookie.

const INVALID_CHARACTER_PATTERN = /[^ -~]|;/;

const normalizeDomain = (domain) =>
  domain?.replace(/^\./, "").toLowerCase() || null;

const canSendToHost = ({ name, value, domain }, host) =>
  name !== "" &&
  !INVALID_CHARACTER_PATTERN.test(name + value) &&
  (domain === null || `.${host}`.endsWith(`.${domain}`));

const getCookieKey = ({ name, domain, path }) => `${name};${domain};${path}`;

/** A server deletes a cookie with an empty value or an expiry in the past. */
export const isCookieLive = ({ value, expiresAt }, now) =>
  value !== "" && (expiresAt === null || expiresAt > now);

/** Converts the login view's cookies that belong to origin to stored cookies. */
export const importCookies = (webViewCookies, origin) => {
  const host = getUrlHost(origin);
  return webViewCookies
    .map(({ name, value, domain, path, expires }) => ({
      name,
      value,
      domain: normalizeDomain(domain),
      path: path || "/",
      expiresAt: parseIsoTime(expires),
    }))
    .filter((cookie) => cookie.value && canSendToHost(cookie, host));
};

/** Returns the cookies, deletions included, that headers set for origin. */
export const parseResponseCookies = (headers, origin, now) => {
  const host = getUrlHost(origin);
  // React Native joins Set-Cookie headers with commas, hence split.
  const options = { split: true, decodeValues: false, silent: true };
  return parseSetCookie(headers["set-cookie"], options)
    .map(({ name, value, domain, path, expires, maxAge }) => ({
      name,
      value,
      domain: normalizeDomain(domain) ?? host,
      path: path?.startsWith("/") ? path : "/",
      expiresAt:
        maxAge === undefined
          ? (expires?.getTime() ?? null)
          : now + maxAge * SECOND_MS,
    }))
    .filter((cookie) => canSendToHost(cookie, host));
};

export const mergeCookies = (storedCookies, receivedCookies, now) => {
  const replacedKeys = new Set(
    receivedCookies.flatMap((cookie) => [
      getCookieKey(cookie),
      getCookieKey({ ...cookie, domain: null }),
    ]),
  );
  const liveCookiesByKey = new Map(
    receivedCookies
      .filter((cookie) => isCookieLive(cookie, now))
      .map((cookie) => [getCookieKey(cookie), cookie]),
  );
  return [
    ...storedCookies.filter(
      (cookie) => !replacedKeys.has(getCookieKey(cookie)),
    ),
    ...liveCookiesByKey.values(),
  ];
};

export const formatCookieHeader = (cookies) =>
  cookies.map(({ name, value }) => `${name}=${value}`).join("; ");
