import { useColorScheme } from "react-native";
import { darkColors, lightColors } from "@assets/colors";

const LIGHT_COLORS = { ...lightColors, page: "#DDE4EA", bezel: "#121212" };
const DARK_COLORS = { ...darkColors, page: "#050607", bezel: "#343A44" };

export const usePreviewColors = () =>
  useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
