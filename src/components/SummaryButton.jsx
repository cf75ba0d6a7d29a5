import { View } from "react-native";
import AppPressable from "./AppPressable";

/** A button around meters and abbreviated values, which screen readers get as one `summary`. */
const SummaryButton = ({ summary, style, children, ...pressableProps }) => (
  <AppPressable {...pressableProps}>
    <View role="img" aria-label={summary} collapsable={false} style={style}>
      {children}
    </View>
  </AppPressable>
);

export default SummaryButton;
