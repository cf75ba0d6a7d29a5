import isDeepEqual from "fast-deep-equal";
import { useSelector } from "react-redux";

/** Renders again only when the selected content changes, not on every clock tick. */
export const useDeepSelector = (selector) => useSelector(selector, isDeepEqual);
