import {
  isHiddenFromAccessibility,
  screen,
} from "@testing-library/react-native";
import { RefreshControl } from "react-native";

const ACCOUNT_LABEL_PATTERN = /^(Claude|ChatGPT|Gemini) [^,]+, /;

/** `title` is the provider and the name: "Claude Work". */
export const getCard = (title) =>
  screen.getByRole("button", { name: new RegExp(`^${title}, `) });

/** Returns the accessibility labels of the visible cards or reset rows, in order. */
export const listAccountLabels = () =>
  screen
    .queryAllByLabelText(ACCOUNT_LABEL_PATTERN)
    .map(({ props }) => props["aria-label"]);

export const listCardTitles = () =>
  listAccountLabels().map((label) => label.split(",")[0]);

export const getBanner = () => screen.getByTestId("recommendation-banner");

export const queryHeading = (name) => screen.queryByRole("heading", { name });

export const queryButton = (name) => screen.queryByRole("button", { name });

export const getTextField = (label) => screen.getByLabelText(label);

/** A RefreshControl has no role or label to query. */
export const getRefreshControl = () =>
  screen
    .UNSAFE_getAllByType(RefreshControl)
    .find((control) => !isHiddenFromAccessibility(control));
