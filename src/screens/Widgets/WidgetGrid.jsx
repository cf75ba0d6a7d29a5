import { StyleSheet, View } from "react-native";
import { MAX_CHROME_FONT_SCALE } from "@assets/fonts";
import { lightColors } from "@assets/colors";
import { spacing } from "@assets/layout";
import AppText from "@components/AppText";
import Wallpaper from "@components/widgets/Wallpaper";
import {
  monochromeColors,
  WALLPAPER_GRADIENTS,
  watchColors,
} from "@components/widgets/widgetColors";
import { ColorsContext, useColors } from "@hooks/useColors";
import { useServices } from "@hooks/useServices";

/** Rows of widgets on a wallpaper, each above its name and description. */
const WidgetGrid = ({ rows, entry, isWatch }) => {
  const appColors = useColors();
  const isAndroid = useServices().platformName === "android";
  const colors = isWatch ? watchColors : appColors;
  return (
    <ColorsContext value={colors}>
      <Wallpaper
        gradient={
          WALLPAPER_GRADIENTS[colors === lightColors ? "light" : "dark"]
        }
      >
        {rows.map((row) => (
          <View key={row[0].name} style={styles.row}>
            {row.map(({ Widget, name, description, flex = 1 }) => (
              <View key={name} style={[styles.cell, { flex }]}>
                <Widget name={name} entry={entry} isAndroid={isAndroid} />
                <View accessible style={styles.caption}>
                  <AppText
                    maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                    variant="captionStrong"
                    style={styles.captionText}
                  >
                    {name}
                  </AppText>
                  <AppText
                    maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                    variant="footnote"
                    style={styles.captionText}
                  >
                    {description}
                  </AppText>
                </View>
              </View>
            ))}
          </View>
        ))}
      </Wallpaper>
    </ColorsContext>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 14 },
  cell: { alignItems: "center", gap: spacing.sm },
  caption: { alignSelf: "stretch" },
  captionText: { textAlign: "center", color: monochromeColors.text },
});

export default WidgetGrid;
