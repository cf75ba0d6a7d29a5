export const createFakeClock = (deviceState) => ({
  getTime: () => deviceState.fixedTime ?? Date.now(),

  /** Stops the clock at `time` (epoch milliseconds). With null, it follows Date again. */
  setTime: (time) => {
    if (time !== null && !Number.isFinite(time)) {
      throw new TypeError(
        `Invalid time: expected epoch milliseconds or null, received ${time}`,
      );
    }
    deviceState.fixedTime = time;
  },
});
