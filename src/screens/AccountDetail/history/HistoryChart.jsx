import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { radii } from "@assets/layout";
import Badge from "@components/Badge";
import { useClockSelector } from "@hooks/useClockSelector";
import { useColors } from "@hooks/useColors";
import AxisLabel from "./AxisLabel";
import {
  createScale,
  findNearestPoint,
  GRID_PERCENTS,
  PLOT_HEIGHT,
} from "./chartGeometry";
import ChartLegend from "./ChartLegend";
import ChartPlot from "./ChartPlot";
import { describePoint, listTimeTicks, summarizeSeries } from "./chartText";

const HistoryChart = ({ series, window }) => {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [touchedPoint, setTouchedPoint] = useState(null);
  const { summary, ticks, readout } = useClockSelector((clock) => ({
    summary: summarizeSeries(series, window, clock),
    ticks: listTimeTicks(series, clock.uses24HourClock),
    readout: touchedPoint && describePoint(touchedPoint, clock),
  }));
  const { getX, getY, getTime } = createScale(series, width);
  const markedPoint = touchedPoint ?? series.points.at(-1);
  const markerStyle = {
    left: getX(markedPoint.time),
    top: getY(markedPoint.left),
    backgroundColor: colors.normal,
    borderColor: colors.surface,
  };

  const handleTouch = ({ nativeEvent }) =>
    setTouchedPoint(
      findNearestPoint(series.points, getTime(nativeEvent.locationX)),
    );
  const clearTouch = () => setTouchedPoint(null);

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.axes}>
        <View
          testID="history-plot"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleTouch}
          onResponderMove={handleTouch}
          onResponderRelease={clearTouch}
          onResponderTerminate={clearTouch}
          style={styles.plot}
        >
          {width > 0 && (
            <>
              <ChartPlot series={series} width={width} />
              <View style={[styles.marker, markerStyle]} />
              {ticks.map(({ time, label }) => (
                <AxisLabel
                  key={time}
                  text={label}
                  style={[styles.timeLabel, { left: getX(time) }]}
                />
              ))}
            </>
          )}
          {readout && (
            <View style={styles.readout}>
              <Badge text={readout} tone="inverse" />
            </View>
          )}
        </View>
        <View style={styles.percentAxis}>
          {GRID_PERCENTS.map((percent) => (
            <AxisLabel key={percent} text={`${percent}%`} />
          ))}
        </View>
      </View>
      <ChartLegend series={series} />
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { userSelect: "none" },
  axes: { flexDirection: "row" },
  // With box-only, a touch's locationX is relative to the plot, not to a child.
  plot: { flex: 1, height: PLOT_HEIGHT + 20, pointerEvents: "box-only" },
  marker: {
    position: "absolute",
    width: 12,
    height: 12,
    margin: -6,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  timeLabel: {
    position: "absolute",
    bottom: 2,
    width: 64,
    marginLeft: -32,
    textAlign: "center",
  },
  readout: { position: "absolute", top: -10, alignSelf: "center" },
  percentAxis: {
    width: 38,
    height: PLOT_HEIGHT,
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
});

export default HistoryChart;
