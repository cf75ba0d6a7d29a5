import { HOUR_MS } from "@domain/time";
import {
  emitNativeEvent,
  installNativeModuleMocks,
} from "@test/native/nativeModuleMocks";
import { drainMicrotasks } from "@test/support/asyncControl";

const FOREGROUND_EVENT = "app.notifee.notification-event";
const BACKGROUND_EVENT = "app.notifee.notification-event-background";
const DETAIL = { notification: { id: "n1", data: { accountId: "a1" } } };

let now;

beforeEach(() => {
  now = 0;
});

const createEmitter = (platformName = "ios", initialNotification = null) => {
  const nativeModule = installNativeModuleMocks(platformName).NotifeeApiModule;
  nativeModule.getInitialNotification.mockResolvedValue(initialNotification);
  return require("./pressEmitter").createPressEmitter({ getTime: () => now });
};

const emitNotifeeEvent = (eventName, typeName) => {
  const { EventType } = require("@notifee/react-native");
  emitNativeEvent(eventName, { type: EventType[typeName], detail: DETAIL });
};

const recordPresses = (emitter) => {
  const accountIds = [];
  emitter.subscribe((accountId) => accountIds.push(accountId));
  return accountIds;
};

test.each([FOREGROUND_EVENT, BACKGROUND_EVENT])(
  "a press in %s reports its account",
  (eventName) => {
    const accountIds = recordPresses(createEmitter());

    emitNotifeeEvent(eventName, "PRESS");

    expect(accountIds).toEqual(["a1"]);
  },
);

test("a delivery is not a press", () => {
  const accountIds = recordPresses(createEmitter());

  emitNotifeeEvent(FOREGROUND_EVENT, "DELIVERED");

  expect(accountIds).toEqual([]);
});

test("a press without a subscriber reaches the next subscriber only", () => {
  const emitter = createEmitter();
  const unsubscribe = emitter.subscribe(() => {});
  unsubscribe();

  emitNotifeeEvent(BACKGROUND_EVENT, "PRESS");

  expect(recordPresses(emitter)).toEqual(["a1"]);
  expect(recordPresses(emitter)).toEqual([]);
});

test("reports the press that launched a terminated Android app", async () => {
  const emitter = createEmitter("android", DETAIL);
  await drainMicrotasks();

  expect(recordPresses(emitter)).toEqual(["a1"]);
});

test("a launch press that also arrives as an event is reported once", async () => {
  const accountIds = recordPresses(createEmitter("android", DETAIL));
  await drainMicrotasks();

  emitNotifeeEvent(FOREGROUND_EVENT, "PRESS");

  expect(accountIds).toEqual(["a1"]);
});

test("a press on a later notification with the same id is reported", () => {
  const accountIds = recordPresses(createEmitter("android"));
  emitNotifeeEvent(FOREGROUND_EVENT, "PRESS");
  now += 5 * HOUR_MS;

  emitNotifeeEvent(FOREGROUND_EVENT, "PRESS");

  expect(accountIds).toEqual(["a1", "a1"]);
});
