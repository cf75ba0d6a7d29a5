import { darkColors } from "@assets/colors";

// White text has a contrast ratio above 4.5 on every gradient stop.
export const WALLPAPER_GRADIENTS = {
  light: ["#40769F", "#2F5078"],
  dark: ["#36475D", "#232E40"],
  lockScreen: ["#3A668B", "#1A2944"],
};

/** For content that is drawn directly on a wallpaper. */
export const monochromeColors = {
  text: "#FFFFFF",
  secondaryText: "#DCE6EF",
  track: "rgba(255, 255, 255, 0.2)",
  dimmed: "rgba(255, 255, 255, 0.5)",
  normal: "#FFFFFF",
  low: "#FFFFFF",
  critical: "#FFFFFF",
};

export const watchColors = {
  ...darkColors,
  background: "#000000",
  border: "#5A6470",
};

/** For content on the accent color, which is the same in both color schemes. */
export const accentColors = {
  surface: darkColors.accent,
  text: darkColors.accentText,
  secondaryText: darkColors.accentSecondaryText,
};
