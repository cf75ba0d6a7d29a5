import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 375;

/** True when a medium widget does not fit inside both the screen's and the wallpaper's margins. */
export const useIsNarrowScreen = () =>
  useWindowDimensions().width < MIN_REGULAR_WIDTH;
