import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { StyleSheet, View } from "react-native";
import { PROVIDER_ICONS } from "@assets/providerIcons";
import { formatPercent } from "@domain/usageText";
import { getDisplayName } from "@domain/widgetText";
import { getWidgetLimit } from "@domain/widgetTimeline";
import { WINDOWS, SHORT_WINDOW_LABELS } from "@domain/windows";
import AppIcon from "../AppIcon";
import AgeText from "./AgeText";
import LiveText from "./LiveText";
import { formatLimitCaption } from "./widgetContent";
import { widgetStyles } from "./widgetStyles";
import WidgetText from "./WidgetText";

const TwoLineWidget = ({ account }) => (
  <View style={styles.widget}>
    <View style={widgetStyles.row}>
      <AppIcon
        icon={PROVIDER_ICONS[account.provider]}
        size={13}
        strokeWidth={3}
      />
      <WidgetText variant="label" size={14} style={widgetStyles.fill}>
        {getDisplayName(account)}
      </WidgetText>
      <AgeText account={account} />
      <AppIcon icon={RefreshCw} size={13} />
    </View>
    {WINDOWS.map((window) => getWidgetLimit(account, window)).map((limit) => (
      <View key={limit.window} style={widgetStyles.tightRow}>
        <WidgetText size={13} style={styles.window}>
          {SHORT_WINDOW_LABELS[limit.window]}
        </WidgetText>
        <WidgetText
          variant="label"
          color={limit.isDimmed ? "secondaryText" : "text"}
        >
          {formatPercent(limit.left)}
        </WidgetText>
        <LiveText
          color="text"
          style={widgetStyles.trailingText}
          formatText={(clock) => formatLimitCaption(account, limit, clock)}
        />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  widget: { gap: 3 },
  window: { width: 24 },
});

export default TwoLineWidget;
