import { StyleSheet, View } from "react-native";
import UsageBar from "@components/UsageBar";
import AccountLabel from "@components/widgets/AccountLabel";
import LiveText from "@components/widgets/LiveText";
import {
  formatFetchAge,
  formatTaggedPercent,
  showsOldestAge,
} from "@components/widgets/widgetContent";
import WidgetFrame from "@components/widgets/WidgetFrame";
import {
  describeAccount,
  describeList,
} from "@components/widgets/widgetLabels";
import { widgetStyles } from "@components/widgets/widgetStyles";
import WidgetText from "@components/widgets/WidgetText";
import { getWidgetLimit } from "@domain/widgetTimeline";
import OverflowBadge from "../OverflowBadge";

const VISIBLE_ROW_COUNT = 2;

const SmartStackWidget = ({ name, entry }) => (
  <WidgetFrame
    name={name}
    getLabel={(clock) =>
      describeList(entry.accounts, VISIBLE_ROW_COUNT, (account) =>
        describeAccount(account, clock),
      )
    }
    style={styles.frame}
  >
    <View style={widgetStyles.row}>
      <LiveText
        style={widgetStyles.fill}
        formatText={(clock) =>
          showsOldestAge(entry)
            ? formatFetchAge(entry.oldestFetchedAt, clock)
            : "5-hour left"
        }
      />
      <OverflowBadge count={entry.accounts.length - VISIBLE_ROW_COUNT} />
    </View>
    {entry.accounts.slice(0, VISIBLE_ROW_COUNT).map((account) => (
      <View key={account.id} style={widgetStyles.row}>
        <AccountLabel account={account} style={widgetStyles.fill} />
        <WidgetText variant="label">{formatTaggedPercent(account)}</WidgetText>
        <UsageBar {...getWidgetLimit(account)} style={styles.bar} />
      </View>
    ))}
  </WidgetFrame>
);

const styles = StyleSheet.create({
  frame: { width: 224, height: 84, gap: 5 },
  bar: { width: 40 },
});

export default SmartStackWidget;
