// Sizes in dp.
export const WIDGET_PADDING = 14;
export const TOUCH_TARGET_SIZE = 44;

export const FRAME_STYLE = {
  width: "match_parent",
  height: "match_parent",
  borderRadius: 22,
};

export const ROW_STYLE = {
  width: "match_parent",
  flexDirection: "row",
  alignItems: "center",
};

// `flex` is a LinearLayout weight: it adds to the size, and only FlexWidget supports it.
export const FILL_WIDTH_STYLE = { flex: 1, width: 0 };

/** Returns `context` with its fontScale reduced until a layout of the given size fits. */
export const limitFontScale = (context, { minWidth, minHeight }) => {
  const fittingScale = Math.min(
    context.width / minWidth,
    context.height / minHeight,
  );
  return {
    ...context,
    fontScale: Math.min(context.fontScale, Math.max(1, fittingScale)),
  };
};
