import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { StyleSheet, View } from "react-native";
import AppIcon from "@components/AppIcon";
import PercentText from "@components/PercentText";
import AgeText from "@components/widgets/AgeText";
import LiveText from "@components/widgets/LiveText";
import Placeholder from "@components/widgets/Placeholder";
import { useIsNarrowScreen } from "@components/widgets/useIsNarrowScreen";
import { accentColors } from "@components/widgets/widgetColors";
import {
  formatAvailability,
  getRecommendationContent,
} from "@components/widgets/widgetContent";
import WidgetFrame from "@components/widgets/WidgetFrame";
import { describeRecommendation } from "@components/widgets/widgetLabels";
import { widgetStyles } from "@components/widgets/widgetStyles";
import WidgetText from "@components/widgets/WidgetText";
import { METERED_PRODUCTS, PROVIDER_NAMES } from "@domain/providers";
import { formatFetchTime } from "@domain/timeText";
import { joinParts } from "@domain/usageText";
import { getWidgetLimit } from "@domain/widgetTimeline";
import { WINDOW_METER_LABELS } from "@domain/windows";
import { ColorsContext } from "@hooks/useColors";

const RecommendedWidget = ({ name, entry, isAndroid }) => {
  const isNarrowScreen = useIsNarrowScreen();
  const { account, isExhausted, title, note } = getRecommendationContent(entry);
  const frameProps = {
    name,
    getLabel: (clock) => describeRecommendation(entry, clock),
    style: isAndroid && styles.androidFrame,
  };
  if (!account) {
    return (
      <WidgetFrame {...frameProps}>
        <Placeholder />
      </WidgetFrame>
    );
  }

  const { left, window } = getWidgetLimit(account);
  // The height is fixed, so valueSize decreases when the note or the age is shown.
  const valueSize = (note ? 34 : 48) - (account.showsAge ? 8 : 0);
  const exhaustedCaption = isAndroid ? "Next refill" : "Next available";
  return (
    <ColorsContext value={accentColors}>
      <WidgetFrame {...frameProps}>
        <WidgetText variant="header">{title}</WidgetText>
        <View style={styles.value}>
          {isExhausted ? (
            <LiveText
              variant="title"
              size={isNarrowScreen ? 15 : 17}
              numberOfLines={2}
              formatText={(clock) =>
                formatAvailability(entry, clock, isAndroid)
              }
            />
          ) : (
            <PercentText left={left} size={valueSize} />
          )}
        </View>
        <WidgetText>
          {isExhausted
            ? exhaustedCaption
            : `${WINDOW_METER_LABELS[window]} left`}
        </WidgetText>
        {note && (
          <WidgetText variant="header" size={11} numberOfLines={2}>
            {note}
          </WidgetText>
        )}
        <WidgetText variant="title" style={styles.spaced}>
          {PROVIDER_NAMES[account.provider]}
        </WidgetText>
        <WidgetText>
          {joinParts(account.name, METERED_PRODUCTS[account.provider])}
        </WidgetText>
        {isAndroid ? (
          <View style={[widgetStyles.row, styles.spaced]}>
            <LiveText
              size={11}
              formatText={(clock) =>
                `As of ${formatFetchTime(account.fetchedAt, clock)}`
              }
            />
            <AppIcon icon={RefreshCw} size={13} color="secondaryText" />
          </View>
        ) : (
          <AgeText account={account} />
        )}
      </WidgetFrame>
    </ColorsContext>
  );
};

const styles = StyleSheet.create({
  androidFrame: { width: 170, height: 180 },
  value: { flex: 1, justifyContent: "center" },
  spaced: { marginTop: 5 },
});

export default RecommendedWidget;
