import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { View } from "react-native";
import AppIcon from "../AppIcon";
import { widgetStyles } from "./widgetStyles";
import WidgetText from "./WidgetText";

const Placeholder = ({
  icon = CircleQuestionMark,
  title = "No data",
  message = "Check your accounts in Leeway",
}) => (
  <View style={[widgetStyles.grow, widgetStyles.centered]}>
    {icon && <AppIcon icon={icon} size={24} color="normal" />}
    <WidgetText variant="label">{title}</WidgetText>
    <WidgetText numberOfLines={3} style={widgetStyles.centeredText}>
      {message}
    </WidgetText>
  </View>
);

export default Placeholder;
