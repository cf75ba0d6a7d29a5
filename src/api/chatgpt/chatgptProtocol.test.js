import {
  DEFAULT_USAGE,
  addHeaders,
  buildAccessToken,
  buildChallengeResponse,
  buildHtmlResponse,
  buildJsonResponse,
  buildRedirectResponse,
  buildUsageResponse,
} from "@test/providers/responses";
import { setUpSourceHarness } from "@test/providers/sourceHarness";

const COOKIE_NAME = "__Secure-next-auth.session-token";
const NEW_TOKEN = buildAccessToken({ expiresAt: "2027-01-20T00:00:00Z" });
const UNAUTHORIZED_RESPONSE = buildJsonResponse(
  { error: { code: "token_invalidated" } },
  401,
);
const SIGNED_OUT = { failure: "auth", errorCode: "signed_out" };

const harness = setUpSourceHarness("chatgpt");

const buildTokenResponse = (accessToken, setCookie = []) =>
  addHeaders(buildJsonResponse({ accessToken }), { "set-cookie": setCookie });

const buildHomePage = (bootstrap) =>
  buildHtmlResponse(
    `<script src="/app.js"></script><script type="application/json" id="client-bootstrap">${JSON.stringify(bootstrap)}</script>`,
  );

/** Syncs with a cached token that the server refuses. */
const fetchWithRenewal = (responses) =>
  harness.fetchUsageWith({ usage: [UNAUTHORIZED_RESPONSE], ...responses });

const getLastRequest = () => harness.getRequests().at(-1);

describe("login", () => {
  test.each([
    "https://chatgpt.com/auth/login",
    "https://chatgpt.com/api/auth/callback/openai?code=1",
    "https://auth.openai.com/email-verification",
    "https://example.com/x@chatgpt.com",
  ])("is pending at %s although the cookie exists", (url) => {
    const cookies = [{ name: COOKIE_NAME, value: "anonymous" }];

    expect(harness.createSource().detectLogin({ url, cookies })).toEqual({
      state: "pending",
    });
  });

  test("joins cookie chunks in numeric order under the base name", async () => {
    const cookies = [10, 2, 0].map((index) => ({
      name: `${COOKIE_NAME}.${index}`,
      value: `[${index}]`,
    }));

    await harness.captureCredential({ cookies });

    expect(getLastRequest().cookies).toEqual({ [COOKIE_NAME]: "[0][2][10]" });
  });

  test("takes the identity from the token's user and workspace", async () => {
    const login = await harness.captureCredential();

    expect(login.identity).toBe("user-1:workspace-user-1");
  });

  test("takes the identity from the response when the token is not a JWT", async () => {
    harness.setResponses({
      token: buildJsonResponse({
        accessToken: "opaque",
        user: { email: "User@example.com" },
        account: { id: "team" },
      }),
    });

    const login = await harness.captureCredential();

    expect(login.identity).toBe("user@example.com:team");
  });

  test.each([
    ["{}", "auth"],
    ["[]", "network"],
    ["null", "network"],
    ['{"accessToken":""}', "network"],
    ['{"WARNING_BANNER":"","access_token":"renamed"}', "network"],
  ])("reads the token response %s as %s", async (body, failure) => {
    harness.setResponses({ token: buildJsonResponse(body) });

    expect(await harness.captureCredential()).toMatchObject({ failure });
  });
});

