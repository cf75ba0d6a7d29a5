/** Returns a function that runs async tasks one at a time and resolves to each task's result. */
export const createSerialQueue = () => {
  let lastTask = Promise.resolve();
  return (runTask) => {
    lastTask = lastTask.then(runTask, runTask);
    return lastTask;
  };
};
