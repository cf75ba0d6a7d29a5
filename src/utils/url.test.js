import { getUrlHost } from "./url";

test("returns the lowercase host without the port", () => {
  expect(getUrlHost("https://Claude.AI:8443/login?next=/")).toBe("claude.ai");
});

test.each([
  "https://example.com/x@claude.ai",
  "https://claude.ai@example.com/",
  "https://example.com\\@claude.ai",
  "https://example.com#@claude.ai",
])("reads the host of %s as a browser does", (url) => {
  expect(getUrlHost(url)).toBe("example.com");
});

test("returns a host with a Cyrillic homograph as Punycode", () => {
  expect(getUrlHost("https://cl\u0430ude.ai/")).toBe("xn--clude-5ve.ai");
});

test.each(["", "claude.ai", "about:blank", null, undefined])(
  "returns null for %p",
  (text) => {
    expect(getUrlHost(text)).toBeNull();
  },
);
