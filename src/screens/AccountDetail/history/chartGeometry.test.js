import {
  createAreaPath,
  createLinePath,
  createScale,
  findNearestPoint,
  PLOT_HEIGHT,
} from "./chartGeometry";

const WIDTH = 300;
const scale = createScale({ startTime: 1000, endTime: 2000 }, WIDTH);
const unitScale = { getX: (time) => time, getY: (left) => 100 - left };
const points = [
  { time: 10, left: 90 },
  { time: 20, left: 60 },
];

test("keeps the first and the last time inside the plot", () => {
  expect(scale.getX(1000)).toBeGreaterThan(0);
  expect(scale.getX(1500)).toBe(WIDTH / 2);
  expect(scale.getX(2000)).toBeLessThan(WIDTH);
});

test("draws 100% above 0%, with 50% at half height", () => {
  expect(scale.getY(100)).toBeLessThan(scale.getY(0));
  expect(scale.getY(50)).toBe(PLOT_HEIGHT / 2);
});

test("converts an x coordinate back to its time", () => {
  expect(scale.getTime(scale.getX(1250))).toBeCloseTo(1250, 0);
});

test("does not connect one segment's line to the next", () => {
  const path = createLinePath([points, [{ time: 30, left: 100 }]], unitScale);

  expect(path).toBe("M10 10L20 40h0M30 0h0");
});

test("closes a segment's area along 0%", () => {
  expect(createAreaPath([points], unitScale)).toBe("M10 10L20 40V100H10Z");
});

test.each([
  [-5, 10],
  [14, 10],
  [16, 20],
  [99, 20],
])("the point nearest to time %i is at %i", (time, expectedTime) => {
  expect(findNearestPoint(points, time).time).toBe(expectedTime);
});
