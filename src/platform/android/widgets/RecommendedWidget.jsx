import { FlexWidget } from "react-native-android-widget";
import { createLinkProps } from "./clickActions";
import CompactRecommendation from "./CompactRecommendation";
import MessageWidget from "./MessageWidget";
import { describeRecommendation } from "./recommendationText";
import RegularRecommendation from "./RegularRecommendation";
import SyncButton from "./SyncButton";
import { FRAME_STYLE, limitFontScale, WIDGET_PADDING } from "./widgetLayout";

const REGULAR_LAYOUT_SIZE = { minWidth: 130, minHeight: 165 };
const COMPACT_LAYOUT_SIZE = { minWidth: 130, minHeight: 110 };

const getAccentColors = (colors) => ({
  surface: colors.accent,
  text: colors.accentText,
  secondaryText: colors.accentSecondaryText,
});

const RecommendedWidget = ({ context: widgetContext, entry }) => {
  const { accounts, recommendation } = entry;
  if (recommendation.kind === "no_data") {
    return (
      <MessageWidget
        context={widgetContext}
        title="No data"
        message="Check your accounts in Leeway"
      />
    );
  }

  const isCompact = widgetContext.height < REGULAR_LAYOUT_SIZE.minHeight;
  const Content = isCompact ? CompactRecommendation : RegularRecommendation;
  const context = limitFontScale(
    { ...widgetContext, colors: getAccentColors(widgetContext.colors) },
    isCompact ? COMPACT_LAYOUT_SIZE : REGULAR_LAYOUT_SIZE,
  );
  const account = accounts.find(({ id }) => id === recommendation.accountId);
  const text = describeRecommendation(recommendation, account, context);

  return (
    <FlexWidget
      {...createLinkProps(account)}
      accessibilityLabel={text.accessibilityLabel}
      style={{ ...FRAME_STYLE, backgroundColor: context.colors.surface }}
    >
      <FlexWidget style={styles.content}>
        <Content context={context} account={account} text={text} />
      </FlexWidget>
      <SyncButton context={context} fetchedAt={account.fetchedAt} />
    </FlexWidget>
  );
};

const styles = {
  content: {
    width: "match_parent",
    flex: 1,
    height: 0,
    paddingTop: 12,
    paddingHorizontal: WIDGET_PADDING,
    // Extends into the blank upper part of the sync button.
    marginBottom: -8,
    justifyContent: "center",
  },
};

export default RecommendedWidget;
