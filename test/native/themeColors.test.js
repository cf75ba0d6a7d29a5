import { darkColors, lightColors } from "@assets/colors";
import { readIosFile } from "./ios/readProject";

const TOKEN_PATTERN =
  /static let (?<name>\w+) = Color\(light: 0x(?<light>\w{6}), dark: 0x(?<dark>\w{6})\)/g;

const [paletteSource] = readIosFile("Shared/Views/Theme.swift").match(
  /^enum Palette \{.*?^\}/ms,
);
const tokens = [...paletteSource.matchAll(TOKEN_PATTERN)].map(({ groups }) => ({
  ...groups,
}));

test("every Palette constant declares a light and a dark value", () => {
  const constantNames = paletteSource.match(/(?<=static (let|var) )\w+/g);

  expect(tokens.map(({ name }) => name)).toEqual(constantNames);
});

test.each(tokens)(
  "the Palette color $name equals the app's",
  ({ name, light, dark }) => {
    expect({ light: `#${light}`, dark: `#${dark}` }).toEqual({
      light: lightColors[name],
      dark: darkColors[name],
    });
  },
);
