// The system font, so that the app matches its widgets.
export const textVariants = {
  title: {
    fontSize: 30,
    lineHeight: 36,
    fontWeight: "700",
    letterSpacing: -0.6,
  },
  banner: {
    fontSize: 21,
    lineHeight: 26,
    fontWeight: "700",
    letterSpacing: -0.3,
  },
  heading: { fontSize: 16, lineHeight: 21, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  footnote: { fontSize: 12, lineHeight: 16 },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: "600" },
};

/** The font scale limit for headers, tabs and chart labels, which cannot wrap. */
export const MAX_CHROME_FONT_SCALE = 1.3;
