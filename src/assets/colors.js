const commonColors = {
  accent: "#BBDEF0",
  accentText: "#121212",
  accentSecondaryText: "#35505F",
  accentBorder: "#9CC4D9",
  switchOnTrack: "#1B76B0",
  switchThumb: "#FFFFFF",
};

export const lightColors = {
  ...commonColors,
  background: "#F3F6F9",
  surface: "#FFFFFF",
  raisedSurface: "#FFFFFF",
  border: "#E5E7EB",
  track: "#E6ECF1",
  scrim: "rgba(11, 13, 16, 0.45)",
  text: "#121212",
  secondaryText: "#5C7080",
  trackText: "#4E6170",
  inverseText: "#FFFFFF",
  switchTrack: "#CFD8DF",
  dimmed: "#8394A1",
  normal: "#1B76B0",
  low: "#D67A00",
  lowText: "#9A5200",
  lowTint: "#FDF0DC",
  critical: "#C42536",
  criticalTint: "#FCE8EA",
  success: "#1B7F3B",
  successTint: "#E7F7EC",
  claude: "#B8502A",
  claudeTint: "#FBEAE2",
  chatgpt: "#0B7A5E",
  chatgptTint: "#DDF3EC",
  gemini: "#5B4FD6",
  geminiTint: "#EAE8FD",
};

export const darkColors = {
  ...commonColors,
  background: "#0B0D10",
  surface: "#171A1F",
  raisedSurface: "#454E5A",
  border: "#262B33",
  track: "#2A3039",
  scrim: "rgba(0, 0, 0, 0.65)",
  text: "#F4F7FA",
  secondaryText: "#96A5B3",
  trackText: "#A9B6C2",
  inverseText: "#121212",
  switchTrack: "#454E5A",
  dimmed: "#96A5B3",
  normal: "#7CC4EC",
  low: "#F5B04D",
  lowText: "#F5B04D",
  lowTint: "#372A14",
  critical: "#FF7B85",
  criticalTint: "#3B1D21",
  success: "#5BD08A",
  successTint: "#142B1E",
  claude: "#F0A080",
  claudeTint: "#38241C",
  chatgpt: "#5FD3B0",
  chatgptTint: "#14302A",
  gemini: "#ABA3FF",
  geminiTint: "#262345",
};

/** Returns the name of the color that fills a meter. */
export const getMeterColorName = ({ level, isDimmed }) =>
  isDimmed || !level ? "dimmed" : level;

/** Color names for a value written as secondary text, by level. */
export const LEVEL_TEXT_COLORS = {
  normal: "secondaryText",
  low: "lowText",
  critical: "critical",
};

/** Color names for badges and notices. */
export const TONE_COLORS = {
  neutral: { background: "track", foreground: "trackText" },
  inverse: { background: "text", foreground: "inverseText" },
  success: { background: "successTint", foreground: "success" },
  warning: { background: "lowTint", foreground: "lowText" },
  critical: { background: "criticalTint", foreground: "critical" },
};
