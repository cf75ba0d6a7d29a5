import { getMeterColorName } from "@assets/colors";
import { useAnimatedTarget } from "./useAnimatedTarget";
import { useColors } from "./useColors";

const METER_ANIMATION_MS = 500;

/** Returns the animated percentage and the colors of a gauge or bar. `left` can be null. */
export const useMeter = ({ left, level, isDimmed }) => {
  const colors = useColors();
  return {
    animatedLeft: useAnimatedTarget(left ?? 0, {
      durationMs: METER_ANIMATION_MS,
    }),
    fillColor: colors[getMeterColorName({ level, isDimmed })],
    trackColor: colors.track,
  };
};
