import {
  darkColors,
  LEVEL_TEXT_COLORS,
  lightColors,
  TONE_COLORS,
} from "./colors";

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLORS_BY_BACKGROUND = {
  background: ["text", "secondaryText", "critical"],
  surface: ["text", "normal", ...Object.values(LEVEL_TEXT_COLORS)],
  raisedSurface: ["text"],
  accent: ["accentText", "accentSecondaryText"],
  critical: ["inverseText"],
  track: ["text"],
  successTint: ["text", "trackText"],
  lowTint: ["text", "trackText"],
  criticalTint: ["text", "trackText"],
};

const COLOR_PAIRS = [
  ...Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(
    ([background, foregrounds]) =>
      foregrounds.map((foreground) => ({ foreground, background })),
  ),
  ...Object.values(TONE_COLORS),
];

/** Returns the relative luminance of "#RRGGBB", as WCAG 2 defines it. */
const getLuminance = (hexColor) => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test("getContrastRatio gives the known ratios of black and grey on white", () => {
  expect(getContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(getContrastRatio("#777777", "#FFFFFF")).toBeCloseTo(4.48);
});

test("both themes define the same color names", () => {
  expect(Object.keys(darkColors).sort()).toEqual(
    Object.keys(lightColors).sort(),
  );
});

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("in the %s theme", (_themeName, colors) => {
  test.each(COLOR_PAIRS)(
    "$foreground on $background has a contrast of at least 4.5:1",
    ({ foreground, background }) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
