import { StyleSheet, View } from "react-native";
import Ring from "@components/Ring";
import AccountLabel from "@components/widgets/AccountLabel";
import LiveText from "@components/widgets/LiveText";
import { watchColors } from "@components/widgets/widgetColors";
import {
  formatSystemTime,
  getCaptionNote,
} from "@components/widgets/widgetContent";
import WidgetFrame from "@components/widgets/WidgetFrame";
import {
  describeAccount,
  describeList,
  describeRecommendation,
} from "@components/widgets/widgetLabels";
import { widgetStyles } from "@components/widgets/widgetStyles";
import WidgetText from "@components/widgets/WidgetText";
import { formatDuration } from "@domain/timeText";
import { joinParts, NO_VALUE } from "@domain/usageText";
import { getWeeklyTag } from "@domain/widgetText";
import { getWidgetLimit } from "@domain/widgetTimeline";
import WatchBanner from "./WatchBanner";

const VISIBLE_ROW_COUNT = 3;

const AccountRow = ({ account }) => {
  const limit = getWidgetLimit(account);
  const tag = getWeeklyTag(account);
  const formatCaption = ({ now }) =>
    joinParts(
      getCaptionNote(account) ??
        (limit.resetsAt && formatDuration(limit.resetsAt - now)),
      account.weekLeft !== null && `Wk\u00A0${account.weekLeft}%`,
    );
  return (
    <View style={[widgetStyles.row, styles.row]}>
      <Ring size={42} {...limit}>
        <WidgetText variant="label" size={14}>
          {limit.left ?? NO_VALUE}
        </WidgetText>
        {tag && <WidgetText size={9}>{tag}</WidgetText>}
      </Ring>
      <View style={styles.rowText}>
        <AccountLabel account={account} />
        <LiveText numberOfLines={2} formatText={formatCaption} />
      </View>
    </View>
  );
};

const WatchApp = ({ name, entry }) => {
  const getLabel = (clock) =>
    [
      describeRecommendation(entry, clock),
      describeList(entry.accounts, VISIBLE_ROW_COUNT, (account) =>
        describeAccount(account, clock),
      ),
    ].join(". ");
  return (
    <View>
      <View style={styles.crown} />
      <WidgetFrame
        name={name}
        getLabel={getLabel}
        color="background"
        style={styles.watch}
      >
        <View style={[widgetStyles.row, styles.header]}>
          <WidgetText variant="title" color="normal">
            Leeway
          </WidgetText>
          <LiveText
            variant="title"
            style={widgetStyles.trailingText}
            formatText={formatSystemTime}
          />
        </View>
        <WatchBanner entry={entry} />
        {entry.accounts.slice(0, VISIBLE_ROW_COUNT).map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
      </WidgetFrame>
    </View>
  );
};

const styles = StyleSheet.create({
  watch: {
    width: 224,
    height: 276,
    gap: 5,
    paddingHorizontal: 10,
    borderWidth: 5,
    borderRadius: 56,
    borderColor: watchColors.border,
    overflow: "hidden",
  },
  crown: {
    position: "absolute",
    top: 66,
    right: -8,
    width: 14,
    height: 42,
    borderRadius: 5,
    backgroundColor: watchColors.border,
  },
  header: { marginHorizontal: 14, marginVertical: 3 },
  row: {
    gap: 8,
    padding: 7,
    borderRadius: 16,
    backgroundColor: watchColors.surface,
  },
  rowText: { flex: 1, gap: 2 },
});

export default WatchApp;
