import { NOW } from "@test/support/builders";
import { buildState, parseClockTime } from "@test/support/domainBuilders";
import { PROVIDERS } from "./providers";
import { DAY_MS, HOUR_MS, SECOND_MS } from "./time";
import { buildWidgetSnapshot } from "./widgetSnapshot";

const buildSnapshot = (accountOptions) =>
  buildWidgetSnapshot(buildState(accountOptions), NOW);

test("accounts are in display order", () => {
  const { accounts } = buildSnapshot([
    { id: "a1", provider: "chatgpt" },
    { id: "a2", provider: "claude" },
    { id: "a3", provider: "gemini", favorite: true, favoriteOrder: 0 },
  ]);

  expect(accounts.map(({ id }) => id)).toEqual(["a3", "a2", "a1"]);
});

describe("oldestFetchedAt", () => {
  test("is the older one of a sync now and a sync three hours ago", () => {
    const snapshot = buildSnapshot([
      { fetchedAt: NOW },
      { fetchedAt: NOW - 3 * HOUR_MS },
    ]);

    expect(snapshot.oldestFetchedAt).toBe("2027-01-08T06:41:00Z");
  });

  test("ignores an expired account", () => {
    const snapshot = buildSnapshot([
      { fetchedAt: NOW },
      { fetchedAt: NOW - DAY_MS, status: "expired" },
    ]);

    expect(snapshot.oldestFetchedAt).toBe("2027-01-08T09:41:00Z");
  });
});

describe("the recommendation", () => {
  test("has a note for a low week", () => {
    const { recommendation } = buildSnapshot([{ fiveLeft: 100, weekLeft: 2 }]);

    expect(recommendation.note).toBe("Only 2% left this week");
  });

  test("says when an exhausted account is usable", () => {
    const { recommendation } = buildSnapshot([
      { id: "a1", fiveLeft: 0, fiveResetsAt: parseClockTime("12:00") },
    ]);

    expect(recommendation).toEqual({
      kind: "exhausted",
      accountId: "a1",
      availableAt: "2027-01-08T12:00:00Z",
      note: null,
    });
  });
});

test("each timeline update holds only the accounts that change, in ascending order", () => {
  const { timelineUpdates } = buildSnapshot([
    { id: "a1", weekLeft: null, fiveResetsAt: parseClockTime("13:00") },
    { id: "a2", weekLeft: null, fiveResetsAt: parseClockTime("12:00") },
  ]);

  expect(timelineUpdates).toMatchObject([
    {
      effectiveAt: "2027-01-08T10:11:00Z",
      accounts: [{ id: "a1" }, { id: "a2" }],
    },
    { effectiveAt: "2027-01-08T12:00:00Z", accounts: [{ id: "a2" }] },
    { effectiveAt: "2027-01-08T13:00:00Z", accounts: [{ id: "a1" }] },
    {
      effectiveAt: "2027-01-08T15:41:01Z",
      accounts: [{ id: "a1" }, { id: "a2" }],
    },
  ]);
});

test("no timestamp has fractional seconds", () => {
  const state = buildState([{ fiveLeft: 0, fetchedAt: NOW + 123 }]);

  const json = JSON.stringify(buildWidgetSnapshot(state, NOW + 456));

  expect(json).toContain('"generatedAt":"2027-01-08T09:41:00Z"');
  expect(json).not.toMatch(/:\d\d\.\d/);
});

// An emoji takes 4 bytes in UTF-8, and a control character takes 6 as a JSON escape.
describe.each([
  ["emoji", "😀"],
  ["control characters", "\u0001"],
])(
  "nine accounts with names of 30 %s and distinct change times",
  (_description, character) => {
    // Each account changes at its two resets, at 30 minutes and, if it is ok, at 6 hours.
    test.each([
      ["ok", 36],
      ["error", 27],
      ["expired", 27],
    ])(
      "take under 48 KB with status %s and %d updates",
      (status, updateCount) => {
        const state = buildState(
          Array.from({ length: 9 }, (_value, index) => ({
            provider: PROVIDERS[index % 3],
            name: character.repeat(30),
            status,
            fetchedAt: NOW - index * SECOND_MS,
            fiveLeft: 10,
            fiveResetsAt: NOW + 5 * HOUR_MS - index * SECOND_MS,
            weekLeft: 10,
            weekResetsAt: NOW + 6 * DAY_MS - index * SECOND_MS,
          })),
        );
        state.settings.gaugeDefaultAccountId = state.accounts[0].id;

        const snapshot = buildWidgetSnapshot(state, NOW);

        expect(snapshot.timelineUpdates).toHaveLength(updateCount);
        expect(Buffer.byteLength(JSON.stringify(snapshot))).toBeLessThan(
          48_000,
        );
      },
    );
  },
);
