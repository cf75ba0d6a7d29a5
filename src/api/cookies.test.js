import {
  formatCookieHeader,
  importCookies,
  mergeCookies,
  parseResponseCookies,
} from "./cookies";

const ORIGIN = "https://gemini.google.com";
const NOW = Date.parse("2027-01-08T12:00:00Z");

const applySetCookie = (webViewCookies, setCookie) =>
  formatCookieHeader(
    mergeCookies(
      importCookies(webViewCookies, ORIGIN),
      parseResponseCookies({ "set-cookie": [setCookie] }, ORIGIN, NOW),
      NOW,
    ),
  );

test("imports only the cookies whose domain includes the host", () => {
  const cookies = importCookies(
    [
      { name: "parent", value: "1", domain: ".google.com" },
      { name: "host", value: "2", domain: "gemini.google.com" },
      { name: "sibling", value: "3", domain: "accounts.google.com" },
      { name: "suffix", value: "4", domain: "ogle.com" },
    ],
    ORIGIN,
  );

  expect(formatCookieHeader(cookies)).toBe("parent=1; host=2");
});

test("drops a cookie whose value would break the Cookie header", () => {
  expect(importCookies([{ name: "a", value: "1\r\nb" }], ORIGIN)).toEqual([]);
});

test("splits joined Set-Cookie values but not their Expires dates", () => {
  const setCookie = "a=1; Expires=Fri, 05 Feb 2027 12:00:00 GMT, b=2";

  expect(applySetCookie([], setCookie)).toBe("a=1; b=2");
});

test("keeps a percent-encoded value encoded", () => {
  expect(applySetCookie([], "a=x%3By")).toBe("a=x%3By");
});

test("replaces a cookie whose domain the login view did not report", () => {
  const cookies = [{ name: "a", value: "old" }];

  expect(applySetCookie(cookies, "a=new; Domain=.google.com")).toBe("a=new");
});

test.each([
  "a=",
  "a=x; Max-Age=0",
  "a=x; Expires=Thu, 01 Jan 1970 00:00:00 GMT",
  "a=x; Max-Age=0; Expires=Fri, 05 Feb 2027 12:00:00 GMT",
])("deletes a cookie for %s", (setCookie) => {
  expect(applySetCookie([{ name: "a", value: "1" }], setCookie)).toBe("");
});

test("keeps a cookie when the same name is deleted for another domain", () => {
  const cookies = [{ name: "a", value: "1", domain: "gemini.google.com" }];

  expect(applySetCookie(cookies, "a=; Domain=.google.com")).toBe("a=1");
});

test("ignores a Set-Cookie value for an unrelated domain", () => {
  expect(applySetCookie([], "a=1; Domain=example.com")).toBe("");
});
