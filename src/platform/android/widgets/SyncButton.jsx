import { FlexWidget } from "react-native-android-widget";
import { formatFetchTime } from "@domain/timeText";
import { SYNC_ACTION } from "./clickActions";
import Icon from "./Icon";
import Label from "./Label";
import { TOUCH_TARGET_SIZE, WIDGET_PADDING } from "./widgetLayout";

const getStatusText = (fetchedAt, context) => {
  if (context.isSyncing) {
    return "Syncing…";
  }
  return fetchedAt ? `As of ${formatFetchTime(fetchedAt, context)}` : "No data";
};

const SyncButton = ({ context, fetchedAt }) => {
  const statusText = getStatusText(fetchedAt, context);
  return (
    <FlexWidget
      clickAction={SYNC_ACTION}
      accessibilityLabel={`Sync now. ${statusText}`}
      style={styles.button}
    >
      <Label
        context={context}
        variant="footnote"
        text={statusText}
        style={styles.status}
      />
      <Icon name="sync" color={context.colors.secondaryText} size={15} />
    </FlexWidget>
  );
};

const styles = {
  button: {
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: WIDGET_PADDING,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    flexDirection: "row",
    alignItems: "center",
  },
  status: { marginRight: 6 },
};

export default SyncButton;
