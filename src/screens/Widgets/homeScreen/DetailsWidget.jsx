import { StyleSheet, View } from "react-native";
import UsageBar from "@components/UsageBar";
import AccountLabel from "@components/widgets/AccountLabel";
import LiveText from "@components/widgets/LiveText";
import { useIsNarrowScreen } from "@components/widgets/useIsNarrowScreen";
import { formatReset } from "@components/widgets/widgetContent";
import { widgetStyles } from "@components/widgets/widgetStyles";
import WidgetText from "@components/widgets/WidgetText";
import { METERED_PRODUCTS } from "@domain/providers";
import { formatPercent, joinParts } from "@domain/usageText";
import { getWidgetLimit } from "@domain/widgetTimeline";
import {
  WINDOW_METER_LABELS,
  WINDOWS,
  SHORT_WINDOW_LABELS,
} from "@domain/windows";
import ListWidget from "./ListWidget";

const MEDIUM_SIZE_CAPACITY = 2;

const LimitMeter = ({ limit, isAndroid }) => {
  const windowLabels = useIsNarrowScreen()
    ? SHORT_WINDOW_LABELS
    : WINDOW_METER_LABELS;
  return (
    <View style={styles.meter}>
      <View style={styles.meterText}>
        <WidgetText variant="label">{formatPercent(limit.left)}</WidgetText>
        <WidgetText>{windowLabels[limit.window]}</WidgetText>
        <LiveText
          style={widgetStyles.trailingText}
          formatText={(clock) => formatReset(limit, clock, isAndroid)}
        />
      </View>
      <UsageBar {...limit} />
    </View>
  );
};

const DetailsRow = ({ account, isAndroid }) => {
  const productName = METERED_PRODUCTS[account.provider];
  return (
    <>
      <View style={widgetStyles.row}>
        <AccountLabel
          account={account}
          tag={productName}
          isAndroid={isAndroid}
          style={widgetStyles.fill}
        />
        <WidgetText>
          {joinParts(isAndroid && productName, account.note)}
        </WidgetText>
      </View>
      <View style={styles.meters}>
        {WINDOWS.map((window) => (
          <LimitMeter
            key={window}
            limit={getWidgetLimit(account, window)}
            isAndroid={isAndroid}
          />
        ))}
      </View>
    </>
  );
};

const DetailsWidget = ({ name, entry, isAndroid }) => (
  <ListWidget
    name={name}
    entry={entry}
    isAndroid={isAndroid}
    title="Usage left"
    style={entry.accounts.length > MEDIUM_SIZE_CAPACITY && styles.largeFrame}
    renderItem={(account) => (
      <DetailsRow account={account} isAndroid={isAndroid} />
    )}
  />
);

const styles = StyleSheet.create({
  largeFrame: { height: 346 },
  meters: { flexDirection: "row", gap: 12 },
  meter: { flex: 1, gap: 2 },
  meterText: { flexDirection: "row", alignItems: "baseline", gap: 4 },
});

export default DetailsWidget;
