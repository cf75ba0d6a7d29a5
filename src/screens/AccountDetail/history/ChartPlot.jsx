import { memo } from "react";
import Svg, { Path } from "react-native-svg";
import { useColors } from "@hooks/useColors";
import {
  createAreaPath,
  createLinePath,
  createScale,
  GRID_PERCENTS,
  PLOT_HEIGHT,
} from "./chartGeometry";
import ChartLine from "./ChartLine";
import { listChartLines } from "./chartLines";

const ChartPlot = ({ series, width }) => {
  const colors = useColors();
  const scale = createScale(series, width);
  const gridPath = GRID_PERCENTS.map(
    (percent) => `M0 ${scale.getY(percent)}H${width}`,
  ).join("");

  return (
    <Svg aria-hidden width={width} height={PLOT_HEIGHT}>
      <Path d={gridPath} stroke={colors.border} />
      <Path
        d={createAreaPath(series.gaps, scale)}
        fill={colors.normal}
        fillOpacity={0.04}
      />
      <Path
        d={createAreaPath(series.segments, scale)}
        fill={colors.normal}
        fillOpacity={0.13}
      />
      {listChartLines(series)
        .reverse()
        .map((line) => (
          <ChartLine
            key={line.label}
            line={line}
            path={createLinePath(line.segments, scale)}
          />
        ))}
    </Svg>
  );
};

// Memoized, so that a touch on the chart does not rebuild its paths.
export default memo(ChartPlot);
