import { StyleSheet, View } from "react-native";
import { PROVIDER_ICONS } from "@assets/providerIcons";
import { NO_VALUE } from "@domain/usageText";
import { getWidgetLimit } from "@domain/widgetTimeline";
import AppIcon from "../AppIcon";
import AccountRing from "./AccountRing";
import { CIRCULAR_SIZE, widgetStyles } from "./widgetStyles";
import WidgetText from "./WidgetText";

/** The circular gauge on the Lock Screen and on watch faces. */
const CircularGauge = ({ account }) => (
  <AccountRing account={account} size={CIRCULAR_SIZE}>
    <View style={widgetStyles.tightRow}>
      <AppIcon
        icon={PROVIDER_ICONS[account.provider]}
        size={10}
        strokeWidth={3}
      />
      <WidgetText variant="label" size={11}>
        {account.shortName}
      </WidgetText>
    </View>
    <WidgetText variant="title" size={20} style={styles.value}>
      {getWidgetLimit(account).left ?? NO_VALUE}
    </WidgetText>
  </AccountRing>
);

const styles = StyleSheet.create({
  value: { marginVertical: -2, fontWeight: "700" },
});

export default CircularGauge;
