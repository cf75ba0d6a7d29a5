import { SvgWidget } from "react-native-android-widget";

// SvgWidget takes markup, so it cannot draw the app's icon components.
const ICON_PATHS = {
  claude: "M12 3.5v17M4.6 7.75l14.8 8.5M19.4 7.75l-14.8 8.5",
  chatgpt: "M12 2.5l8.5 4.75v9.5L12 21.5l-8.5-4.75v-9.5z",
  gemini: "M12 2l2.4 7.6L22 12l-7.6 2.4L12 22l-2.4-7.6L2 12l7.6-2.4z",
  sync: "M3 12a9 9 0 0 1 15.4-6.4L21 8M21 3v5h-5M21 12a9 9 0 0 1-15.4 6.4L3 16M3 21v-5h5",
};

const Icon = ({ name, color, size }) => (
  <SvgWidget
    style={{ width: size, height: size }}
    svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
      <path d="${ICON_PATHS[name]}" fill="none" stroke="${color}" stroke-width="2.4"
        stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`}
  />
);

export default Icon;
