import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo, Animated, Easing } from "react-native";

const DEFAULT_DURATION_MS = 220;

/** Animates `animatedValue` to `toValue`, or sets it at once with Reduce Motion on. */
export const animateValue = async (
  animatedValue,
  toValue,
  durationMs = DEFAULT_DURATION_MS,
) => {
  if (await AccessibilityInfo.isReduceMotionEnabled()) {
    animatedValue.setValue(toValue);
    return;
  }
  Animated.timing(animatedValue, {
    toValue,
    duration: durationMs,
    easing: Easing.out(Easing.cubic),
    // The native driver supports neither widths nor SVG attributes.
    useNativeDriver: false,
  }).start();
};

/** Returns an Animated.Value that follows `target`. */
export const useAnimatedTarget = (
  target,
  { initialValue = target, durationMs } = {},
) => {
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  const previousTargetRef = useRef(initialValue);

  useEffect(() => {
    if (previousTargetRef.current !== target) {
      previousTargetRef.current = target;
      animateValue(animatedValue, target, durationMs);
    }
  }, [animatedValue, target, durationMs]);

  return animatedValue;
};
