import { StyleSheet, useWindowDimensions, View } from "react-native";
import ControlPanel from "./panel/ControlPanel";
import { getPhoneLayout } from "./phoneLayout";
import SafeAreaStyle from "./SafeAreaStyle";
import SystemBars from "./SystemBars";
import { usePreviewColors } from "./usePreviewColors";

// Both layouts share one tree, so resizing the window does not remount the app.
const PreviewPage = ({ device, devControls, children }) => {
  const colors = usePreviewColors();
  const layout = getPhoneLayout(
    useWindowDimensions(),
    device.getServices().platformName,
  );
  const { isFramed, width, height, marginTop, insets } = layout;
  const boxShadow = `0 0 0 8px ${colors.bezel}, 0 20px 48px rgba(11, 13, 16, 0.3)`;

  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      <SafeAreaStyle layout={layout} />
      <View
        role="main"
        testID="phone-screen"
        style={[
          styles.screen,
          { width, height, marginTop },
          isFramed && [styles.framedScreen, { boxShadow }],
        ]}
      >
        {children}
        {isFramed && <SystemBars device={device} insets={insets} />}
      </View>
      {isFramed && (
        <ControlPanel
          device={device}
          devControls={devControls}
          verticalMargin={marginTop}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: "row", justifyContent: "center", gap: 40 },
  screen: { overflow: "hidden" },
  framedScreen: { borderRadius: 52 },
});

export default PreviewPage;
