import { Dimensions } from "react-native";

// A browser has no system text size, so the preview imitates both of its effects.

let currentFontScale = 1;

// Registered before any component's listener, which therefore reads the changed value.
Dimensions.addEventListener("change", ({ window: dimensions }) => {
  dimensions.fontScale = currentFontScale;
});

/** Makes useWindowDimensions report `fontScale`. */
export const reportFontScale = (fontScale) => {
  currentFontScale = fontScale;
  window.visualViewport.dispatchEvent(new Event("resize"));
};

/** Reads allowFontScaling and maxFontSizeMultiplier, which do not reach the DOM. */
const getMaxFontScale = (element) => {
  const fiberKey = Object.keys(element).find((key) =>
    key.startsWith("__reactFiber"),
  );
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false || maxFontSizeMultiplier) {
      return maxFontSizeMultiplier ?? 1;
    }
  }
  return Infinity;
};

/** Enlarges the text that is on screen now. */
export const scaleRenderedText = (fontScale) => {
  const elements = [
    ...document.querySelectorAll("#root [dir=auto], #root span"),
  ];
  const scaledStyles = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const factor = Math.min(fontScale, getMaxFontScale(element));
    return {
      fontSize: `calc(${fontSize} * ${factor})`,
      lineHeight:
        lineHeight === "normal"
          ? lineHeight
          : `calc(${lineHeight} * ${factor})`,
    };
  });
  elements.forEach((element, index) =>
    Object.assign(element.style, scaledStyles[index]),
  );
};
