import { Linking } from "react-native";
import { leewayModule } from "./nativeModule";

// iOS resolves nil as undefined.
const consumePendingUrl = async () =>
  (await leewayModule.consumePendingUrl()) ?? null;

/**
 * Returns each URL once. Linking.getInitialURL misses or repeats a URL when the runtime
 * outlives the UI, so SceneDelegate and MainActivity store it before Linking emits its event.
 */
export const deepLinks = {
  getInitialUrl: consumePendingUrl,

  subscribe: (listener) => {
    const subscription = Linking.addEventListener("url", async () => {
      const url = await consumePendingUrl();
      if (url) {
        listener(url);
      }
    });
    return () => subscription.remove();
  },
};
