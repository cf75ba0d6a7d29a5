const MIN_WIDE_WINDOW_WIDTH = 880;
const PHONE_WIDTH = 393;
const PHONE_HEIGHT = 852;
const MIN_FRAME_MARGIN = 24;
// The tallest iPhone with a Home button.
const MAX_HOME_BUTTON_HEIGHT = 736;

const INSETS = {
  ios: { top: 59, bottom: 34 },
  android: { top: 40, bottom: 24 },
};
const HOME_BUTTON_INSETS = { top: 20, bottom: 0 };

/** Returns the phone screen's size, its margins in the browser window and its safe-area insets. */
export const getPhoneLayout = (windowSize, platformName) => {
  if (windowSize.width < MIN_WIDE_WINDOW_WIDTH) {
    const hasHomeButton =
      platformName === "ios" && windowSize.height <= MAX_HOME_BUTTON_HEIGHT;
    return {
      isFramed: false,
      width: windowSize.width,
      height: windowSize.height,
      marginTop: 0,
      marginBottom: 0,
      insets: hasHomeButton ? HOME_BUTTON_INSETS : INSETS[platformName],
    };
  }

  // A short window gets a shorter phone: scaling it would distort gesture coordinates.
  const height = Math.min(
    PHONE_HEIGHT,
    windowSize.height - 2 * MIN_FRAME_MARGIN,
  );
  const marginTop = Math.floor((windowSize.height - height) / 2);
  return {
    isFramed: true,
    width: PHONE_WIDTH,
    height,
    marginTop,
    marginBottom: windowSize.height - height - marginTop,
    insets: INSETS[platformName],
  };
};
