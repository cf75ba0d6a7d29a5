import { Linking, Platform } from "react-native";
import { uses24HourClock } from "react-native-localize";
import { createHttpClient } from "@api/httpClient";
import { createUsageSources } from "@api/usageSources";
import { createAppLifecycle } from "./appLifecycle";
import { credentialStore } from "./credentialStore";
import { haptics } from "./haptics";
import { createKeyValueStore } from "./keyValueStore";
import { createNetworkMonitor } from "./networkMonitor";
import { createNotifier } from "./notifications/notifier";
import { createPlatformServices } from "./platformServices";
import { clearWebData } from "./webData";

// Required on first render, so that a background launch does not load the web view.
const LazyLoginView = (props) => {
  const LoginView = require("./login/LoginView").default;
  return <LoginView {...props} />;
};

/** Builds the services that run on a phone. Call it once per process. */
export const createNativeServices = () => {
  const clock = { getTime: () => Date.now() };
  const appLifecycle = createAppLifecycle();
  const keyValueStore = createKeyValueStore();

  return {
    platformName: Platform.OS,
    usageSources: createUsageSources({
      httpClient: createHttpClient(),
      clock,
    }),
    credentialStore,
    keyValueStore,
    notifier: createNotifier({ clock, keyValueStore }),
    networkMonitor: createNetworkMonitor(appLifecycle),
    appLifecycle,
    clock,
    systemSettings: {
      uses24HourClock,
      openSettings: () => Linking.openSettings(),
    },
    haptics,
    webData: { clearWebData },
    LoginView: LazyLoginView,
    ...createPlatformServices(),
  };
};
