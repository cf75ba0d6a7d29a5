import AppText from "@components/AppText";

/** Axis labels have fixed positions, so they keep their size; the touch readout scales. */
const AxisLabel = ({ text, style }) => (
  <AppText
    variant="footnote"
    color="secondaryText"
    allowFontScaling={false}
    style={style}
  >
    {text}
  </AppText>
);

export default AxisLabel;
