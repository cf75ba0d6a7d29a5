import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { spacing } from "@assets/layout";
import AppText from "@components/AppText";
import ChartLine from "./ChartLine";
import { listChartLines } from "./chartLines";

const ChartLegend = ({ series }) => (
  <View style={styles.legend}>
    {listChartLines(series).map((line) => (
      <View key={line.label} style={styles.entry}>
        <Svg aria-hidden width={15} height={4}>
          <ChartLine line={line} path="M2 2H13" />
        </Svg>
        <AppText variant="footnote" color="secondaryText">
          {line.label}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.md,
    marginTop: 6,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});

export default ChartLegend;
