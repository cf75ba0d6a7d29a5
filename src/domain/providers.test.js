import { getAccountTitle } from "./providers";

test.each([
  ["Work", "ChatGPT Work"],
  ["chatGPT", "ChatGPT"],
])("the title of a ChatGPT account named %s is %s", (name, expectedTitle) => {
  expect(getAccountTitle({ provider: "chatgpt", name })).toBe(expectedTitle);
});
