import moment from "moment";
import { StyleSheet, Text, View } from "react-native";
import { formatSystemClock } from "./systemTimeText";

const LockScreen = ({ status: { now, uses24HourClock } }) => (
  <View role="region" aria-label="Lock Screen" style={styles.wallpaper}>
    <Text style={styles.date}>{moment(now).format("dddd, MMMM D")}</Text>
    <Text style={styles.time}>{formatSystemClock(now, uses24HourClock)}</Text>
  </View>
);

export default LockScreen;

const styles = StyleSheet.create({
  wallpaper: {
    alignItems: "center",
    paddingHorizontal: 16,
    paddingVertical: 22,
    borderRadius: 28,
    backgroundImage: "linear-gradient(165deg, #3D6A8F, #1A2944)",
  },
  date: { fontSize: 18, fontWeight: "600", color: "#E4ECF3" },
  time: {
    fontSize: 84,
    fontWeight: "700",
    lineHeight: 92,
    letterSpacing: -3,
    color: "#FFFFFF",
  },
});
