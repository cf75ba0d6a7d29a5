import { Path } from "react-native-svg";
import { useColors } from "@hooks/useColors";

const ChartLine = ({ path, line: { color, strokeWidth, strokeDasharray } }) => {
  const colors = useColors();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={strokeWidth}
      strokeDasharray={strokeDasharray}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
};

export default ChartLine;
