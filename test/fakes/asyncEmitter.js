/** An event emitter whose `emit` resolves to the listeners' results once all have settled. */
export const createAsyncEmitter = () => {
  const listeners = new Set();

  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (event) =>
      Promise.all(Array.from(listeners).map((listener) => listener(event))),
    hasListeners: () => listeners.size > 0,
  };
};
