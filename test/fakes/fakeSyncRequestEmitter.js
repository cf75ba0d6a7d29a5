import { createAsyncEmitter } from "./asyncEmitter";

export const createFakeSyncRequestEmitter = () => {
  const emitter = createAsyncEmitter();

  return {
    subscribe: emitter.subscribe,
    runWithBackgroundTime: (runTask) => runTask(),

    /** Resolves to the `succeeded` value that the app reports; false with no subscriber. */
    requestSync: async (source = "widget") => {
      const [succeeded = false] = await emitter.emit({ source });
      return succeeded;
    },
  };
};
