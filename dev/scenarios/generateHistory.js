import { DAY_MS, HOUR_MS, MINUTE_MS, parseIsoTime } from "@domain/time";
import { WINDOW_DURATIONS_MS } from "@domain/windows";

const HISTORY_DURATION_MS = 90 * DAY_MS;
const STEP_MS = 15 * MINUTE_MS;
// Relative activity, from Sunday to Saturday.
const WEEKDAY_WEIGHTS = [0.2, 0.9, 1, 0.7, 1, 0.8, 0.3];
// A period with no sync, so that the charts have a gap to show.
const GAP_START_AGE_MS = 22 * DAY_MS;
const GAP_END_AGE_MS = 20 * DAY_MS;

/** The Park-Miller generator: seeded, so that screenshots are repeatable. */
const createRandom = (seed) => {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
};

/** Returns ascending steps, each with an activity level from 0 to 1. */
const generateSteps = ({ usage, historyProfile }, lastSyncAt, getRandom) => {
  const currentWindowStart =
    parseIsoTime(usage.five.resetsAt) - WINDOW_DURATIONS_MS.five_hour;
  const steps = [];
  for (let ageMs = HISTORY_DURATION_MS; ageMs >= 0; ageMs -= STEP_MS) {
    const time = lastSyncAt - ageMs;
    const date = new Date(time);
    const hour = date.getHours();
    const dayWeight = WEEKDAY_WEIGHTS[date.getDay()];
    const isActive =
      time >= currentWindowStart ||
      (hour >= historyProfile.startHour && hour < historyProfile.endHour);
    steps.push({
      time,
      ageMs,
      activity: isActive ? dayWeight * getRandom() ** 2 : 0,
    });
  }
  return steps;
};

/**
 * Returns one limit's value at each step. A window's usage is distributed in proportion
 * to activity; the current window ends at `limit.left`, earlier ones at `getUsedPercent`.
 */
const generateValues = (steps, limit, durationMs, getUsedPercent) => {
  const currentResetsAt = parseIsoTime(limit.resetsAt);
  const values = [];
  for (
    let resetsAt = currentResetsAt;
    resetsAt > steps[0].time;
    resetsAt -= durationMs
  ) {
    const activities = steps
      .filter(({ time }) => time >= resetsAt - durationMs && time < resetsAt)
      .map(({ activity }) => activity);
    const totalActivity = activities.reduce((sum, value) => sum + value, 0);
    const usedPercent =
      resetsAt === currentResetsAt
        ? 100 - limit.left
        : getUsedPercent(totalActivity);

    let left = 100;
    const windowValues = activities.map((activity) => {
      if (activity > 0) {
        left -= (usedPercent * activity) / totalActivity;
      }
      return {
        leftPercent: Math.max(0, Math.round(left)),
        resetsAt: totalActivity > 0 ? resetsAt : null,
      };
    });
    values.unshift(...windowValues);
  }
  return values;
};

const isSynced = ({ ageMs }) =>
  (ageMs < DAY_MS || ageMs % HOUR_MS === 0) &&
  (ageMs > GAP_START_AGE_MS || ageMs < GAP_END_AGE_MS);

/** Generates 90 days of samples that end at the scenario account's `usage`, at `lastSyncAt`. */
export const generateHistory = (account, lastSyncAt) => {
  const { weeklyUsedPercent } = account.historyProfile;
  const getRandom = createRandom(weeklyUsedPercent);
  const steps = generateSteps(account, lastSyncAt, getRandom);
  const fiveHourValues = generateValues(
    steps,
    account.usage.five,
    WINDOW_DURATIONS_MS.five_hour,
    (totalActivity) => totalActivity * (5 + 10 * getRandom()),
  );
  const weeklyValues = generateValues(
    steps,
    account.usage.week,
    WINDOW_DURATIONS_MS.weekly,
    () => weeklyUsedPercent * (0.65 + 0.55 * getRandom()),
  );

  return steps.flatMap((step, index) =>
    isSynced(step)
      ? {
          fetchedAt: step.time,
          five_hour: fiveHourValues[index],
          weekly: weeklyValues[index],
        }
      : [],
  );
};
