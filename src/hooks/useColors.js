import { createContext, useContext } from "react";
import { lightColors } from "@assets/colors";

export const ColorsContext = createContext(lightColors);

export const useColors = () => useContext(ColorsContext);
