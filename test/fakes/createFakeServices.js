import { createScriptedUsageSources } from "@dev/standIns/scriptedUsageSources";
import TestLoginView from "@dev/standIns/TestLoginView";
import { createDeviceState } from "./deviceState";
import { createFakeAppLifecycle } from "./fakeAppLifecycle";
import { createFakeClock } from "./fakeClock";
import { createFakeCredentialStore } from "./fakeCredentialStore";
import { createFakeDeepLinks } from "./fakeDeepLinks";
import { createFakeHaptics } from "./fakeHaptics";
import { createFakeKeyValueStore } from "./fakeKeyValueStore";
import { createFakeLiveActivities } from "./fakeLiveActivities";
import { createFakeNetworkMonitor } from "./fakeNetworkMonitor";
import { createFakeNotifier } from "./fakeNotifier";
import { createFakeSyncRequestEmitter } from "./fakeSyncRequestEmitter";
import { createFakeSystemSettings } from "./fakeSystemSettings";
import { createFakeWebData } from "./fakeWebData";
import { createFakeWidgetBridge } from "./fakeWidgetBridge";

/**
 * Creates every service of the app, for Jest and the preview. In each fake, the
 * service's own methods come first and the control methods after a blank line.
 * With `now` (epoch milliseconds), the clock is fixed at that time.
 */
export const createFakeServices = ({
  now,
  platformName = "ios",
  deviceState = createDeviceState(),
} = {}) => {
  const clock = createFakeClock(deviceState);
  if (now !== undefined) {
    clock.setTime(now);
  }

  return {
    platformName,
    usageSources: createScriptedUsageSources(deviceState, clock),
    credentialStore: createFakeCredentialStore(deviceState),
    keyValueStore: createFakeKeyValueStore(deviceState),
    notifier: createFakeNotifier(deviceState, clock),
    widgetBridge: createFakeWidgetBridge(deviceState),
    liveActivities: createFakeLiveActivities(deviceState, platformName),
    syncRequestEmitter: createFakeSyncRequestEmitter(),
    networkMonitor: createFakeNetworkMonitor(deviceState),
    appLifecycle: createFakeAppLifecycle(),
    clock,
    systemSettings: createFakeSystemSettings(deviceState),
    deepLinks: createFakeDeepLinks(),
    haptics: createFakeHaptics(),
    webData: createFakeWebData(),
    LoginView: TestLoginView,
  };
};
