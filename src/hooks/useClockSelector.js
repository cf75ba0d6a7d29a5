import { selectClock } from "@redux/selectors";
import { useDeepSelector } from "./useDeepSelector";

/** Derives a value from { now, uses24HourClock }, and renders again only when it changes. */
export const useClockSelector = (selector) =>
  useDeepSelector((state) => selector(selectClock(state)));
