import { act, render } from "@testing-library/react-native";
import App from "../../App";

export const IPHONE_METRICS = {
  frame: { x: 0, y: 0, width: 393, height: 852 },
  insets: { top: 59, bottom: 34, left: 0, right: 0 },
};

const LONGEST_ANIMATION_MS = 600;

// Animations and login polling run on timers, which must fire inside act().
beforeEach(() => jest.useFakeTimers());

/** Runs pending promises, and the timers that are due within `durationMs`. */
export const advanceTimers = (durationMs = LONGEST_ANIMATION_MS) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Mounts the real screens over an app from startTestApp. */
export const renderApp = async ({ store, services }, renderOptions) => {
  render(
    <App store={store} services={services} initialMetrics={IPHONE_METRICS} />,
    renderOptions,
  );
  await advanceTimers();
};
