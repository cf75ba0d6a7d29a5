import { DEFAULT_SETTINGS, shouldOfferNotifications } from "./settings";

test("all toggles start off", () => {
  expect(DEFAULT_SETTINGS).toMatchObject({
    refillNotify: false,
    lowQuotaNotify: false,
    loginNotify: false,
    quietHold: false,
  });
});

test("notifications are offered with the default settings", () => {
  expect(shouldOfferNotifications(DEFAULT_SETTINGS)).toBe(true);
});

test.each(["isNotificationOfferDismissed", "refillNotify", "loginNotify"])(
  "notifications are not offered when %s is true",
  (settingName) => {
    const settings = { ...DEFAULT_SETTINGS, [settingName]: true };

    expect(shouldOfferNotifications(settings)).toBe(false);
  },
);
