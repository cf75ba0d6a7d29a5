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

/** Delays the next call of a service method. Returns the function that lets it run. */
export const delayNextCall = (service, methodName) => {
  const { promise, resolve } = createDeferred();
  const callMethod = service[methodName];
  jest.spyOn(service, methodName).mockImplementationOnce(async (...args) => {
    await promise;
    return callMethod(...args);
  });
  return resolve;
};

export const INJECTED_ERROR = new Error("Injected failure");

export const failNextCall = (service, methodName) =>
  jest.spyOn(service, methodName).mockRejectedValueOnce(INJECTED_ERROR);

export const failEveryCall = (service, methodName) =>
  jest.spyOn(service, methodName).mockRejectedValue(INJECTED_ERROR);
