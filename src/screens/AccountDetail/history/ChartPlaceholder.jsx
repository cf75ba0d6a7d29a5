import ChartLine from "lucide-react-native/icons/chart-line";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/layout";
import AppIcon from "@components/AppIcon";
import AppText from "@components/AppText";

const MESSAGES = {
  empty: {
    title: "No history yet",
    body: "Each sync adds a point to this chart.",
  },
  not_running: {
    title: "No refill to count down to",
    body: "Choose 7, 30 or 90 days to see earlier use.",
  },
  failed: {
    title: "Couldn't open the history",
    body: "Your current values aren't affected.",
  },
};

/** Has the chart's height, to prevent a layout shift. It is blank while `reason` is "loading". */
const ChartPlaceholder = ({ reason }) => {
  const message = MESSAGES[reason];
  return (
    <View style={styles.placeholder}>
      {message && (
        <>
          <AppIcon
            icon={ChartLine}
            size={28}
            color="dimmed"
            strokeWidth={1.75}
          />
          <AppText variant="bodyStrong" style={styles.text}>
            {message.title}
          </AppText>
          <AppText variant="caption" color="secondaryText" style={styles.text}>
            {message.body}
          </AppText>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  placeholder: {
    minHeight: 166,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  text: { textAlign: "center" },
});

export default ChartPlaceholder;
