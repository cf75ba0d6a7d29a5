import { StyleSheet } from "react-native";
import Gauge from "@components/Gauge";
import AccountLabel from "@components/widgets/AccountLabel";
import AgeText from "@components/widgets/AgeText";
import LiveText from "@components/widgets/LiveText";
import {
  formatLimitCaption,
  getGaugeAccount,
} from "@components/widgets/widgetContent";
import WidgetFrame from "@components/widgets/WidgetFrame";
import { describeAccount } from "@components/widgets/widgetLabels";
import { widgetStyles } from "@components/widgets/widgetStyles";
import { getWidgetLimit } from "@domain/widgetTimeline";
import { SHORT_WINDOW_LABELS } from "@domain/windows";

const GaugeWidget = ({ name, entry }) => {
  const account = getGaugeAccount(entry);
  const limit = getWidgetLimit(account);
  return (
    <WidgetFrame
      name={name}
      getLabel={(clock) => describeAccount(account, clock)}
      style={widgetStyles.centered}
    >
      <AccountLabel account={account} style={styles.name} />
      <Gauge
        size={account.showsAge ? 80 : 94}
        label={
          limit.left !== null && `${SHORT_WINDOW_LABELS[limit.window]} left`
        }
        {...limit}
      />
      <LiveText
        formatText={(clock) =>
          formatLimitCaption(account, limit, clock, "Refills in ")
        }
      />
      <AgeText account={account} />
    </WidgetFrame>
  );
};

const styles = StyleSheet.create({
  name: { maxWidth: "100%" },
});

export default GaugeWidget;
