import notifee, { AlarmType, TriggerType } from "@notifee/react-native";
import { SECOND_MS } from "@domain/time";
import { getPermission, requestPermission } from "./permission";
import { prepareNotification } from "./prepareNotification";
import { createPressEmitter } from "./pressEmitter";

// Notifee throws for a timestamp that has passed, and iOS truncates it to whole seconds.
const MIN_TRIGGER_DELAY_MS = 5 * SECOND_MS;

const fireNow = async (kind, accountId, content) => {
  await notifee.cancelTriggerNotification(content.id);
  await notifee.displayNotification(
    await prepareNotification(kind, accountId, content),
  );
};

const createTrigger = async (kind, accountId, fireAt, content) => {
  await notifee.createTriggerNotification(
    await prepareNotification(kind, accountId, content),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      // Android 14 denies exact alarms by default, and Notifee then drops the trigger.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
};

const createListEntry = ({ notification }, isScheduled) => ({
  id: notification.id,
  accountId: notification.data?.accountId,
  isScheduled,
});

const listNotifications = async () => {
  const scheduled = await notifee.getTriggerNotifications();
  const displayed = await notifee.getDisplayedNotifications();
  const entries = [
    ...scheduled.map((item) => createListEntry(item, true)),
    ...displayed.map((item) => createListEntry(item, false)),
  ];
  // Android also lists the group summaries that it creates itself.
  return entries.filter((entry) => entry.accountId);
};

const cancelNotifications = async (accountId, { id } = {}) => {
  if (id) {
    await notifee.cancelTriggerNotification(id);
    return;
  }
  const entries = await listNotifications();
  await Promise.all(
    entries
      .filter((entry) => entry.accountId === accountId)
      .map((entry) => notifee.cancelNotification(entry.id)),
  );
};

export const createNotifier = ({ clock, keyValueStore }) => ({
  schedule: (kind, accountId, fireAt, content) =>
    fireAt - clock.getTime() < MIN_TRIGGER_DELAY_MS
      ? fireNow(kind, accountId, content)
      : createTrigger(kind, accountId, fireAt, content),
  fireNow,
  cancel: cancelNotifications,
  listNotifications,
  getPermission: () => getPermission(keyValueStore),
  requestPermission: () => requestPermission(keyValueStore),
  subscribeToPresses: createPressEmitter(clock).subscribe,
});
