import { useClockSelector } from "@hooks/useClockSelector";
import WidgetText from "./WidgetText";

/** Displays `formatText(clock)`, so that a clock tick renders this text and not its widget. */
const LiveText = ({ formatText, ...textProps }) => {
  const text = useClockSelector(formatText);
  return <WidgetText {...textProps}>{text}</WidgetText>;
};

export default LiveText;
