import { DAY_MS, MINUTE_MS } from "@domain/time";
import { NOW } from "@test/support/builders";
import { buildAccount } from "@test/support/domainBuilders";
import { listStatusMessages } from "./statusMessages";

const listMessages = (accountFields) => {
  const account = buildAccount({ lastSyncAt: NOW, ...accountFields });
  return listStatusMessages(account, account.status, {
    now: NOW,
    uses24HourClock: false,
  });
};

test("has no message for a current account", () => {
  expect(listMessages({ status: "ok" })).toEqual([]);
});

test.each([
  ["timeout", /Gemini took too long/],
  ["unreachable", /couldn't reach Gemini/],
  ["rate_limited", /Gemini asked for fewer requests/],
  ["challenge", /browser check/],
  ["region_unavailable", /isn't available in this country/],
  ["organization_denied", /refused access to this organization/],
  ["server_error", /Gemini is having trouble/],
  ["unexpected_response", /service may have changed/],
])("explains the error %s", (lastError, expectedBody) => {
  const [message] = listMessages({
    provider: "gemini",
    status: "error",
    lastError,
  });

  expect(message.title).toBe("Couldn't update");
  expect(message.body).toMatch(expectedBody);
});

test("says when a rate limit ends", () => {
  const [message] = listMessages({
    status: "error",
    lastError: "rate_limited",
    retryAt: NOW + 19 * MINUTE_MS,
  });

  expect(message.body).toMatch(/try again at 10:00 AM/);
});

test("explains a login that a restored backup lacks", () => {
  expect(
    listMessages({ status: "expired", lastError: "credential_missing" }),
  ).toMatchObject([
    { needsLogin: true, body: expect.stringMatching(/backups/) },
  ]);
});

test("warns from 5 days before the login expires", () => {
  expect(listMessages({ loginExpiresAt: NOW + 5 * DAY_MS + 1 })).toEqual([]);
  expect(listMessages({ loginExpiresAt: NOW + 5 * DAY_MS })).toMatchObject([
    { title: "Login expires in about 5 days", needsLogin: true },
  ]);
});

test("does not call a working login expired after its estimate", () => {
  expect(listMessages({ loginExpiresAt: NOW - DAY_MS })).toMatchObject([
    { title: "Login may expire at any time" },
  ]);
});

test("drops the warning once the login has expired", () => {
  expect(
    listMessages({ status: "expired", loginExpiresAt: NOW + DAY_MS }),
  ).toMatchObject([{ title: "Login expired" }]);
});

test("explains a failed sync of an unavailable account", () => {
  expect(
    listMessages({ status: "unavailable", lastError: "timeout" }),
  ).toMatchObject([{ title: "Unavailable" }, { title: "Couldn't update" }]);
});
