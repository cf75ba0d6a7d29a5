import Clock from "lucide-react-native/icons/clock";
import { StyleSheet, View } from "react-native";
import { LEVEL_TEXT_COLORS } from "@assets/colors";
import AccountLabel from "@components/widgets/AccountLabel";
import LiveText from "@components/widgets/LiveText";
import {
  findAccount,
  formatCountdown,
} from "@components/widgets/widgetContent";
import { describeReset } from "@components/widgets/widgetLabels";
import { widgetStyles } from "@components/widgets/widgetStyles";
import WidgetText from "@components/widgets/WidgetText";
import { getWidgetLimit } from "@domain/widgetTimeline";
import { WINDOW_METER_LABELS } from "@domain/windows";
import ListWidget from "./ListWidget";

const PLACEHOLDER = {
  icon: Clock,
  title: "No refills due",
  message: "A limit appears here once you use it",
};

const listAccountResets = (entry) =>
  entry.resets.map(({ accountId, window }) => {
    const account = findAccount(entry, accountId);
    return {
      id: `${accountId} ${window}`,
      account,
      limit: getWidgetLimit(account, window),
    };
  });

const renderReset = ({ account, limit }) => (
  <View style={widgetStyles.row}>
    <AccountLabel account={account} style={widgetStyles.fill} />
    <WidgetText style={styles.limit}>
      {`${WINDOW_METER_LABELS[limit.window]} · `}
      <WidgetText
        color={
          limit.isDimmed ? "secondaryText" : LEVEL_TEXT_COLORS[limit.level]
        }
      >
        {`${limit.left}% left`}
      </WidgetText>
    </WidgetText>
    <LiveText
      variant="label"
      style={styles.countdown}
      formatText={(clock) => formatCountdown(limit, clock)}
    />
  </View>
);

const ResetCountdownWidget = ({ name, entry }) => (
  <ListWidget
    name={name}
    entry={entry}
    title="Next refills"
    items={listAccountResets(entry)}
    capacity={4}
    renderItem={renderReset}
    describeItem={describeReset}
    placeholder={PLACEHOLDER}
  />
);

const styles = StyleSheet.create({
  limit: { width: 104 },
  countdown: { width: 54, textAlign: "right", fontVariant: ["tabular-nums"] },
});

export default ResetCountdownWidget;
