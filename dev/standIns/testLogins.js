import { SECOND_MS } from "@domain/time";

const LOGIN_KIND_COOKIE = "test_login_kind";
const LOGIN_ID_COOKIE = "test_login_id";

export const SLOW_RESPONSE_DELAY_MS = 6 * SECOND_MS;

const ORGANIZATIONS = [
  { id: "personal", name: "Personal", planName: "Max 5x", isDefault: true },
  { id: "studio", name: "Example Studio", planName: "Team", isDefault: false },
  {
    id: "research",
    name: "Example Research",
    planName: "Enterprise",
    isDefault: false,
  },
];

let loginCount = 0;

const getCookieValue = (cookies, name) =>
  cookies.find((cookie) => cookie.name === name)?.value;

export const createTestLoginCookies = (loginKind) => {
  loginCount += 1;
  return [
    { name: LOGIN_KIND_COOKIE, value: loginKind },
    { name: LOGIN_ID_COOKIE, value: String(loginCount) },
  ];
};

export const detectTestLogin = ({ cookies }) => ({
  state: getCookieValue(cookies, LOGIN_KIND_COOKIE) ? "ready" : "pending",
});

/**
 * Builds a successful captureCredential result. A null identity is never a
 * duplicate of another account, and never a different user.
 */
export const buildTestLogin = (identity = null) => ({
  sessionData: "test-session-data",
  identity,
  loginExpiresAt: null,
});

/** Creates a captureCredential function that interprets the cookies of TestLoginView. */
export const createTestLoginCapture = () => {
  const failedLoginIds = new Set();

  return async ({ cookies, organizationId }) => {
    const loginKind = getCookieValue(cookies, LOGIN_KIND_COOKIE);
    const loginId = getCookieValue(cookies, LOGIN_ID_COOKIE);

    switch (loginKind) {
      case "anonymous":
        return buildTestLogin();
      case "user_a":
      case "user_b":
        return buildTestLogin(loginKind);
      case "organizations":
        return organizationId
          ? buildTestLogin(`member:${organizationId}`)
          : { organizations: ORGANIZATIONS };
      case "slow_verification":
        await new Promise((resolve) =>
          setTimeout(resolve, SLOW_RESPONSE_DELAY_MS),
        );
        return buildTestLogin();
      case "verification_failure":
        // Fails once per login, so that the retry can be seen to succeed.
        if (failedLoginIds.has(loginId)) {
          return buildTestLogin();
        }
        failedLoginIds.add(loginId);
        return { failure: "network", errorCode: "unreachable" };
      default:
        return { failure: "auth", errorCode: "signed_out" };
    }
  };
};
