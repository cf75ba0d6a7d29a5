import { FlexWidget } from "react-native-android-widget";
import { getAccountTitle } from "@domain/providers";
import { joinParts } from "@domain/usageText";
import { createLinkProps } from "./clickActions";
import Label from "./Label";
import SyncButton from "./SyncButton";
import {
  FILL_WIDTH_STYLE,
  FRAME_STYLE,
  limitFontScale,
  ROW_STYLE,
  TOUCH_TARGET_SIZE,
  WIDGET_PADDING,
} from "./widgetLayout";

const LAYOUT_SIZE = { minWidth: 270, minHeight: 110 };
const BOTTOM_PADDING = 10;
const MAX_ROW_SPACING = 20;

/** A header and as many rows as fit. The header counts the other accounts. */
const AccountList = ({
  context: widgetContext,
  entry,
  title,
  minRowHeight,
  Row,
}) => {
  const context = limitFontScale(widgetContext, LAYOUT_SIZE);
  const listHeight = context.height - TOUCH_TARGET_SIZE - BOTTOM_PADDING;
  const contentHeight = minRowHeight * context.fontScale;
  const maxRowCount = Math.max(1, Math.floor(listHeight / contentHeight));
  const accounts = entry.accounts.slice(0, maxRowCount);
  const rowHeight = Math.min(
    listHeight / accounts.length,
    contentHeight + MAX_ROW_SPACING,
  );
  const overflowCount = entry.accounts.length - accounts.length;
  const header = joinParts(
    title,
    overflowCount > 0 && `+${overflowCount} more`,
  );

  return (
    <FlexWidget
      {...createLinkProps()}
      accessibilityLabel={`Leeway. ${header}`}
      style={{ ...FRAME_STYLE, backgroundColor: context.colors.surface }}
    >
      <FlexWidget style={styles.header}>
        <FlexWidget style={FILL_WIDTH_STYLE}>
          <Label context={context} variant="header" text={header} />
        </FlexWidget>
        <SyncButton context={context} fetchedAt={entry.oldestFetchedAt} />
      </FlexWidget>
      {accounts.map((account) => (
        <FlexWidget
          key={account.id}
          {...createLinkProps(account)}
          accessibilityLabel={`${getAccountTitle(account)}, ${account.summary}`}
          style={{ ...styles.row, height: rowHeight }}
        >
          <Row context={context} account={account} />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
};

const styles = {
  header: { ...ROW_STYLE, paddingLeft: WIDGET_PADDING },
  row: {
    width: "match_parent",
    paddingHorizontal: WIDGET_PADDING,
    justifyContent: "center",
  },
};

export default AccountList;
