import {
  DEFAULT_USAGE,
  buildGeminiPageResponse,
  buildGeminiRpcResponse,
  buildJsonResponse,
  buildRedirectResponse,
} from "@test/providers/responses";
import { setUpSourceHarness } from "@test/providers/sourceHarness";

const SIGN_IN_REDIRECT = buildRedirectResponse(
  "https://accounts.google.com/ServiceLogin",
);
const STALE_TOKEN_RESPONSE = buildJsonResponse('[["er",["xsrf"]]]', 400);
const GOOGLE_COOKIE = {
  name: "__Secure-1PSID",
  value: "1",
  domain: ".google.com",
};

const harness = setUpSourceHarness("gemini");

const buildPreloadScript = (data) => {
  const chunk = `)]}'\n${JSON.stringify([{ data }])}`;
  return `<script data-bg3-relay-preload>${JSON.stringify({ events: [{ id: "usage:0", chunk }] })}</script>`;
};

const EMBEDDED_USAGE = buildPreloadScript({
  pools: [{ poolType: "GXU_WEEKLY", percentageUsed: 0.25 }],
});

describe("login", () => {
  test("is pending until Gemini's own OSID cookie exists", () => {
    const cookies = [
      GOOGLE_COOKIE,
      { name: "OSID", value: "1", domain: "myaccount.google.com" },
    ];

    const result = harness
      .createSource()
      .detectLogin({ url: "https://gemini.google.com/usage", cookies });

    expect(result).toEqual({ state: "pending" });
  });

  test("redirects to the usage page from Google's account page", () => {
    const result = harness.createSource().detectLogin({
      url: "https://myaccount.google.com/",
      cookies: [GOOGLE_COOKIE],
    });

    expect(result).toEqual({
      state: "redirect",
      url: "https://gemini.google.com/usage",
    });
  });

  test("leaves the consent page to the user", () => {
    const result = harness.createSource().detectLogin({
      url: "https://consent.google.com/m",
      cookies: [GOOGLE_COOKIE],
    });

    expect(result).toEqual({ state: "pending" });
  });

  test.each([
    [
      { S06Grb: "100000000000000000001", oPEP7c: "user@example.com" },
      "100000000000000000001",
    ],
    [{ oPEP7c: "User@example.com" }, "user@example.com"],
    [{}, null],
  ])("reads the page data %j as identity %p", async (globalData, identity) => {
    harness.setResponses({
      usagePage: buildGeminiPageResponse({ SNlM0e: "token", ...globalData }),
    });

    expect(await harness.captureCredential()).toMatchObject({ identity });
  });

  test("is not captured when the usage request fails", async () => {
    harness.setResponses({ usage: buildJsonResponse("", 503) });

    expect(await harness.captureCredential()).toEqual({
      failure: "network",
      errorCode: "server_error",
    });
  });

  test("is captured for a plan without limits", async () => {
    harness.setResponses({ usage: buildGeminiRpcResponse([1, []]) });

    expect(await harness.captureCredential()).toHaveProperty("sessionData");
  });

  test("keeps the account prefix of the final URL", async () => {
    const login = await harness.captureCredential({
      url: "https://gemini.google.com/u/2/usage?pli=1",
    });
    harness.setResponses({ usage: [STALE_TOKEN_RESPONSE] });

    await harness.fetchUsage(login);

    expect(harness.getRequests().map(({ url }) => url.split("?")[0])).toEqual([
      "/u/2/_/BardChatUi/data/batchexecute",
      "/u/2/usage",
      "/u/2/_/BardChatUi/data/batchexecute",
    ]);
  });
});

describe("sync", () => {
  test("sends the page tokens in the RPC's query and form", async () => {
    harness.setResponses({
      usagePage: buildGeminiPageResponse({
        SNlM0e: "a+b:1",
        cfb2h: "build",
        FdrFJe: "-7",
      }),
    });

    await harness.fetchUsage(await harness.captureCredential());

    const [{ url, body, headers }] = harness.getRequests();
    expect(url).toMatch(
      /\?rpcids=jSf9Qc&source-path=%2Fusage&bl=build&f\.sid=-7&hl=en&_reqid=\d{6}&rt=c$/,
    );
    expect(new URLSearchParams(body).get("at")).toBe("a+b:1");
    expect(headers).toMatchObject({
      "content-type": "application/x-www-form-urlencoded;charset=UTF-8",
      "x-same-domain": "1",
      origin: "https://gemini.google.com",
      referer: "https://gemini.google.com/",
    });
  });

  test("caches the page tokens that replace refused ones", async () => {
    const result = await harness.fetchUsageWith({
      usage: [STALE_TOKEN_RESPONSE],
      usagePage: buildGeminiPageResponse({ SNlM0e: "new-token" }),
    });

    await harness.fetchUsage(result);

    expect(harness.getRequests()).toMatchObject([
      { body: expect.stringContaining("at=new-token") },
    ]);
  });

  test("tries the app page before it reports an expired login", async () => {
    const result = await harness.fetchUsageWith({
      usage: [SIGN_IN_REDIRECT],
      usagePage: SIGN_IN_REDIRECT,
    });

    expect(result).toMatchObject(DEFAULT_USAGE);
    expect(harness.getEndpoints()).toEqual([
      "usage",
      "usagePage",
      "appPage",
      "usage",
    ]);
  });

  test("reports no expired login when the app page cannot confirm it", async () => {
    const result = await harness.fetchUsageWith({
      usage: SIGN_IN_REDIRECT,
      appPage: buildJsonResponse("", 503),
    });

    expect(result.failure).toBe("network");
  });

  test("uses embedded usage when the page has no XSRF token", async () => {
    harness.setResponses({
      usagePage: buildGeminiPageResponse({ S06Grb: "1" }, EMBEDDED_USAGE),
    });

    const result = await harness.fetchUsage(await harness.captureCredential());

    expect(result.week).toEqual({ left: 75, resetsAt: null });
    expect(harness.getEndpoints()).toEqual(["usagePage"]);
  });

  test("does not hide an expired login behind embedded usage", async () => {
    const result = await harness.fetchUsageWith({
      usage: SIGN_IN_REDIRECT,
      usagePage: buildGeminiPageResponse({ SNlM0e: "token" }, EMBEDDED_USAGE),
    });

    expect(result.failure).toBe("auth");
  });

  test("derives no expired login from embedded data", async () => {
    const result = await harness.fetchUsageWith({
      usage: STALE_TOKEN_RESPONSE,
      usagePage: buildGeminiPageResponse(
        { SNlM0e: "token" },
        buildPreloadScript({ viewer: null }),
      ),
    });

    expect(result.failure).toBe("network");
  });
});
