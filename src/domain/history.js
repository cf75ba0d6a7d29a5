import { DAY_MS, HOUR_MS, MINUTE_MS } from "./time";

const RETENTION_MS = 90 * DAY_MS;
const FULL_RESOLUTION_MS = 7 * DAY_MS;
const RECENT_BUCKET_MS = 5 * MINUTE_MS;

/** Combines one account's snapshots into { fetchedAt, five_hour, weekly }. */
export const createSample = (accountSnapshots) => ({
  fetchedAt: accountSnapshots[0].fetchedAt,
  ...Object.fromEntries(
    accountSnapshots.map(({ window, leftPercent, resetsAt }) => [
      window,
      leftPercent === null ? null : { leftPercent, resetsAt },
    ]),
  ),
});

/** Adds `sample`, and keeps the last sample per 5 minutes for a week and per hour for 90 days. */
export const appendSample = (samples, sample) => {
  const now = sample.fetchedAt;
  const retainedSamples = [...samples, sample]
    .filter(({ fetchedAt }) => now - fetchedAt <= RETENTION_MS)
    .sort((first, second) => first.fetchedAt - second.fetchedAt);

  return retainedSamples.filter(({ fetchedAt }, index) => {
    const nextSample = retainedSamples[index + 1];
    const bucketMs =
      now - fetchedAt > FULL_RESOLUTION_MS ? HOUR_MS : RECENT_BUCKET_MS;
    return (
      !nextSample ||
      Math.floor(nextSample.fetchedAt / bucketMs) !==
        Math.floor(fetchedAt / bucketMs)
    );
  });
};
