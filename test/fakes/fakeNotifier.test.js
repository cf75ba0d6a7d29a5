import { HOUR_MS } from "@domain/time";
import { createDeviceState } from "./deviceState";
import { createFakeClock } from "./fakeClock";
import { createFakeNotifier } from "./fakeNotifier";

const NOW = Date.parse("2027-01-08T09:00:00Z");
const FIRE_AT = NOW + HOUR_MS;
const CONTENT = { id: "refill-1", title: "Title", body: "Body" };

let clock;
let notifier;

beforeEach(async () => {
  const deviceState = createDeviceState();
  clock = createFakeClock(deviceState);
  clock.setTime(NOW);
  notifier = createFakeNotifier(deviceState, clock);
  await notifier.schedule("refill", "account-1", FIRE_AT, CONTENT);
});

test("delivers nothing before fireAt", () => {
  clock.setTime(FIRE_AT - 1);

  expect(notifier.getDelivered()).toEqual([]);
});

test("delivers a scheduled notification when the clock reaches fireAt", () => {
  clock.setTime(FIRE_AT);

  expect(notifier.getScheduled()).toEqual([]);
  expect(notifier.getDelivered()).toEqual([
    { ...CONTENT, kind: "refill", accountId: "account-1", fireAt: FIRE_AT },
  ]);
});

test("replaces a scheduled notification that has the same id", async () => {
  await notifier.schedule("refill", "account-1", FIRE_AT + HOUR_MS, CONTENT);

  expect(notifier.getScheduled()).toMatchObject([
    { fireAt: FIRE_AT + HOUR_MS },
  ]);
});

test("fireNow cancels the scheduled notification that has the same id", async () => {
  await notifier.fireNow("refill", "account-1", CONTENT);
  clock.setTime(FIRE_AT);

  expect(notifier.getDelivered()).toMatchObject([{ fireAt: NOW }]);
});

test("logs a repeated delivery, although the system holds one per id", async () => {
  clock.setTime(FIRE_AT);
  await notifier.fireNow("refill", "account-1", CONTENT);

  expect(notifier.getDelivered()).toHaveLength(2);
  expect(await notifier.listNotifications()).toHaveLength(1);
});

test("cancelling by id keeps a displayed notification", async () => {
  clock.setTime(FIRE_AT);
  await notifier.cancel("account-1", { id: CONTENT.id });

  expect(await notifier.listNotifications()).toEqual([
    { id: CONTENT.id, accountId: "account-1", isScheduled: false },
  ]);
});

test("cancelling an account removes its displayed notifications", async () => {
  clock.setTime(FIRE_AT);
  await notifier.cancel("account-1");

  expect(await notifier.listNotifications()).toEqual([]);
});
