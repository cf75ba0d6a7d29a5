export const createFakeSystemSettings = (deviceState) => {
  let openSettingsCount = 0;

  return {
    uses24HourClock: () => deviceState.uses24HourClock,
    openSettings: async () => {
      openSettingsCount += 1;
    },

    set24HourClock: (uses24HourClock) => {
      deviceState.uses24HourClock = uses24HourClock;
    },
    getOpenSettingsCount: () => openSettingsCount,
  };
};
