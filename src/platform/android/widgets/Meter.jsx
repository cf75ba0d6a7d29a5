import { FlexWidget } from "react-native-android-widget";
import { getMeterColorName } from "@assets/colors";

const Meter = ({ context: { colors }, limit }) => {
  const left = limit.left ?? 0;
  const backgroundColor = colors[getMeterColorName(limit)];
  return (
    <FlexWidget style={{ ...styles.track, backgroundColor: colors.track }}>
      <FlexWidget style={{ ...styles.segment, flex: left, backgroundColor }} />
      <FlexWidget style={{ ...styles.segment, flex: 100 - left }} />
    </FlexWidget>
  );
};

const styles = {
  track: {
    width: "match_parent",
    flexDirection: "row",
    borderRadius: 3.5,
    overflow: "hidden",
  },
  segment: { width: 0, height: 7, borderRadius: 3.5 },
};

export default Meter;
