import { PixelRatio } from "react-native";
import { uses24HourClock } from "react-native-localize";
import { darkColors, lightColors } from "@assets/colors";
import { getTimelineEntry } from "@domain/widgetTimeline";
import ComparisonWidget from "./ComparisonWidget";
import DetailsWidget from "./DetailsWidget";
import MessageWidget from "./MessageWidget";
import RecommendedWidget from "./RecommendedWidget";

// Each key is the name of a class in WidgetProviders.kt.
const WIDGETS = { RecommendedWidget, ComparisonWidget, DetailsWidget };

// A widget cannot scroll, so larger text would clip its values.
const MAX_FONT_SCALE = 1.3;

export const WIDGET_NAMES = Object.keys(WIDGETS);

/**
 * Returns a widget's light and dark elements. The library calls components as plain
 * functions: they cannot use hooks or fragments, or return null, and `context` is a prop.
 */
export const createWidget = (
  { widgetName, width, height },
  { snapshot, now, isSyncing },
) => {
  const Widget = WIDGETS[widgetName];
  const entry = snapshot && getTimelineEntry(snapshot, now);

  const createElement = (colors) => {
    const context = {
      colors,
      width,
      height,
      fontScale: Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE),
      now,
      uses24HourClock: uses24HourClock(),
      isSyncing,
    };
    return entry?.accounts.length > 0 ? (
      <Widget context={context} entry={entry} />
    ) : (
      <MessageWidget
        context={context}
        title="No accounts"
        message="Tap to add one"
      />
    );
  };

  return { light: createElement(lightColors), dark: createElement(darkColors) };
};
