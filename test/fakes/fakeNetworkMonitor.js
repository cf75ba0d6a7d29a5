import { createAsyncEmitter } from "./asyncEmitter";

export const createFakeNetworkMonitor = (deviceState) => {
  const emitter = createAsyncEmitter();

  return {
    checkOnline: async () => deviceState.isOnline,
    subscribe: emitter.subscribe,

    setOnline: async (isOnline) => {
      if (isOnline !== deviceState.isOnline) {
        deviceState.isOnline = isOnline;
        await emitter.emit(isOnline);
      }
    },
  };
};
