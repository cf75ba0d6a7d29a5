import { hasRefilled, STALE_AFTER_MS } from "./accountUsage";
import { getForecast } from "./forecast";
import { DAY_MS, HOUR_MS } from "./time";
import { WINDOW_DURATIONS_MS } from "./windows";

// Hourly samples can be almost two hours apart.
const MAX_SAMPLE_GAP_MS = { five_hour: 2 * HOUR_MS, weekly: STALE_AFTER_MS };

// An increase above this many percentage points is a refill before the reported reset time.
const MAX_CORRECTION_POINTS = 5;

const hasResetBetween = (previous, point) =>
  (previous.resetsAt > previous.time && previous.resetsAt <= point.time) ||
  point.left - previous.left > MAX_CORRECTION_POINTS;

/** Splits points into runs of measurements, and the pairs of points around each long gap. */
const splitPoints = (points, window) => {
  const segments = [];
  const gaps = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (!previous || hasResetBetween(previous, point)) {
      segments.push([point]);
    } else if (point.time - previous.time > MAX_SAMPLE_GAP_MS[window]) {
      segments.push([point]);
      gaps.push([previous, point]);
    } else {
      segments.at(-1).push(point);
    }
  });
  return { segments, gaps };
};

const buildSeries = (samples, window, startTime, endTime) => {
  const points = samples
    .filter(
      (sample) =>
        sample[window] &&
        sample.fetchedAt >= startTime &&
        sample.fetchedAt <= endTime,
    )
    .map((sample) => ({
      time: sample.fetchedAt,
      left: sample[window].leftPercent,
      resetsAt: sample[window].resetsAt,
    }))
    .filter(({ time, resetsAt }) => !hasRefilled(resetsAt, time, time));
  return {
    startTime,
    endTime,
    points,
    ...splitPoints(points, window),
    evenPace: null,
    projection: null,
  };
};

/** Extends the window's average rate from the last sync to 0% or to the reset. */
const getProjection = (usage, window, { startTime, endTime }) => {
  const forecast = getForecast(usage, window);
  if (!forecast) {
    return null;
  }
  const { left } = usage.limits[window];
  const projectedUse =
    ((100 - left) * (endTime - startTime)) / (usage.fetchedAt - startTime);
  const endPoint =
    forecast.kind === "runs_out"
      ? { time: forecast.runsOutAt, left: 0 }
      : { time: endTime, left: Math.max(0, 100 - projectedUse) };
  return {
    kind: forecast.kind,
    points: [{ time: usage.fetchedAt, left }, endPoint],
  };
};

/** Returns the chart series for the `dayCount` days before `endTime`. */
export const getPastSeries = (samples, window, dayCount, endTime) =>
  buildSeries(samples, window, endTime - dayCount * DAY_MS, endTime);

/** Returns the chart series for the running window, or null if it has no future reset. */
export const getCurrentSeries = (samples, usage, window) => {
  const endTime = usage.limits[window]?.resetsAt;
  if (!endTime) {
    return null;
  }
  const startTime = Math.min(
    endTime - WINDOW_DURATIONS_MS[window],
    usage.fetchedAt,
  );
  const series = buildSeries(samples, window, startTime, endTime);
  return {
    ...series,
    evenPace: [
      { time: startTime, left: 100 },
      { time: endTime, left: 0 },
    ],
    projection: getProjection(usage, window, series),
  };
};
