import notifee, { EventType } from "@notifee/react-native";
import { Platform } from "react-native";
import { SECOND_MS } from "@domain/time";
import { createEmitter } from "@utils/createEmitter";

// A notification id recurs, so only a press within this interval is a duplicate.
const DUPLICATE_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Notifee drops an event that has no handler, so the handlers are registered at launch,
 * and the last press is buffered until there is a subscriber.
 */
export const createPressEmitter = (clock) => {
  const emitter = createEmitter();
  let pendingAccountId = null;
  let lastPress = null;

  const emitPendingPress = () => {
    if (pendingAccountId && emitter.hasListeners()) {
      const accountId = pendingAccountId;
      pendingAccountId = null;
      emitter.emit(accountId);
    }
  };

  const handlePress = ({ notification }) => {
    const press = { id: notification.id, time: clock.getTime() };
    const isDuplicate =
      lastPress !== null &&
      press.id === lastPress.id &&
      press.time - lastPress.time < DUPLICATE_INTERVAL_MS;
    lastPress = press;
    if (!isDuplicate) {
      pendingAccountId = notification.data?.accountId;
      emitPendingPress();
    }
  };

  // Android runs the background handler as a headless task, which must return a promise.
  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      handlePress(detail);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // Android also emits the press that launched the app as an event, but drops that event
  // if the activity resumes before React Native has started.
  if (Platform.OS === "android") {
    notifee
      .getInitialNotification()
      .then((press) => press && handlePress(press));
  }

  return {
    subscribe: (listener) => {
      const unsubscribe = emitter.subscribe(listener);
      emitPendingPress();
      return unsubscribe;
    },
  };
};
