import moment from "moment";

const groupByDay = (points) => {
  const days = [];
  let dayEndsAt = -Infinity;
  for (const point of points) {
    if (point.time > dayEndsAt) {
      dayEndsAt = moment(point.time).endOf("day").valueOf();
      days.push([]);
    }
    days.at(-1).push(point);
  }
  return days;
};

export const findLowestPoint = (points) =>
  points.reduce((lowest, point) => (point.left < lowest.left ? point : lowest));

/**
 * Reduces a series to one vertical range per local day, from its highest to its lowest value.
 * Weeks of 5-hour windows have too many resets to read as a line.
 */
export const reduceToDailyRanges = (series) => {
  const days = groupByDay(series.points);
  const ranges = days.map((points) => {
    const noon = moment(points[0].time).hour(12).startOf("hour").valueOf();
    return [
      { time: noon, left: Math.max(...points.map(({ left }) => left)) },
      { time: noon, left: findLowestPoint(points).left },
    ];
  });
  return { ...series, segments: [], gaps: [], ranges };
};
