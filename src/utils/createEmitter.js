/** `emit` calls the listeners synchronously and returns their results. */
export const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (event) => [...listeners].map((listener) => listener(event)),
    hasListeners: () => listeners.size > 0,
  };
};
