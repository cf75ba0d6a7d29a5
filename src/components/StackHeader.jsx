import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { MAX_CHROME_FONT_SCALE } from "@assets/fonts";
import { MIN_TOUCH_SIZE } from "@assets/layout";
import AppText from "./AppText";
import HeaderBar from "./HeaderBar";
import RoundButton from "./RoundButton";

const StackHeader = ({
  title,
  subtitle,
  isModal,
  canGoBack = true,
  action,
}) => {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <View style={styles.button}>
        {canGoBack && (
          <RoundButton
            icon={isModal ? X : ChevronLeft}
            label={isModal ? "Cancel" : "Back"}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.text}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="footnote"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.text}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.button}>{action}</View>
    </HeaderBar>
  );
};

const styles = StyleSheet.create({
  titles: { flex: 1 },
  text: { textAlign: "center" },
  button: { width: MIN_TOUCH_SIZE },
});

export default StackHeader;
