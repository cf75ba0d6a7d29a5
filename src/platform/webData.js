import { leewayModule } from "./nativeModule";

let previousOperation = Promise.resolve();

/**
 * Deletes the web view's cookies, storage and caches. Calls run in order, so when one
 * resolves, no earlier call can still delete the data of a login that starts next.
 */
export const clearWebData = () => {
  const operation = previousOperation.then(() => leewayModule.clearWebData());
  previousOperation = operation.catch(() => {});
  return operation;
};
