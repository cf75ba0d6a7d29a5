import {
  addHeaders,
  buildHtmlResponse,
  buildJsonResponse,
  buildUsageResponse,
} from "@test/providers/responses";
import { setUpSourceHarness } from "@test/providers/sourceHarness";

const harness = setUpSourceHarness("claude");

const organizations = buildJsonResponse([
  { uuid: "personal", name: "Personal", capabilities: ["chat", "claude_pro"] },
  { uuid: "console", name: "Console", capabilities: ["api"] },
  { uuid: "work", name: "Work", capabilities: ["chat"], raven_type: "team" },
]);

const EXPIRING_COOKIE = {
  name: "sessionKey",
  value: "key",
  expires: "2027-02-05T12:00:00.000Z",
};

const buildRotatingResponse = (setCookie) =>
  addHeaders(buildUsageResponse("claude"), { "set-cookie": setCookie });

test.each([
  ["sessionKeyV2", "ready"],
  ["sessionKeyV3", "ready"],
  ["sessionKeyLC", "pending"],
])("reads the cookie %s as %s", (name, state) => {
  const page = {
    url: "https://claude.ai/login",
    cookies: [{ name, value: "1" }],
  };

  expect(harness.createSource().detectLogin(page)).toEqual({ state });
});

test("offers the chat organizations when there are several", async () => {
  harness.setResponses({ organizations });

  const result = await harness.captureCredential({
    cookies: [EXPIRING_COOKIE, { name: "lastActiveOrg", value: "work" }],
  });

  expect(result).toEqual({
    organizations: [
      { id: "personal", name: "Personal", planName: "Pro", isDefault: false },
      { id: "work", name: "Work", planName: "Team", isDefault: true },
    ],
  });
});

test("syncs the chosen organization", async () => {
  harness.setResponses({ organizations });
  const login = await harness.captureCredential({ organizationId: "work" });

  const result = await harness.fetchUsage(login);

  expect(harness.getRequests()[0].url).toBe("/api/organizations/work/usage");
  expect(result.planName).toBe("Team");
});

test("identifies a login by user and organization", async () => {
  harness.setResponses({ organizations });

  const login = await harness.captureCredential({ organizationId: "work" });

  expect(login.identity).toBe("user-1:work");
});

test("captures a login without identity when the account request fails", async () => {
  harness.setResponses({ account: buildJsonResponse({}, 500) });

  expect(await harness.captureCredential()).toEqual({
    sessionData: expect.any(String),
    identity: null,
    loginExpiresAt: null,
  });
});

test("takes loginExpiresAt from the login cookie", async () => {
  const login = await harness.captureCredential({ cookies: [EXPIRING_COOKIE] });

  expect(login.loginExpiresAt).toBe(EXPIRING_COOKIE.expires);
});

test("sends the login cookie after its expiry", async () => {
  const login = await harness.captureCredential({ cookies: [EXPIRING_COOKIE] });
  harness.setCurrentTime("2027-02-10T12:00:00Z");

  await harness.fetchUsage(login);

  expect(harness.getRequests()[0].cookies).toEqual({ sessionKey: "key" });
});

test("drops the login cookies that a rotation did not reissue", async () => {
  const login = await harness.captureCredential({
    cookies: [
      { name: "sessionKey", value: "old" },
      { name: "sessionKeyV3", value: "old" },
      { name: "cf_clearance", value: "1" },
    ],
  });
  harness.setResponses({ usage: buildRotatingResponse("sessionKey=new") });
  const rotatedCredential = await harness.fetchUsage(login);

  await harness.fetchUsage(rotatedCredential);

  expect(harness.getRequests()[0].cookies).toEqual({
    sessionKey: "new",
    cf_clearance: "1",
  });
});

test("reports the expiry of a rotated login cookie", async () => {
  const usage = buildRotatingResponse("sessionKey=new; Max-Age=86400");

  const result = await harness.fetchUsageWith({ usage });

  expect(result.loginExpiresAt).toBe("2027-01-09T12:00:00.000Z");
});

test("keeps the login cookie when a response deletes it without a replacement", async () => {
  const usage = buildRotatingResponse("sessionKey=; Max-Age=0");

  expect(await harness.fetchUsageWith({ usage })).not.toHaveProperty(
    "sessionData",
  );
});

test.each([
  [
    "region_unavailable",
    buildJsonResponse(
      { error: { details: { error_code: "region_unavailable" } } },
      403,
    ),
  ],
  [
    "organization_denied",
    buildJsonResponse(
      { error: { message: "Invalid authorization for organization" } },
      403,
    ),
  ],
  ["unexpected_response", buildJsonResponse({ error: "Forbidden" }, 403)],
  ["challenge", buildHtmlResponse("Network sign-in", 401)],
])(
  "reports a refusal as %s and not as an expired login",
  async (errorCode, usage) => {
    expect(await harness.fetchUsageWith({ usage })).toEqual({
      failure: "network",
      errorCode,
    });
  },
);
