export const createFakeWebData = () => {
  let clearCount = 0;

  return {
    clearWebData: async () => {
      clearCount += 1;
    },

    getClearCount: () => clearCount,
  };
};
