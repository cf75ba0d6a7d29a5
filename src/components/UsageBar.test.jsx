import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { lightColors } from "@assets/colors";
import { advanceTimers } from "@test/support/renderApp";
import UsageBar from "./UsageBar";

const getFillStyle = () =>
  StyleSheet.flatten(screen.toJSON().children[0].props.style);

const getFillPercent = () => parseFloat(getFillStyle().width);

const changeValue = (initialLeft, left) => {
  render(<UsageBar left={initialLeft} level="normal" />);
  screen.rerender(<UsageBar left={left} level="normal" />);
};

test("shows its first value without an animation", () => {
  render(<UsageBar left={80} level="normal" />);

  expect(getFillPercent()).toBe(80);
});

test("animates to a new value", async () => {
  changeValue(80, 40);

  await advanceTimers(100);
  expect(getFillPercent()).toBeLessThan(80);
  expect(getFillPercent()).toBeGreaterThan(40);

  await advanceTimers();
  expect(getFillPercent()).toBe(40);
});

test("shows a new value at once with Reduce Motion on", async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  changeValue(80, 40);

  await advanceTimers(0);

  expect(getFillPercent()).toBe(40);
});

test.each([
  [{ level: "low" }, "low"],
  [{ level: "critical" }, "critical"],
  [{ level: "critical", isDimmed: true }, "dimmed"],
])("with %j has the color %s", (meterProps, colorName) => {
  render(<UsageBar left={10} {...meterProps} />);

  expect(getFillStyle().backgroundColor).toBe(lightColors[colorName]);
});
