import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { StyleSheet, View } from "react-native";
import AppIcon from "@components/AppIcon";
import LiveText from "@components/widgets/LiveText";
import Placeholder from "@components/widgets/Placeholder";
import {
  formatFetchAge,
  showsOldestAge,
} from "@components/widgets/widgetContent";
import WidgetFrame from "@components/widgets/WidgetFrame";
import {
  describeAccount,
  describeList,
} from "@components/widgets/widgetLabels";
import { widgetStyles } from "@components/widgets/widgetStyles";
import WidgetText from "@components/widgets/WidgetText";
import { formatFetchTime } from "@domain/timeText";
import { joinParts } from "@domain/usageText";
import OverflowBadge from "../OverflowBadge";

const formatSyncTime = (entry, clock, isAndroid) => {
  const { oldestFetchedAt } = entry;
  if (!oldestFetchedAt) {
    return "No data";
  }
  if (isAndroid) {
    return `As of ${formatFetchTime(oldestFetchedAt, clock)}`;
  }
  return showsOldestAge(entry)
    ? formatFetchAge(oldestFetchedAt, clock)
    : formatFetchTime(oldestFetchedAt, clock);
};

/** A header above the first `capacity` items. `placeholder` holds the props for an empty list. */
const ListWidget = ({
  name,
  entry,
  isAndroid,
  title,
  items = entry.accounts,
  capacity = 5,
  renderItem,
  describeItem = describeAccount,
  placeholder,
  isHorizontal,
  style,
}) => {
  const overflowCount = items.length - capacity;
  const getLabel = (clock) =>
    items.length === 0
      ? placeholder.title
      : describeList(items, capacity, (item) => describeItem(item, clock));

  return (
    <WidgetFrame name={name} getLabel={getLabel} style={style}>
      <View style={[widgetStyles.row, styles.header]}>
        <WidgetText variant="header">
          {joinParts(
            title,
            isAndroid && overflowCount > 0 && `+${overflowCount} more`,
          )}
        </WidgetText>
        {!isAndroid && <OverflowBadge count={overflowCount} />}
        <LiveText
          style={widgetStyles.trailingText}
          formatText={(clock) => formatSyncTime(entry, clock, isAndroid)}
        />
        <AppIcon icon={RefreshCw} size={13} color="secondaryText" />
      </View>
      <View style={[widgetStyles.fill, isHorizontal && widgetStyles.tightRow]}>
        {items.length === 0 && <Placeholder {...placeholder} />}
        {items.slice(0, capacity).map((item) => (
          <View
            key={item.id}
            style={[widgetStyles.fill, !isHorizontal && styles.row]}
          >
            {renderItem(item)}
          </View>
        ))}
      </View>
    </WidgetFrame>
  );
};

const styles = StyleSheet.create({
  header: { marginTop: 2, marginBottom: 4 },
  row: { justifyContent: "center", gap: 3, maxHeight: 76 },
});

export default ListWidget;
