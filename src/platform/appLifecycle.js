import { AppState } from "react-native";
import { createEmitter } from "@utils/createEmitter";

export const createAppLifecycle = () => {
  const emitter = createEmitter();
  let isForeground = AppState.currentState === "active";

  AppState.addEventListener("change", (appState) => {
    // iOS reports "inactive" under Control Center and system alerts, which is no change.
    const oppositeState = isForeground ? "background" : "active";
    if (appState === oppositeState) {
      isForeground = !isForeground;
      emitter.emit(isForeground);
    }
  });

  return {
    isForeground: () => isForeground,
    subscribe: emitter.subscribe,
  };
};
