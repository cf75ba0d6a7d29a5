import { Linking } from "react-native";
import { leewayModule } from "../nativeModule";

/** Gives out each URL once. MainActivity stores it before Linking emits its event. */
export const deepLinks = {
  getInitialUrl: () => leewayModule.consumePendingUrl(),

  subscribe: (listener) => {
    const subscription = Linking.addEventListener("url", async () => {
      const url = await leewayModule.consumePendingUrl();
      if (url) {
        listener(url);
      }
    });
    return () => subscription.remove();
  },
};
