export const createFakeHaptics = () => {
  const triggeredTypes = [];

  return {
    trigger: (type) => {
      triggeredTypes.push(type);
    },

    getTriggeredTypes: () => [...triggeredTypes],
  };
};
