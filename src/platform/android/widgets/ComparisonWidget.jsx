import { FlexWidget } from "react-native-android-widget";
import { formatPercent, joinParts } from "@domain/usageText";
import { getWeeklyTag } from "@domain/widgetText";
import { getWidgetLimit } from "@domain/widgetTimeline";
import AccountList from "./AccountList";
import AccountName from "./AccountName";
import AccountNote from "./AccountNote";
import Label from "./Label";
import Meter from "./Meter";
import { FILL_WIDTH_STYLE, ROW_STYLE } from "./widgetLayout";

const MIN_ROW_HEIGHT = 26;
const VALUE_WIDTH = 42;

const ComparisonRow = ({ context, account }) => {
  const limit = getWidgetLimit(account);
  const note = joinParts(getWeeklyTag(account), account.note);
  return (
    <FlexWidget style={ROW_STYLE}>
      <AccountName
        context={context}
        account={account}
        style={FILL_WIDTH_STYLE}
      />
      <FlexWidget style={FILL_WIDTH_STYLE}>
        {note && (
          <AccountNote context={context} account={account} text={note} />
        )}
        <Meter context={context} limit={limit} />
      </FlexWidget>
      <Label
        context={context}
        variant="value"
        text={formatPercent(limit.left)}
        color={limit.isDimmed ? "secondaryText" : "text"}
        style={{ ...styles.value, width: VALUE_WIDTH * context.fontScale }}
      />
    </FlexWidget>
  );
};

const ComparisonWidget = ({ context, entry }) => (
  <AccountList
    context={context}
    entry={entry}
    title="5-hour left"
    minRowHeight={MIN_ROW_HEIGHT}
    Row={ComparisonRow}
  />
);

const styles = {
  value: { textAlign: "right" },
};

export default ComparisonWidget;
