import moment from "moment";
import { findLowestPoint } from "@domain/dailyRanges";
import { DAY_MS } from "@domain/time";
import {
  formatClockTime,
  formatDate,
  formatDayAndTime,
  formatWeekday,
} from "@domain/timeText";
import { WINDOW_TITLES } from "@domain/windows";

const DATE_TICK_COUNT = 4;

const getTickInterval = (spanMs) => {
  if (spanMs <= DAY_MS) {
    return { step: 2, unit: "hour", formatLabel: formatClockTime };
  }
  if (spanMs <= 8 * DAY_MS) {
    return { step: 1, unit: "day", formatLabel: formatWeekday };
  }
  return {
    step: Math.ceil(spanMs / DAY_MS / DATE_TICK_COUNT),
    unit: "day",
    formatLabel: formatDate,
  };
};

/** Returns { time, label } for whole local hours or days inside the series' period. */
export const listTimeTicks = ({ startTime, endTime }, uses24HourClock) => {
  const { step, unit, formatLabel } = getTickInterval(endTime - startTime);
  const ticks = [];
  const cursor = moment(startTime)
    .startOf(unit)
    .add(Math.ceil(step / 2), unit);
  while (cursor.isBefore(endTime)) {
    const time = cursor.valueOf();
    ticks.push({ time, label: formatLabel(time, uses24HourClock) });
    cursor.add(step, unit);
  }
  return ticks;
};

export const describePoint = ({ time, left }, clock) =>
  `${left}% left, ${formatDayAndTime(time, clock)}`;

/** Returns the chart as sentences for screen readers. */
export const summarizeSeries = ({ points }, window, clock) => {
  const lowestPoint = findLowestPoint(points);
  return [
    `${WINDOW_TITLES[window]} usage chart`,
    `First: ${describePoint(points[0], clock)}`,
    `Lowest: ${describePoint(lowestPoint, clock)}`,
    `Latest: ${describePoint(points.at(-1), clock)}`,
  ].join(". ");
};
