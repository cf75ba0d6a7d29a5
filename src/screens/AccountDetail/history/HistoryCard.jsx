import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { FILL_WRAPPING_ROW, spacing } from "@assets/layout";
import Card from "@components/Card";
import SegmentedControl from "@components/SegmentedControl";
import { listLimits } from "@domain/accountUsage";
import { reduceToDailyRanges } from "@domain/dailyRanges";
import { getCurrentSeries, getPastSeries } from "@domain/historySeries";
import { HOUR_MS } from "@domain/time";
import { WINDOW_TITLES } from "@domain/windows";
import { useClockSelector } from "@hooks/useClockSelector";
import { useScaledSize } from "@hooks/useScaledSize";
import ChartPlaceholder from "./ChartPlaceholder";
import HistoryChart from "./HistoryChart";
import { useHistory } from "./useHistory";

const MAX_FIVE_HOUR_LINE_DAYS = 7;

const RANGE_OPTIONS = [
  { value: "current", title: "Current" },
  ...[7, 30, 90].map((dayCount) => ({
    value: dayCount,
    title: `${dayCount}d`,
    accessibilityLabel: `${dayCount} days`,
  })),
];

const getPlaceholderReason = (historyStatus, series) => {
  if (historyStatus !== "loaded") {
    return historyStatus;
  }
  if (!series) {
    return "not_running";
  }
  return series.points.length < 2 ? "empty" : null;
};

/** `usage` must have at least one limit. */
const HistoryCard = ({ usage }) => {
  const { status, samples } = useHistory(usage.id);
  // Without a flexBasis, Yoga measures each control at the full width of the row.
  const windowControlWidth = useScaledSize(118);
  const rangeControlWidth = useScaledSize(196);
  const [selectedWindow, setSelectedWindow] = useState("weekly");
  const [range, setRange] = useState("current");
  // Whole hours keep a clock tick from drawing the chart again.
  const endTime = useClockSelector(
    ({ now }) => Math.ceil(now / HOUR_MS) * HOUR_MS,
  );
  const window = usage.limits[selectedWindow]
    ? selectedWindow
    : usage.primaryWindow;
  const windowOptions = listLimits(usage).map((limit) => ({
    value: limit.window,
    title: WINDOW_TITLES[limit.window],
  }));

  const series = useMemo(() => {
    if (range === "current") {
      return getCurrentSeries(samples, usage, window);
    }
    const pastSeries = getPastSeries(samples, window, range, endTime);
    return window === "five_hour" && range > MAX_FIVE_HOUR_LINE_DAYS
      ? reduceToDailyRanges(pastSeries)
      : pastSeries;
  }, [samples, usage, window, range, endTime]);
  const placeholderReason = getPlaceholderReason(status, series);

  return (
    <Card style={styles.card}>
      <View style={styles.controls}>
        <SegmentedControl
          label="Limit"
          style={[FILL_WRAPPING_ROW, { flexBasis: windowControlWidth }]}
          options={windowOptions}
          value={window}
          onChange={setSelectedWindow}
        />
        <SegmentedControl
          label="Period"
          style={[FILL_WRAPPING_ROW, { flexBasis: rangeControlWidth }]}
          options={RANGE_OPTIONS}
          value={range}
          onChange={setRange}
        />
      </View>
      {placeholderReason ? (
        <ChartPlaceholder reason={placeholderReason} />
      ) : (
        <HistoryChart series={series} window={window} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 6,
    marginHorizontal: -spacing.xs,
  },
});

export default HistoryCard;
