import AppText from "./AppText";
import PercentText from "./PercentText";
import Ring from "./Ring";

const MIN_LABEL_FONT_SIZE = 11;

/** A ring with its value and the name of its window. */
const Gauge = ({ size, label, left, level, isDimmed }) => {
  const labelFontSize = Math.max(MIN_LABEL_FONT_SIZE, size * 0.1);
  return (
    <Ring size={size} left={left} level={level} isDimmed={isDimmed}>
      <PercentText
        left={left}
        size={size * (left === 100 ? 0.25 : 0.29)}
        color={left === 0 && !isDimmed ? "critical" : "text"}
      />
      <AppText
        color="secondaryText"
        allowFontScaling={false}
        style={{ fontSize: labelFontSize, lineHeight: labelFontSize * 1.2 }}
      >
        {label}
      </AppText>
    </Ring>
  );
};

export default Gauge;
