import { NOW } from "@test/support/builders";
import { buildAccountUsage } from "@test/support/domainBuilders";
import { HOUR_MS } from "./time";
import { createWidgetAccount, getNameFields } from "./widgetAccount";

const listNameFields = (accountOptions) => {
  const usages = accountOptions.map((options) => buildAccountUsage(options));
  return usages.map((usage) => getNameFields(usage, usages));
};

const listShortNames = (names) =>
  listNameFields(names.map((name) => ({ name }))).map(
    ({ shortName }) => shortName,
  );

const buildEntry = (options) =>
  createWidgetAccount(buildAccountUsage(options), {});

test("shortName is the first two code points other than spaces", () => {
  expect(listShortNames(["Work", "A team", "😀😎🙂"])).toEqual([
    "Wo",
    "At",
    "😀😎",
  ]);
});

test.each([
  [["Work", "workshop", "Home"]],
  [["Team 1", "Team 2", "Team 3"]],
  [["Work", "Workshop", "W2"]],
])("the names %j of one provider get distinct short names", (names) => {
  const shortNames = listShortNames(names).map((name) => name.toLowerCase());

  expect(new Set(shortNames).size).toBe(3);
});

test("isNameShared marks names that are equal across providers, ignoring case", () => {
  const nameFields = listNameFields([
    { provider: "claude", name: "Work" },
    { provider: "chatgpt", name: "work" },
    { provider: "gemini", name: "Home" },
  ]);

  expect(nameFields).toEqual([
    { shortName: "Wo", isNameShared: true },
    { shortName: "wo", isNameShared: true },
    { shortName: "Ho", isNameShared: false },
  ]);
});

test.each([
  ["current values", null, {}],
  ["an expired login", "Sign in again", { status: "expired", weekLeft: 0 }],
  [
    "no limits",
    "No limits",
    { status: "unavailable", fiveLeft: null, weekLeft: null },
  ],
  ["a failed first sync", "No data", { status: "error", fetchedAt: null }],
  ["an exhausted week", "Week used up", { fiveLeft: 99, weekLeft: 0 }],
  ["a failed sync", "Couldn't update", { status: "error" }],
  ["old data", "Stale", { fetchedAt: NOW - 7 * HOUR_MS, fiveResetsAt: NOW }],
  ["a past reset", "Refilled", { fiveResetsAt: NOW }],
  ["an idle window", "Not started", { fiveLeft: 100, fiveResetsAt: null }],
])(
  "an account with %s has the note %j",
  (_description, expectedNote, options) => {
    expect(buildEntry(options).note).toBe(expectedNote);
  },
);

test("an entry without data has no undefined value, which JSON would drop", () => {
  expect(Object.values(buildEntry({ fetchedAt: null }))).not.toContain(
    undefined,
  );
});
