import { listForecasts } from "@domain/forecast";
import {
  formatApproximateDuration,
  formatClockTime,
  formatLongWeekday,
  getDayOffset,
} from "@domain/timeText";
import { WINDOW_TITLES } from "@domain/windows";

const PERIOD_PHRASES = { day: "a day", hour: "an hour" };

const describeBudget = (budget) => {
  if (!budget) {
    return "Slow down to make it last until the refill.";
  }
  const amount =
    budget.percent < 1 ? "Under 1%" : `About ${Math.round(budget.percent)}%`;
  return `${amount} ${PERIOD_PHRASES[budget.period]} lasts until the refill.`;
};

const describeRunOut = (
  { window, runsOutAt, earlyByMs, budget },
  { now, uses24HourClock },
) => {
  const subject = window === "weekly" ? "May" : "5-hour limit may";
  if (runsOutAt <= now) {
    return {
      title: `${subject} have run out`,
      body: "Sync to see what is left.",
    };
  }
  const timeText =
    window === "five_hour" || getDayOffset(runsOutAt, now) === 0
      ? `at ${formatClockTime(runsOutAt, uses24HourClock)}`
      : formatLongWeekday(runsOutAt);
  return {
    title: `${subject} run out ${timeText}, ${formatApproximateDuration(earlyByMs)} early`,
    body: describeBudget(budget),
  };
};

/** Returns a warning for each limit that may run out, or else one message for those on pace. */
export const listForecastMessages = (usage, clock) => {
  const forecasts = listForecasts(usage);
  const warnings = forecasts
    .filter(({ kind }) => kind === "runs_out")
    .map((forecast) => ({
      tone: "warning",
      ...describeRunOut(forecast, clock),
    }));
  if (
    warnings.length > 0 ||
    forecasts.length === 0 ||
    usage.limits.five_hour?.left === 0
  ) {
    return warnings;
  }
  const subject =
    forecasts.length > 1
      ? "Both limits are"
      : `${WINDOW_TITLES[forecasts[0].window]} limit is`;
  return [
    {
      tone: "success",
      title: `${subject} on pace`,
      body: "At this rate you should reach the refill.",
    },
  ];
};
