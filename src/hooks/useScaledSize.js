import { useWindowDimensions } from "react-native";
import { MAX_CHROME_FONT_SCALE } from "@assets/fonts";

/** Enlarges a graphic that contains text along with the user's text size. */
export const useScaledSize = (size) => {
  const { fontScale } = useWindowDimensions();
  return size * Math.min(Math.max(fontScale, 1), MAX_CHROME_FONT_SCALE);
};
