import BatteryFull from "lucide-react-native/icons/battery-full";
import Plane from "lucide-react-native/icons/plane";
import Wifi from "lucide-react-native/icons/wifi";
import { StyleSheet, Text, View } from "react-native";
import { formatSystemTime } from "@components/widgets/widgetContent";
import { useDeviceStatus } from "./useDeviceStatus";
import { usePreviewColors } from "./usePreviewColors";

/** Draws the status bar, the camera cutout and the home indicator over the framed app. */
const SystemBars = ({ device, insets }) => {
  const colors = usePreviewColors();
  const { now, uses24HourClock, isOnline } = useDeviceStatus(device);
  const isIos = device.getServices().platformName === "ios";
  const NetworkIcon = isOnline ? Wifi : Plane;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.statusBar, { height: insets.top }]}>
        <View style={styles.statusGroup}>
          <Text style={[styles.time, { color: colors.text }]}>
            {formatSystemTime({ now, uses24HourClock })}
          </Text>
        </View>
        <View style={[styles.cutout, isIos && styles.dynamicIsland]} />
        <View style={styles.statusGroup}>
          <NetworkIcon size={18} strokeWidth={2.5} color={colors.text} />
          <BatteryFull size={24} color={colors.text} />
        </View>
      </View>
      <View style={[styles.homeIndicator, { backgroundColor: colors.text }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { justifyContent: "space-between", pointerEvents: "none" },
  statusBar: { flexDirection: "row", alignItems: "center" },
  statusGroup: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  time: { fontSize: 16, fontWeight: "600" },
  cutout: {
    width: 20,
    height: 20,
    borderRadius: 18,
    backgroundColor: "#000000",
  },
  dynamicIsland: { width: 122, height: 36 },
  homeIndicator: {
    alignSelf: "center",
    width: 136,
    height: 5,
    marginBottom: 8,
    borderRadius: 3,
  },
});

export default SystemBars;
