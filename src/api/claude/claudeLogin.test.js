import { buildClientResponse } from "@test/providers/responses";
import { parseLoginLink, parseOrganizations, parseUserId } from "./claudeLogin";

const LOGIN_LINK = "https://claude.ai/magic-link#0123abcd:dXNlcg==";

test.each([
  LOGIN_LINK,
  `  ${LOGIN_LINK}\n`,
  `<${LOGIN_LINK}>`,
  `\u00a0< ${LOGIN_LINK} > `,
  LOGIN_LINK.replace("https://claude", "HTTPS://Claude"),
])("accepts the pasted link %j", (text) => {
  expect(parseLoginLink(text)).toBe(LOGIN_LINK);
});

test.each([
  "",
  "123456",
  "https://example.com/x@claude.ai",
  "https://claude.ai@example.com/magic-link#a",
  "https://user@claude.ai/magic-link#a",
  "https://claude.ai.example.com/magic-link#a",
  "https://claude.ai:8443/magic-link#a",
  "http://claude.ai/magic-link#a",
  "https://claude.ai/magic-link",
  "https://claude.ai/magic-link/../new#a",
  `${LOGIN_LINK} ${LOGIN_LINK}`,
])("refuses the pasted text %j", (text) => {
  expect(parseLoginLink(text)).toBeNull();
});

test.each([
  ["Free", { rate_limit_tier: "default_claude_ai" }],
  ["Pro", { capabilities: ["chat", "claude_pro"] }],
  ["Max", { capabilities: ["chat", "claude_max"] }],
  [
    "Max 20x",
    {
      capabilities: ["chat", "claude_max"],
      rate_limit_tier: "default_claude_max_20x",
    },
  ],
  ["Team", { capabilities: ["chat", "claude_pro"], raven_type: "team" }],
])("names the plan %s", (planName, fields) => {
  const response = buildClientResponse([
    { uuid: "a", capabilities: ["chat"], ...fields },
  ]);

  expect(parseOrganizations(response)[0].planName).toBe(planName);
});

test.each([
  ["b", "b"],
  ["stale", "a"],
])("with lastActiveOrg %s, the default is %s", (lastActiveId, expectedId) => {
  const response = buildClientResponse([
    { uuid: "a", capabilities: ["chat"] },
    { uuid: "b", capabilities: ["chat"] },
  ]);

  const organizations = parseOrganizations(response, lastActiveId);

  expect(organizations.filter(({ isDefault }) => isDefault)).toMatchObject([
    { id: expectedId },
  ]);
});

test("refuses an organization id that would change the usage path", () => {
  const response = buildClientResponse([
    { uuid: "../account", capabilities: ["chat"] },
  ]);

  expect(() => parseOrganizations(response)).toThrow("Invalid format");
});

test("uses the lowercase email address when the account has no uuid", () => {
  const response = buildClientResponse({ email_address: "User@Example.com" });

  expect(parseUserId(response)).toBe("user@example.com");
});
