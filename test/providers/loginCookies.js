const LOGIN_COOKIES = {
  claude: { name: "sessionKey", domain: ".claude.ai" },
  chatgpt: { name: "__Secure-next-auth.session-token", domain: ".chatgpt.com" },
  gemini: { name: "__Secure-1PSID", domain: ".google.com" },
};

/** The page that the login view shows after a completed login. */
export const SIGNED_IN_URLS = {
  claude: "https://claude.ai/new",
  chatgpt: "https://chatgpt.com/",
  gemini: "https://gemini.google.com/usage",
};

/** Part of every cookie value and token that these builders create. */
export const SECRET_MARKER = "test-secret";

const buildCookieValue = (userId, version) =>
  `${SECRET_MARKER}~${userId}~${version}`;

/** Returns the login view's cookies after userId has signed in. */
export const buildLoginCookies = (provider, userId = "user-1") => {
  const value = buildCookieValue(userId, 0);
  const loginCookie = { ...LOGIN_COOKIES[provider], value };
  return provider === "gemini"
    ? [loginCookie, { name: "OSID", domain: "gemini.google.com", value }]
    : [loginCookie];
};

/** Returns a Set-Cookie value that rotates the login cookie to version. */
export const buildRotationCookie = (provider, userId, version) => {
  const { name, domain } = LOGIN_COOKIES[provider];
  return `${name}=${buildCookieValue(userId, version)}; Domain=${domain}; Path=/; Secure; HttpOnly`;
};

/** Reads a request's login cookie; both values are null if no builder made it. */
export const parseLoginCookie = (provider, cookiesByName) => {
  const value = cookiesByName[LOGIN_COOKIES[provider].name] ?? "";
  const [marker, userId, version] = value.split("~");
  return marker === SECRET_MARKER
    ? { userId, cookieVersion: Number(version) }
    : { userId: null, cookieVersion: null };
};
