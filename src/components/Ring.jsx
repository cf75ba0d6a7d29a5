import { Animated, StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useMeter } from "@hooks/useMeter";

// Animated adds `collapsable`, a View prop that is not an SVG attribute.
const Arc = ({ collapsable, ...circleProps }) => <Circle {...circleProps} />;
const AnimatedArc = Animated.createAnimatedComponent(Arc);

/** A circular meter around `children`. */
const Ring = ({
  size,
  strokeWidth = size * 0.095,
  left,
  level,
  isDimmed,
  children,
}) => {
  const { animatedLeft, fillColor, trackColor } = useMeter({
    left,
    level,
    isDimmed,
  });
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: "none",
  };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}
      >
        <Circle {...circleProps} stroke={trackColor} />
        {left > 0 && (
          <AnimatedArc
            {...circleProps}
            stroke={fillColor}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={animatedLeft.interpolate({
              inputRange: [0, 100],
              outputRange: [circumference, 0],
            })}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
});

export default Ring;
