import { createEmitter } from "@utils/createEmitter";
import { leewayModule } from "../nativeModule";
import { TASK_KEYS } from "./taskKeys";

const emitter = createEmitter();
const pendingOperations = new Set();

/** Resolves when the subscribers have finished the sync. */
export const requestSync = (source) => Promise.all(emitter.emit({ source }));

export const waitForPendingOperations = () =>
  Promise.allSettled([...pendingOperations]);

export const syncRequestEmitter = {
  subscribe: emitter.subscribe,

  /**
   * In the background, React Native pauses timers, the sync timeout included, and Android
   * freezes the process. A worker whose headless task waits for `operation` prevents both.
   */
  runWithBackgroundTime: async (operation) => {
    const pendingOperation = operation();
    pendingOperations.add(pendingOperation);
    leewayModule.scheduleHeadlessTask(TASK_KEYS.backgroundTime, 0);
    try {
      return await pendingOperation;
    } finally {
      pendingOperations.delete(pendingOperation);
    }
  },
};
