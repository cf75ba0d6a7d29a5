import { NOW } from "@test/support/builders";
import { getLoginExpiry, isLoginExpiring } from "./loginExpiry";
import { DAY_MS, SECOND_MS } from "./time";

test("a Claude login is estimated to last 30 days", () => {
  expect(getLoginExpiry("claude", null, NOW)).toBe(NOW + 30 * DAY_MS);
});

test("a reported expiry replaces the estimate", () => {
  expect(getLoginExpiry("claude", "2027-01-22T09:41:00Z", NOW)).toBe(
    NOW + 14 * DAY_MS,
  );
});

test.each(["chatgpt", "gemini"])("a %s login has no expiry", (provider) => {
  expect(getLoginExpiry(provider, "2027-01-22T09:41:00Z", NOW)).toBeNull();
});

test("a login is expiring from 5 days before loginExpiresAt", () => {
  const account = { status: "ok", loginExpiresAt: NOW + 5 * DAY_MS };

  expect(isLoginExpiring(account, NOW - SECOND_MS)).toBe(false);
  expect(isLoginExpiring(account, NOW)).toBe(true);
});

test.each([
  ["has expired", { status: "expired", loginExpiresAt: NOW }],
  ["has no expiry", { status: "ok", loginExpiresAt: null }],
])("a login that %s is not expiring", (_description, account) => {
  expect(isLoginExpiring(account, NOW)).toBe(false);
});
