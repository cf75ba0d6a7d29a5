import { StyleSheet, View } from "react-native";
import Ring from "@components/Ring";

/** Continues the system's launch screen while the stored state loads. */
const LaunchScreen = () => (
  <View
    accessible
    role="progressbar"
    aria-label="Opening Leeway"
    style={styles.screen}
  >
    <Ring size={96} strokeWidth={14} left={75} level="normal" />
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", justifyContent: "center" },
});

export default LaunchScreen;
