import { StyleSheet } from "react-native";
import { MAX_CHROME_FONT_SCALE } from "@assets/fonts";
import AppText from "./AppText";
import HeaderBar from "./HeaderBar";

/** The large title of a tab. `children` are its buttons. */
const TabHeader = ({ title, children }) => (
  <HeaderBar>
    <AppText
      role="heading"
      variant="title"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </AppText>
    {children}
  </HeaderBar>
);

const styles = StyleSheet.create({
  title: { flex: 1 },
});

export default TabHeader;
