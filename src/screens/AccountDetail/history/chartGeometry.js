export const PLOT_HEIGHT = 124;
export const GRID_PERCENTS = [100, 50, 0];

// Leaves room for the marker of a point at 0% or 100%.
const PLOT_INSET = 7;

const roundCoordinate = (coordinate) => Math.round(coordinate * 10) / 10;

/** Maps between a series' values and the coordinates of a plot that is `width` wide. */
export const createScale = ({ startTime, endTime }, width) => {
  const pixelsPerMs = (width - 2 * PLOT_INSET) / (endTime - startTime);
  return {
    getX: (time) =>
      roundCoordinate(PLOT_INSET + (time - startTime) * pixelsPerMs),
    getY: (left) =>
      roundCoordinate(
        PLOT_INSET + ((100 - left) / 100) * (PLOT_HEIGHT - 2 * PLOT_INSET),
      ),
    getTime: (x) => startTime + (x - PLOT_INSET) / pixelsPerMs,
  };
};

const listCoordinates = (points, { getX, getY }) =>
  points.map(({ time, left }) => `${getX(time)} ${getY(left)}`).join("L");

/** The closing "h0" makes a segment with one point visible as a dot. */
export const createLinePath = (segments, scale) =>
  segments.map((points) => `M${listCoordinates(points, scale)}h0`).join("");

export const createAreaPath = (segments, scale) =>
  segments
    .map(
      (points) =>
        `M${listCoordinates(points, scale)}V${scale.getY(0)}H${scale.getX(points[0].time)}Z`,
    )
    .join("");

export const findNearestPoint = (points, time) =>
  points.reduce((nearest, point) =>
    Math.abs(point.time - time) < Math.abs(nearest.time - time)
      ? point
      : nearest,
  );
