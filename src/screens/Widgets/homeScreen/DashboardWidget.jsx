import { StyleSheet, View } from "react-native";
import PercentText from "@components/PercentText";
import ProviderTile from "@components/ProviderTile";
import AccountRing from "@components/widgets/AccountRing";
import { useIsNarrowScreen } from "@components/widgets/useIsNarrowScreen";
import { widgetStyles } from "@components/widgets/widgetStyles";
import WidgetText from "@components/widgets/WidgetText";
import { getWidgetLimit } from "@domain/widgetTimeline";
import ListWidget from "./ListWidget";

const DashboardCell = ({ account }) => {
  const ringSize = useIsNarrowScreen() ? 49 : 54;
  const { left } = getWidgetLimit(account);
  return (
    <View style={widgetStyles.centered}>
      <AccountRing account={account} size={ringSize}>
        <PercentText
          left={left}
          size={ringSize * (left === 100 ? 0.27 : 0.31)}
        />
      </AccountRing>
      <ProviderTile provider={account.provider} size={17} />
      <WidgetText variant="label" size={11} style={styles.name}>
        {account.name}
      </WidgetText>
    </View>
  );
};

const DashboardWidget = ({ name, entry }) => (
  <ListWidget
    name={name}
    entry={entry}
    title="5-hour left"
    isHorizontal
    renderItem={(account) => <DashboardCell account={account} />}
  />
);

const styles = StyleSheet.create({
  name: { paddingHorizontal: 1 },
});

export default DashboardWidget;
