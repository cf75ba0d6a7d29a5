import { FlexWidget } from "react-native-android-widget";
import { METERED_PRODUCTS } from "@domain/providers";
import { formatResetTime } from "@domain/timeText";
import { formatPercent, joinParts } from "@domain/usageText";
import { getWidgetLimit } from "@domain/widgetTimeline";
import {
  WINDOW_METER_LABELS,
  WINDOWS,
  SHORT_WINDOW_LABELS,
} from "@domain/windows";
import AccountList from "./AccountList";
import AccountName from "./AccountName";
import AccountNote from "./AccountNote";
import Label from "./Label";
import Meter from "./Meter";
import { FILL_WIDTH_STYLE, ROW_STYLE } from "./widgetLayout";

const MIN_ROW_HEIGHT = 54;
const MIN_WIDTH_FOR_FULL_LABELS = 300;

const getResetText = ({ resetsAt, isRefilled }, context) => {
  if (isRefilled) {
    return "Refilled";
  }
  return resetsAt ? formatResetTime(resetsAt, context) : "";
};

const LimitColumn = ({ context, limit }) => {
  const windowLabels =
    context.width / context.fontScale >= MIN_WIDTH_FOR_FULL_LABELS
      ? WINDOW_METER_LABELS
      : SHORT_WINDOW_LABELS;
  return (
    <FlexWidget style={FILL_WIDTH_STYLE}>
      <FlexWidget style={styles.limitText}>
        <Label
          context={context}
          variant="value"
          text={formatPercent(limit.left)}
          color={limit.isDimmed ? "secondaryText" : "text"}
        />
        <FlexWidget style={styles.windowLabel}>
          <Label
            context={context}
            variant="footnote"
            text={windowLabels[limit.window]}
          />
        </FlexWidget>
        <Label
          context={context}
          variant="footnote"
          text={getResetText(limit, context)}
        />
      </FlexWidget>
      <Meter context={context} limit={limit} />
    </FlexWidget>
  );
};

const DetailsRow = ({ context, account }) => (
  <FlexWidget style={styles.row}>
    <FlexWidget style={ROW_STYLE}>
      <AccountName
        context={context}
        account={account}
        style={FILL_WIDTH_STYLE}
      />
      <AccountNote
        context={context}
        account={account}
        text={joinParts(METERED_PRODUCTS[account.provider], account.note)}
      />
    </FlexWidget>
    <FlexWidget style={styles.limits}>
      {WINDOWS.map((window) => (
        <LimitColumn
          key={window}
          context={context}
          limit={getWidgetLimit(account, window)}
        />
      ))}
    </FlexWidget>
  </FlexWidget>
);

const DetailsWidget = ({ context, entry }) => (
  <AccountList
    context={context}
    entry={entry}
    title="Usage left"
    minRowHeight={MIN_ROW_HEIGHT}
    Row={DetailsRow}
  />
);

const styles = {
  row: { width: "match_parent" },
  limits: { ...ROW_STYLE, flexGap: 14, marginTop: 1 },
  // Without alignItems, a row aligns its text on the baseline.
  limitText: { width: "match_parent", flexDirection: "row", marginBottom: 1 },
  windowLabel: { ...FILL_WIDTH_STYLE, marginLeft: 4 },
};

export default DetailsWidget;
