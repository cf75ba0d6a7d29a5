import isDeepEqual from "fast-deep-equal";
import { useEffect, useState } from "react";
import { truncateToSecond } from "@domain/time";
import { selectAccounts } from "@redux/selectors";

// One frame, so that the panel is current when a devControls method resolves.
const POLL_INTERVAL_MS = 16;

const readDeviceStatus = (device) => {
  const { clock, notifier, widgetBridge } = device.getServices();
  const { fixedTime, isOnline, uses24HourClock, notifications } =
    device.getState();
  return {
    now: truncateToSecond(clock.getTime()),
    isClockFixed: fixedTime !== null,
    isOnline,
    uses24HourClock,
    notificationPermission: notifications.permission,
    scheduledNotifications: notifier.getScheduled(),
    deliveredNotifications: notifier.getDelivered(),
    widgetSnapshot: widgetBridge.getSnapshot(),
    accounts: selectAccounts(device.getStore().getState()),
  };
};

/** Polls the simulated phone, so that the fakes need no change events. */
export const useDeviceStatus = (device) => {
  const [status, setStatus] = useState(() => readDeviceStatus(device));

  useEffect(() => {
    const intervalId = setInterval(() => {
      const nextStatus = readDeviceStatus(device);
      if (!isDeepEqual(status, nextStatus)) {
        setStatus(nextStatus);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [device, status]);

  return status;
};
