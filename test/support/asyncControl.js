import {
  setImmediate as waitForImmediate,
  setTimeout as waitForTimeout,
} from "node:timers/promises";

export const createDeferred = () => {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
};

/** Resolves when the app can make no more progress: the fakes use microtasks only. */
export const drainMicrotasks = () => waitForImmediate();

/** Polls in real time, also under fake timers. */
export const waitUntil = async (checkCondition) => {
  while (!checkCondition()) {
    await waitForTimeout(1);
  }
};
