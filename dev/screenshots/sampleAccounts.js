const NOW = "2027-01-08T09:41:00Z";

const addHours = (hourCount) =>
  new Date(Date.parse(NOW) + hourCount * 3_600_000).toISOString();

const buildAccount = (provider, name, fiveLeft, weekLeft) => ({
  provider,
  name,
  usage: {
    five: { left: fiveLeft, resetsAt: addHours(3.2) },
    week: { left: weekLeft, resetsAt: addHours(54) },
  },
});

module.exports = { NOW, addHours, buildAccount };
