import { formatCookieHeader } from "@api/cookies";

const LOGIN_COOKIE_PATTERN =
  /^__Secure-(next-auth|platform)\.session-token(\.\d+)?$/;
const CHUNKED_COOKIE_NAME = "__Secure-next-auth.session-token";

export const isLoginCookie = ({ name }) => LOGIN_COOKIE_PATTERN.test(name);

const isChunk = (cookie) =>
  isLoginCookie(cookie) && cookie.name.startsWith(`${CHUNKED_COOKIE_NAME}.`);

const getChunkIndex = ({ name }) => Number(name.split(".").pop());

/** Sends a chunked login cookie as one value under its base name. */
export const formatCookies = (cookies) => {
  const chunks = cookies
    .filter(isChunk)
    .sort((first, second) => getChunkIndex(first) - getChunkIndex(second));
  if (chunks.length === 0) {
    return formatCookieHeader(cookies);
  }
  return formatCookieHeader([
    ...cookies.filter(({ name }) => !name.startsWith(CHUNKED_COOKIE_NAME)),
    {
      name: CHUNKED_COOKIE_NAME,
      value: chunks.map(({ value }) => value).join(""),
    },
  ]);
};
