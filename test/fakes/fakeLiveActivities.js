export const createFakeLiveActivities = (deviceState, platformName) => {
  const listOtherAccountIds = (accountId) =>
    deviceState.countdownAccountIds.filter((id) => id !== accountId);

  return {
    getStatus: async () => ({
      isAvailable: platformName === "ios",
      accountIds: deviceState.countdownAccountIds,
    }),
    startCountdown: async (accountId) => {
      deviceState.countdownAccountIds = [
        ...listOtherAccountIds(accountId),
        accountId,
      ];
    },
    stopCountdown: async (accountId) => {
      deviceState.countdownAccountIds = listOtherAccountIds(accountId);
    },
  };
};
