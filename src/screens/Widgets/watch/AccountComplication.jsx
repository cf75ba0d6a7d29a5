import { StyleSheet } from "react-native";
import { radii } from "@assets/layout";
import CircularGauge from "@components/widgets/CircularGauge";
import { getGaugeAccount } from "@components/widgets/widgetContent";
import WidgetFrame from "@components/widgets/WidgetFrame";
import { describeAccount } from "@components/widgets/widgetLabels";
import { widgetStyles } from "@components/widgets/widgetStyles";

const AccountComplication = ({ name, entry }) => {
  const account = getGaugeAccount(entry);
  return (
    <WidgetFrame
      name={name}
      getLabel={(clock) => describeAccount(account, clock)}
      color="background"
      style={[widgetStyles.centered, styles.frame]}
    >
      <CircularGauge account={account} />
    </WidgetFrame>
  );
};

const styles = StyleSheet.create({
  frame: { width: 82, height: 82, borderRadius: radii.pill },
});

export default AccountComplication;
