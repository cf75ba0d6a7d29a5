import { AppState } from "react-native";

export const createAppLifecycle = () => {
  const listeners = new Set();
  let isForeground = AppState.currentState === "active";

  AppState.addEventListener("change", (appState) => {
    // iOS reports "inactive" under Control Center and system alerts, which is no change.
    const oppositeState = isForeground ? "background" : "active";
    if (appState === oppositeState) {
      isForeground = !isForeground;
      listeners.forEach((listener) => listener(isForeground));
    }
  });

  return {
    isForeground: () => isForeground,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
