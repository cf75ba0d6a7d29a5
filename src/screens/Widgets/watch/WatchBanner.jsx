import { StyleSheet, View } from "react-native";
import PercentText from "@components/PercentText";
import AgeText from "@components/widgets/AgeText";
import LiveText from "@components/widgets/LiveText";
import Placeholder from "@components/widgets/Placeholder";
import { accentColors } from "@components/widgets/widgetColors";
import {
  formatAvailability,
  getRecommendationContent,
} from "@components/widgets/widgetContent";
import WidgetText from "@components/widgets/WidgetText";
import { PROVIDER_NAMES } from "@domain/providers";
import { joinParts } from "@domain/usageText";
import { getWidgetLimit } from "@domain/widgetTimeline";
import { WINDOW_METER_LABELS } from "@domain/windows";
import { ColorsContext } from "@hooks/useColors";

const WatchBanner = ({ entry }) => {
  const { account, isExhausted, title, note } = getRecommendationContent(entry);
  if (!account) {
    return <Placeholder />;
  }
  const { left, window } = getWidgetLimit(account);
  return (
    <ColorsContext value={accentColors}>
      <View style={styles.banner}>
        <WidgetText variant="header">{title}</WidgetText>
        {isExhausted ? (
          <LiveText
            variant="title"
            formatText={(clock) => `Back ${formatAvailability(entry, clock)}`}
          />
        ) : (
          <View style={styles.value}>
            <PercentText left={left} size={28} />
            <WidgetText>{`${WINDOW_METER_LABELS[window]} left`}</WidgetText>
          </View>
        )}
        <WidgetText variant="label">
          {joinParts(PROVIDER_NAMES[account.provider], account.name)}
        </WidgetText>
        {note && <WidgetText>{note}</WidgetText>}
        <AgeText account={account} />
      </View>
    </ColorsContext>
  );
};

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 16,
    backgroundColor: accentColors.surface,
  },
  value: { flexDirection: "row", alignItems: "baseline", gap: 4 },
});

export default WatchBanner;
