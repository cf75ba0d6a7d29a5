import { createSerialQueue } from "@utils/createSerialQueue";
import { leewayModule } from "./nativeModule";

const enqueueTask = createSerialQueue();

/**
 * Deletes the web view's cookies, storage and caches. Calls run in order, so when one
 * resolves, no earlier call can still delete the data of a login that starts next.
 */
export const clearWebData = () =>
  enqueueTask(() => leewayModule.clearWebData());
