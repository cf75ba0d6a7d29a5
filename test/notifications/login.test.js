import { buildTestLogin } from "@dev/standIns/testLogins";
import { DAY_MS } from "@domain/time";
import { renewLogin } from "@redux/thunks/accountThunks";
import { AUTH_FAILURE, NETWORK_FAILURE } from "@test/support/builders";
import { parseClockTime } from "@test/support/domainBuilders";
import {
  LOW_USAGE,
  REFILLED_USAGE,
  START_TIME,
  startNotificationApp,
} from "./startNotificationApp";

const FAILURE_TIME = parseClockTime("13:00");

test("acceptance check 9: a Claude login captured today has warnings at 25 and 29 days", async () => {
  const { accountId, services } = await startNotificationApp();

  expect(services.notifier.getScheduled()).toMatchObject([
    { kind: "login_warn5", accountId, fireAt: START_TIME + 25 * DAY_MS },
    { kind: "login_warn1", accountId, fireAt: START_TIME + 29 * DAY_MS },
  ]);
});

test.each(["chatgpt", "gemini"])(
  "a %s login has no warnings",
  async (provider) => {
    const { services } = await startNotificationApp({ provider });

    expect(services.notifier.getScheduled()).toEqual([]);
  },
);

test("an expiry that a sync reports replaces the 30-day estimate", async () => {
  const app = await startNotificationApp();

  await app.syncAtTime(parseClockTime("13:00"), {
    ...REFILLED_USAGE,
    loginExpiresAt: "2027-01-20T10:00:00Z",
  });

  expect(app.services.notifier.getScheduled()).toMatchObject([
    { kind: "login_warn5", fireAt: Date.parse("2027-01-15T10:00Z") },
    { kind: "login_warn1", fireAt: Date.parse("2027-01-19T10:00Z") },
  ]);
});

test("a warning in the past is skipped", async () => {
  const app = await startNotificationApp({
    loginExpiresAt: "2027-01-11T12:00:00Z",
  });

  expect(app.listFireTimes("login_warn5")).toEqual([]);
  expect(app.listFireTimes("login_warn1")).toEqual([
    Date.parse("2027-01-10T12:00Z"),
  ]);
});

test("a delivered warning is not repeated by a later sync", async () => {
  const app = await startNotificationApp();

  await app.syncAtTime(START_TIME + 26 * DAY_MS);

  expect(app.listFireTimes("login_warn5")).toEqual([START_TIME + 25 * DAY_MS]);
});

test("signing in again moves the warnings", async () => {
  const app = await startNotificationApp();
  const renewedAt = START_TIME + 10 * DAY_MS;
  app.setTime(renewedAt);

  await app.dispatch(
    renewLogin({
      accountId: app.accountId,
      login: buildTestLogin("scenario:Work"),
    }),
  );

  expect(app.listFireTimes("login_warn5")).toEqual([renewedAt + 25 * DAY_MS]);
  expect(app.listFireTimes("login_warn1")).toEqual([renewedAt + 29 * DAY_MS]);
});

describe("after an auth failure", () => {
  let app;

  beforeEach(async () => {
    app = await startNotificationApp({ usage: LOW_USAGE });
    await app.syncAtTime(FAILURE_TIME, AUTH_FAILURE);
  });

  test("the expired notification is delivered immediately", () => {
    expect(app.getDelivered("expired")).toMatchObject([
      { accountId: app.accountId, fireAt: FAILURE_TIME },
    ]);
  });

  test("the login warnings are cancelled and the refill is kept", () => {
    expect(app.services.notifier.getScheduled()).toMatchObject([
      { kind: "refill" },
    ]);
  });

  test("a network failure and another auth failure add no notification", async () => {
    await app.syncAtTime(parseClockTime("13:10"), NETWORK_FAILURE);
    await app.syncAtTime(parseClockTime("13:20"), AUTH_FAILURE);

    expect(app.listFireTimes("expired")).toEqual([FAILURE_TIME]);
  });

  test("a successful sync and another auth failure notify again", async () => {
    await app.syncAtTime(parseClockTime("13:10"), LOW_USAGE);
    await app.syncAtTime(parseClockTime("13:20"), AUTH_FAILURE);

    expect(app.listFireTimes("expired")).toEqual([
      FAILURE_TIME,
      parseClockTime("13:20"),
    ]);
  });
});

test("an auth failure with the login toggle off sends no notification", async () => {
  const app = await startNotificationApp({ settings: { loginNotify: false } });

  await app.syncAtTime(FAILURE_TIME, AUTH_FAILURE);

  expect(app.listFireTimes("expired")).toEqual([]);
});

test("a credential that is missing from a readable keychain is an expired login", async () => {
  const app = await startNotificationApp();
  await app.services.credentialStore.clearCredentials();

  await app.syncAtTime(FAILURE_TIME);

  expect(app.getAccount("Work").status).toBe("expired");
  expect(app.listFireTimes("expired")).toEqual([FAILURE_TIME]);
});

test("a locked keychain is not an expired login", async () => {
  const app = await startNotificationApp();
  jest
    .spyOn(app.services.credentialStore, "getCredential")
    .mockRejectedValue(new Error("Keychain is locked"));

  await app.syncAtTime(FAILURE_TIME);

  expect(app.getAccount("Work").status).not.toBe("expired");
  expect(app.listFireTimes("expired")).toEqual([]);
});
