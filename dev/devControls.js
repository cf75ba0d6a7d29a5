import { refreshClock } from "@redux/thunks/lifecycleThunks";
import { reportFontScale, scaleRenderedText } from "./fontScale";
import { buildScenario } from "./scenarios/buildScenario";

const parseTime = (isoTime) => {
  const time = Date.parse(isoTime);
  if (Number.isNaN(time)) {
    throw new TypeError(
      `Invalid time: expected an ISO 8601 string, received ${isoTime}`,
    );
  }
  return time;
};

const parseOptionalTime = (isoTime) => (isoTime ? parseTime(isoTime) : null);

const serializeNotification = ({ kind, accountId, fireAt, title, body }) => ({
  kind,
  accountId,
  fireAt: new Date(fireAt).toISOString(),
  title,
  body,
});

const waitForFrame = () => new Promise(requestAnimationFrame);

// Layout effects that measure a view cause a second render one frame later.
const waitForRender = () => waitForFrame().then(waitForFrame);

/** The API of the control panel and the browser tests. Times are ISO strings. */
export const createDevControls = (device) => {
  const { getServices, getStore } = device;

  const setClockTime = (time) => {
    getServices().clock.setTime(time);
    getServices().notifier.deliverDueNotifications();
    getStore().dispatch(refreshClock());
  };

  const commands = {
    loadScenario: ({ now, ...scenario } = {}) =>
      device.loadScenario({ ...scenario, now: parseOptionalTime(now) }),
    loadNamedScenario: (name, { now } = {}) =>
      device.loadScenario(buildScenario(name, parseOptionalTime(now))),
    setUsage: (provider, name, usage) =>
      getServices().usageSources[provider].setUsage(name, usage),
    setCurrentTime: (isoTime) => setClockTime(parseTime(isoTime)),
    restoreRealTime: () => setClockTime(null),
    set24HourClock: (uses24HourClock) => {
      getServices().systemSettings.set24HourClock(uses24HourClock);
      getStore().dispatch(refreshClock());
    },
    applyFontScale: async (fontScale) => {
      reportFontScale(fontScale);
      await waitForRender();
      scaleRenderedText(fontScale);
    },
    setOnline: (isOnline) => getServices().networkMonitor.setOnline(isOnline),
    // The user leaves the app to change a permission in the system settings.
    setNotificationPermission: async (permission) => {
      const { appLifecycle, notifier } = getServices();
      await appLifecycle.setForeground(false);
      notifier.setPermission(permission);
      await appLifecycle.setForeground(true);
    },
    requestSync: (source) =>
      getServices().syncRequestEmitter.requestSync(source),
    restartApp: device.restartApp,
    openUrl: (url) => getServices().deepLinks.openUrl(url),
    pressNotification: (accountId) =>
      getServices().notifier.pressNotification(accountId),
  };

  const commandEntries = Object.entries(commands).map(([name, runCommand]) => [
    name,
    async (...parameters) => {
      await runCommand(...parameters);
      await waitForRender();
    },
  ]);

  return {
    ...Object.fromEntries(commandEntries),
    getWidgetSnapshot: async () => getServices().widgetBridge.getSnapshot(),
    getNotifications: async () => {
      const { notifier } = getServices();
      return {
        scheduled: notifier.getScheduled().map(serializeNotification),
        delivered: notifier.getDelivered().map(serializeNotification),
      };
    },
    getServices,
    getStore,
    waitForRender,
  };
};
