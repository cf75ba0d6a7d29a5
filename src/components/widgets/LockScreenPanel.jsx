import moment from "moment";
import { StyleSheet, View } from "react-native";
import { ColorsContext } from "@hooks/useColors";
import LiveText from "./LiveText";
import Wallpaper from "./Wallpaper";
import { monochromeColors, WALLPAPER_GRADIENTS } from "./widgetColors";
import { formatSystemTime } from "./widgetContent";

/** The Lock Screen's date and time above `children`, which are drawn in monochrome. */
const LockScreenPanel = ({ children }) => (
  <ColorsContext value={monochromeColors}>
    <Wallpaper gradient={WALLPAPER_GRADIENTS.lockScreen}>
      <View aria-hidden style={styles.clock}>
        <LiveText
          variant="header"
          size={18}
          formatText={({ now }) => moment(now).format("dddd, MMMM D")}
        />
        <LiveText
          variant="title"
          size={84}
          style={styles.time}
          formatText={formatSystemTime}
        />
      </View>
      {children}
    </Wallpaper>
  </ColorsContext>
);

const styles = StyleSheet.create({
  clock: { alignItems: "center", marginTop: 6 },
  time: {
    marginVertical: -8,
    paddingHorizontal: 4,
    fontWeight: "700",
    letterSpacing: -2,
  },
});

export default LockScreenPanel;
