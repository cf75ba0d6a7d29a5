import { screen } from "@testing-library/react-native";
import { StatusBar, useColorScheme } from "react-native";
import { darkColors, lightColors } from "@assets/colors";
import { launchApp } from "@test/support/launchApp";
import { queryHeading } from "@test/support/screenQueries";

describe("the color scheme", () => {
  afterEach(() => {
    useColorScheme.mockReturnValue("light");
  });

  test.each([
    ["light", "dark-content", lightColors],
    ["dark", "light-content", darkColors],
  ])(
    "%s has a %s status bar and matching text",
    async (colorScheme, barStyle, colors) => {
      useColorScheme.mockReturnValue(colorScheme);

      await launchApp();

      expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(barStyle);
      expect(queryHeading("Usage left")).toHaveStyle({ color: colors.text });
    },
  );
});
