/** Returns the lines that a series has, front to back, for both the plot and its legend. */
export const listChartLines = ({
  segments,
  gaps,
  evenPace,
  projection,
  ranges = [],
}) =>
  [
    {
      label: "Left",
      segments,
      color: "normal",
      strokeWidth: segments.length > 20 ? 1.25 : 2.25,
    },
    { label: "Daily range", segments: ranges, color: "normal", strokeWidth: 2 },
    {
      label: "No sync",
      segments: gaps,
      color: "switchTrack",
      strokeWidth: 1.5,
    },
    {
      label: "Projection",
      segments: projection ? [projection.points] : [],
      color: projection?.kind === "runs_out" ? "lowText" : "normal",
      strokeWidth: 2.25,
      strokeDasharray: [0.1, 5],
    },
    {
      label: "Even pace",
      segments: evenPace ? [evenPace] : [],
      color: "dimmed",
      strokeWidth: 1,
      strokeDasharray: [4, 4],
    },
  ].filter((line) => line.segments.length > 0);
