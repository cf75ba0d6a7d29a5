import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { StyleSheet, View } from "react-native";
import { radii } from "@assets/layout";
import AppIcon from "../AppIcon";
import StatusIcon from "./StatusIcon";
import { monochromeColors } from "./widgetColors";
import { formatTaggedPercent } from "./widgetContent";
import { CIRCULAR_SIZE, widgetStyles } from "./widgetStyles";
import WidgetText from "./WidgetText";

const SyncWidget = ({ account }) => (
  <View style={[widgetStyles.centered, styles.circle]}>
    <AppIcon icon={RefreshCw} />
    <View style={widgetStyles.tightRow}>
      <StatusIcon account={account} size={9} />
      <WidgetText variant="label" size={11}>
        {formatTaggedPercent(account)}
      </WidgetText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  circle: {
    width: CIRCULAR_SIZE,
    height: CIRCULAR_SIZE,
    borderRadius: radii.pill,
    backgroundColor: monochromeColors.track,
  },
});

export default SyncWidget;