describe("token renewal", () => {
  test("renews an expired token before the usage request", async () => {
    harness.setResponses({ token: [buildTokenResponse(NEW_TOKEN)] });
    const login = await harness.captureCredential();
    harness.setCurrentTime("2027-01-19T23:59:30Z");

    await harness.fetchUsage(login);

    expect(harness.getEndpoints()).toEqual(["token", "usage"]);
  });

  test("retries with a new token after a 401", async () => {
    const result = await fetchWithRenewal({
      token: buildTokenResponse(NEW_TOKEN),
    });

    expect(result).toMatchObject(DEFAULT_USAGE);
    expect(harness.getEndpoints()).toEqual(["usage", "token", "usage"]);
  });

  test("caches the new token in sessionData", async () => {
    const result = await fetchWithRenewal({
      token: buildTokenResponse(NEW_TOKEN),
    });

    await harness.fetchUsage(result);

    expect(harness.getRequests()).toMatchObject([
      { headers: { authorization: `Bearer ${NEW_TOKEN}` } },
    ]);
  });

  test.each([
    ["the refused token", buildAccessToken()],
    [
      "an expired token",
      buildAccessToken({ expiresAt: "2027-01-01T00:00:00Z" }),
    ],
  ])(
    "uses the home page when the token endpoint returns %s",
    async (description, token) => {
      await fetchWithRenewal({
        token: buildTokenResponse(token),
        homePage: buildHomePage({ session: { accessToken: NEW_TOKEN } }),
      });

      expect(getLastRequest().headers.authorization).toBe(
        `Bearer ${NEW_TOKEN}`,
      );
    },
  );

  test("retries only once", async () => {
    await harness.fetchUsageWith({ usage: UNAUTHORIZED_RESPONSE });

    expect(harness.getEndpoints()).toEqual([
      "usage",
      "token",
      "homePage",
      "usage",
    ]);
  });

  test("keeps the workspace of the login", async () => {
    await fetchWithRenewal({
      token: buildTokenResponse(buildAccessToken({ workspaceId: "other" })),
    });

    expect(getLastRequest().headers["chatgpt-account-id"]).toBe(
      "workspace-user-1",
    );
  });

  test.each([
    ["says logged_out", buildHomePage({ authStatus: "logged_out" })],
    [
      "redirects to login",
      buildRedirectResponse("https://chatgpt.com/auth/login"),
    ],
  ])("reports auth when the home page %s", async (description, homePage) => {
    expect(await fetchWithRenewal({ homePage })).toEqual(SIGNED_OUT);
  });

  describe.each(["token", "homePage"])("at the %s endpoint", (endpoint) => {
    test.each([
      ["rate_limited", buildJsonResponse({}, 429)],
      ["server_error", buildJsonResponse({}, 503)],
      ["challenge", buildChallengeResponse("chatgpt")],
    ])("reports %s as a network failure", async (errorCode, response) => {
      const result = await fetchWithRenewal({ [endpoint]: response });

      expect(result).toEqual({ failure: "network", errorCode });
    });
  });
});

describe("cookie rotation", () => {
  test("replaces all earlier chunks", async () => {
    const cookies = [0, 1, 2].map((index) => ({
      name: `${COOKIE_NAME}.${index}`,
      value: "old",
    }));
    harness.setResponses({
      token: buildTokenResponse(NEW_TOKEN, [
        `${COOKIE_NAME}.0=a`,
        `${COOKIE_NAME}.1=b`,
      ]),
    });

    await harness.fetchUsage(await harness.captureCredential({ cookies }));

    expect(getLastRequest().cookies).toEqual({ [COOKIE_NAME]: "ab" });
  });

  test("does not store the anonymous cookie of a signed-out response", async () => {
    const token = buildTokenResponse(undefined, `${COOKIE_NAME}=anonymous`);

    expect(await fetchWithRenewal({ token })).toEqual(SIGNED_OUT);
  });

  test("does not store a login cookie from the usage response", async () => {
    const usage = addHeaders(buildUsageResponse("chatgpt"), {
      "set-cookie": `${COOKIE_NAME}=anonymous`,
    });

    expect(await harness.fetchUsageWith({ usage })).not.toHaveProperty(
      "sessionData",
    );
  });

  test("returns the rotated cookie when the sync is aborted afterwards", async () => {
    const login = await harness.captureCredential();
    const controller = new AbortController();
    const responses = [
      UNAUTHORIZED_RESPONSE,
      buildTokenResponse(NEW_TOKEN, `${COOKIE_NAME}=rotated`),
    ];
    harness.setHandler(() => responses.shift() ?? controller.abort());

    const result = await harness.fetchUsage(login, {
      signal: controller.signal,
    });

    expect(result).toEqual({
      failure: "network",
      errorCode: "timeout",
      sessionData: expect.stringContaining("rotated"),
    });
  });
});
