import { View } from "react-native";
import { useClockSelector } from "@hooks/useClockSelector";

/** Presents a widget as one screen-reader element: `name`, then `getLabel(clock)`. */
const WidgetElement = ({ name, getLabel, ...viewProps }) => {
  const label = useClockSelector(getLabel);
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}. ${label}`}
      {...viewProps}
    />
  );
};

export default WidgetElement;
