import { getLevel } from "./levels";

test.each([
  [0, "critical"],
  [10, "critical"],
  [11, "low"],
  [35, "low"],
  [36, "normal"],
  [100, "normal"],
])("%d percent left is %s", (leftPercent, expectedLevel) => {
  expect(getLevel(leftPercent)).toBe(expectedLevel);
});
