import { PROVIDERS } from "@domain/providers";
import {
  buildLoginCookies,
  buildRotationCookie,
  SIGNED_IN_URLS,
} from "@test/providers/loginCookies";
import {
  DEFAULT_USAGE,
  addHeaders,
  buildChallengeResponse,
  buildHtmlResponse,
  buildJsonResponse,
  buildRedirectResponse,
  buildUsageResponse,
  buildValidResponse,
} from "@test/providers/responses";
import { setUpSourceHarness } from "@test/providers/sourceHarness";

describe.each(PROVIDERS)("%s", (provider) => {
  const harness = setUpSourceHarness(provider);

  const fetchWithSetCookie = (setCookie) =>
    harness.fetchUsageWith({
      usage: addHeaders(buildUsageResponse(provider), {
        "set-cookie": setCookie,
      }),
    });

  test("reports a signed-in page with login cookies as ready", () => {
    const page = {
      url: SIGNED_IN_URLS[provider],
      cookies: buildLoginCookies(provider),
    };

    expect(harness.createSource().detectLogin(page)).toEqual({
      state: "ready",
    });
  });

  test("reports a page without login cookies as pending", () => {
    const page = {
      url: SIGNED_IN_URLS[provider],
      cookies: [{ name: "__cf_bm", value: "1" }],
    };

    expect(harness.createSource().detectLogin(page)).toEqual({
      state: "pending",
    });
  });

  test("sends one request in a usual sync after a cold start", async () => {
    const result = await harness.fetchUsageWith({});

    expect(result).toMatchObject(DEFAULT_USAGE);
    expect(harness.getEndpoints()).toEqual(["usage"]);
  });

  test("omits sessionData when it has not changed", async () => {
    expect(await harness.fetchUsageWith({})).not.toHaveProperty("sessionData");
  });

  test("sends the login view's User-Agent", async () => {
    const login = await harness.captureCredential({ userAgent: "WebView/1" });

    await harness.fetchUsage(login);

    expect(harness.getRequests()[0].headers["user-agent"]).toBe("WebView/1");
  });

  test("sends a received cookie in the next sync", async () => {
    const result = await fetchWithSetCookie("routing=1; Max-Age=1800");

    await harness.fetchUsage(result);

    expect(harness.getRequests()[0].cookies.routing).toBe("1");
  });

  test("stops sending a cookie that has expired", async () => {
    const result = await fetchWithSetCookie("routing=1; Max-Age=1800");
    harness.setCurrentTime("2027-01-08T12:30:00Z");

    await harness.fetchUsage(result);

    expect(harness.getRequests()[0].cookies).not.toHaveProperty("routing");
  });

  test("does not send a cookie of another path", async () => {
    const result = await fetchWithSetCookie("routing=1; Path=/settings");

    await harness.fetchUsage(result);

    expect(harness.getRequests()[0].cookies).not.toHaveProperty("routing");
  });

  test("stores no cookie that another host sets after a redirect", async () => {
    const usage = addHeaders(buildRedirectResponse("https://example.com/"), {
      "set-cookie": ["other=1", buildRotationCookie(provider, "other", 1)],
    });

    const result = await harness.fetchUsageWith({ usage });

    expect(result).toEqual({ failure: "network", errorCode: "challenge" });
  });

  test("keeps the cookies and tokens of parallel accounts apart", async () => {
    harness.setHandler((request) =>
      addHeaders(buildValidResponse(request), {
        "set-cookie": `owner=${request.userId}`,
      }),
    );
    const source = harness.createSource();
    const signInAndSync = async (userId) => {
      const cookies = buildLoginCookies(provider, userId);
      await source.fetchUsage({}, await source.captureCredential({ cookies }));
    };

    await Promise.all([signInAndSync("user-a"), signInAndSync("user-b")]);

    const serializeRequests = (userId) =>
      JSON.stringify(
        harness.getRequests().filter((request) => request.userId === userId),
      );
    expect(serializeRequests("user-a")).toContain("owner=user-a");
    expect(serializeRequests("user-a")).not.toContain("user-b");
    expect(serializeRequests("user-b")).toContain("owner=user-b");
    expect(serializeRequests("user-b")).not.toContain("user-a");
  });

  test.each([
    ["120", 120_000],
    ["86400", 3_600_000],
    ["Fri, 08 Jan 2027 12:05:00 GMT", 300_000],
    ["0", undefined],
    ["-5", undefined],
    ["soon", undefined],
  ])("reads Retry-After %p as %p ms", async (retryAfter, retryAfterMs) => {
    const usage = addHeaders(buildJsonResponse({}, 429), {
      "retry-after": retryAfter,
    });

    expect(await harness.fetchUsageWith({ usage })).toEqual({
      failure: "network",
      errorCode: "rate_limited",
      retryAfterMs,
    });
  });

  test.each([
    ["a 429", buildJsonResponse({}, 429)],
    ["a challenge", buildChallengeResponse(provider)],
  ])("sends no further request after %s", async (description, usage) => {
    await harness.fetchUsageWith({ usage });

    expect(harness.getEndpoints()).toEqual(["usage"]);
  });

  test.each([
    ["server_error", buildHtmlResponse("Bad gateway", 502)],
    ["unreachable", { isConnectionReset: true }],
    ["unexpected_response", buildJsonResponse("")],
  ])("reports errorCode %s", async (errorCode, usage) => {
    expect(await harness.fetchUsageWith({ usage })).toEqual({
      failure: "network",
      errorCode,
    });
  });

  test("resolves as a timeout when the signal aborts a body that never ends", async () => {
    const login = await harness.captureCredential();
    harness.setResponses({
      usage: { ...buildUsageResponse(provider), isBodyHanging: true },
    });

    const result = await harness.fetchUsage(login, {
      signal: AbortSignal.timeout(50),
    });

    expect(result).toEqual({ failure: "network", errorCode: "timeout" });
  });

  test.each(['{"cookies":', '{"cookies":[null]}'])(
    "requires a new login for the corrupt sessionData %s",
    async (sessionData) => {
      const result = await harness.fetchUsage({ sessionData });

      expect(result).toEqual({ failure: "auth", errorCode: "signed_out" });
    },
  );
});
