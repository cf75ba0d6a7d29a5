import { createAsyncEmitter } from "./asyncEmitter";

export const createFakeAppLifecycle = () => {
  const emitter = createAsyncEmitter();
  let isForeground = true;

  return {
    isForeground: () => isForeground,
    subscribe: emitter.subscribe,

    setForeground: async (nextIsForeground) => {
      if (nextIsForeground !== isForeground) {
        isForeground = nextIsForeground;
        await emitter.emit(isForeground);
      }
    },
  };
};
