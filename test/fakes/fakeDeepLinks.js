import { createAsyncEmitter } from "./asyncEmitter";

export const createFakeDeepLinks = () => {
  const emitter = createAsyncEmitter();
  let initialUrl = null;

  return {
    getInitialUrl: async () => {
      const url = initialUrl;
      initialUrl = null;
      return url;
    },
    subscribe: emitter.subscribe,

    setInitialUrl: (url) => {
      initialUrl = url;
    },
    openUrl: async (url) => {
      await emitter.emit(url);
    },
  };
};
