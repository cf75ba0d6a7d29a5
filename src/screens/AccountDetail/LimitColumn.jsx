import { StyleSheet, useWindowDimensions, View } from "react-native";
import { FILL_WRAPPING_ROW, spacing } from "@assets/layout";
import AppText from "@components/AppText";
import Gauge from "@components/Gauge";
import { getMeter } from "@domain/accountUsage";
import {
  formatDayAndTime,
  formatDuration,
  spellOutUnits,
} from "@domain/timeText";
import { WINDOW_ADJECTIVES, WINDOW_TITLES } from "@domain/windows";
import { useClockSelector } from "@hooks/useClockSelector";
import { useScaledSize } from "@hooks/useScaledSize";

const GAUGE_SIZE = 124;

const describeReset = (usage, window, clock) => {
  const limit = usage.limits[window];
  if (usage.fetchedAt === null) {
    return { title: "No data", detail: "Not synced yet" };
  }
  if (!limit) {
    return {
      title: `No ${WINDOW_ADJECTIVES[window]} limit`,
      detail: "on this plan",
    };
  }
  if (window === "five_hour" && usage.isWeekExhausted) {
    return { title: "Week used up", detail: "Usable when the week refills" };
  }
  if (limit.isRefilled) {
    return { title: "Refilled", detail: "since the last sync" };
  }
  if (limit.isIdle) {
    return { title: "Not started", detail: "Starts with your next message" };
  }
  if (limit.resetsAt === null) {
    return { title: "No refill time", detail: "None was reported" };
  }
  return {
    title: `Refills in ${formatDuration(limit.resetsAt - clock.now)}`,
    detail: formatDayAndTime(limit.resetsAt, clock),
  };
};

const LimitColumn = ({ usage, window }) => {
  const gaugeSize = useScaledSize(GAUGE_SIZE);
  const { fontScale } = useWindowDimensions();
  const { title, detail } = useClockSelector((clock) =>
    describeReset(usage, window, clock),
  );
  const meter = getMeter(usage, window);
  const valueText = meter.left === null ? "" : `${meter.left}% left. `;

  return (
    <View
      accessible
      role="group"
      aria-label={`${WINDOW_TITLES[window]} limit: ${valueText}${spellOutUnits(title)}, ${detail}`}
      style={[styles.column, { flexBasis: GAUGE_SIZE * fontScale }]}
    >
      <Gauge
        size={gaugeSize}
        label={`${WINDOW_TITLES[window]} left`}
        {...meter}
      />
      <AppText variant="bodyStrong" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {detail}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  column: { ...FILL_WRAPPING_ROW, alignItems: "center" },
  text: { textAlign: "center" },
  title: { marginTop: spacing.sm },
});

export default LimitColumn;
