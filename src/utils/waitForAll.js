/** Like Promise.all, but rejects only after every promise has settled. */
export const waitForAll = async (promises) => {
  await Promise.allSettled(promises);
  return Promise.all(promises);
};
