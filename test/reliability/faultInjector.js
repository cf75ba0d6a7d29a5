import { drainMicrotasks } from "@test/support/asyncControl";
import { INJECTED_ERROR } from "@test/support/serviceFaults";

const METHODS_BY_SERVICE = {
  credentialStore: [
    "getCredential",
    "setCredential",
    "removeCredential",
    "clearCredentials",
  ],
  keyValueStore: ["getItem", "setItem", "removeItem", "getAllKeys"],
  notifier: [
    "schedule",
    "fireNow",
    "cancel",
    "listNotifications",
    "getPermission",
  ],
  widgetBridge: ["publishSnapshot"],
};

/** Routes each call through handleCall(callName, runCall). Returns the function that undoes it. */
const interceptCalls = (services, handleCall) => {
  const restoreFunctions = Object.entries(METHODS_BY_SERVICE).flatMap(
    ([serviceName, methodNames]) =>
      methodNames.map((methodName) => {
        const service = services[serviceName];
        const callMethod = service[methodName];
        service[methodName] = (...args) =>
          handleCall(methodName, () => callMethod(...args));
        return () => {
          service[methodName] = callMethod;
        };
      }),
  );
  return () => restoreFunctions.forEach((restoreMethod) => restoreMethod());
};

/**
 * Runs runOperation with a fault at its keychain, storage, notifier or widget call number
 * callIndex. With faultKind "failure", that call rejects. With "termination", that call and
 * all later ones have no effect and never settle. Resolves to the faulty call's name, or
 * to undefined if the operation made fewer calls.
 */
export const runWithFault = async (
  services,
  { faultKind, callIndex },
  runOperation,
) => {
  const callNames = [];
  const restoreServices = interceptCalls(services, (callName, runCall) => {
    const index = callNames.push(callName) - 1;
    if (faultKind === "termination" && index >= callIndex) {
      return new Promise(() => {});
    }
    return index === callIndex ? Promise.reject(INJECTED_ERROR) : runCall();
  });

  try {
    const operation = runOperation();
    await (faultKind === "termination"
      ? Promise.race([operation, drainMicrotasks()])
      : operation);
  } catch (error) {
    if (error !== INJECTED_ERROR) {
      throw error;
    }
  } finally {
    restoreServices();
  }
  return callNames[callIndex];
};
