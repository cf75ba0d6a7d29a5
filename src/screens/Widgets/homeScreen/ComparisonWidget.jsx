import { StyleSheet, View } from "react-native";
import UsageBar from "@components/UsageBar";
import AccountLabel from "@components/widgets/AccountLabel";
import LiveText from "@components/widgets/LiveText";
import {
  formatLimitCaption,
  formatTaggedPercent,
} from "@components/widgets/widgetContent";
import { widgetStyles } from "@components/widgets/widgetStyles";
import WidgetText from "@components/widgets/WidgetText";
import { METERED_PRODUCTS } from "@domain/providers";
import { formatPercent, joinParts } from "@domain/usageText";
import { getWeeklyTag } from "@domain/widgetText";
import { getWidgetLimit } from "@domain/widgetTimeline";
import ListWidget from "./ListWidget";

const MAX_TALL_ROW_COUNT = 2;

const CompactRow = ({ account, limit, isAndroid }) => {
  const tag = getWeeklyTag(account);
  const isUsable =
    account.status !== "expired" &&
    !account.isWeekExhausted &&
    limit.left !== null;
  // Android shows every note above the bar. iOS replaces the bar of an unusable account.
  const note = isAndroid
    ? joinParts(tag, account.note)
    : !isUsable && account.note;
  return (
    <View style={widgetStyles.row}>
      <AccountLabel
        account={account}
        tag={tag}
        isAndroid={isAndroid}
        style={styles.name}
      />
      <View style={widgetStyles.fill}>
        {Boolean(note) && <WidgetText size={11}>{note}</WidgetText>}
        {(isAndroid || isUsable) && <UsageBar {...limit} style={styles.bar} />}
      </View>
      <WidgetText
        variant="label"
        color={limit.isDimmed ? "secondaryText" : "text"}
        style={styles.value}
      >
        {formatPercent(limit.left)}
      </WidgetText>
    </View>
  );
};

const TallRow = ({ account, limit }) => (
  <>
    <View style={widgetStyles.row}>
      <AccountLabel
        account={account}
        tag={METERED_PRODUCTS[account.provider]}
        style={widgetStyles.fill}
      />
      <LiveText
        formatText={(clock) => formatLimitCaption(account, limit, clock)}
      />
      <WidgetText variant="label" style={styles.value}>
        {formatTaggedPercent(account)}
      </WidgetText>
    </View>
    <UsageBar {...limit} />
  </>
);

const ComparisonWidget = ({ name, entry, isAndroid }) => {
  const Row =
    isAndroid || entry.accounts.length > MAX_TALL_ROW_COUNT
      ? CompactRow
      : TallRow;
  return (
    <ListWidget
      name={name}
      entry={entry}
      isAndroid={isAndroid}
      title="5-hour left"
      style={isAndroid && styles.androidFrame}
      renderItem={(account) => (
        <Row
          account={account}
          limit={getWidgetLimit(account)}
          isAndroid={isAndroid}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  androidFrame: { height: 190 },
  name: { width: 104 },
  bar: { height: 8 },
  value: { minWidth: 38, textAlign: "right" },
});

export default ComparisonWidget;
