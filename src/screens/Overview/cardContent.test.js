import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/time";
import { NOW } from "@test/support/builders";
import { buildAccountUsage } from "@test/support/domainBuilders";
import { getCardContent } from "./cardContent";

const getContent = (usageOptions) =>
  getCardContent(buildAccountUsage(usageOptions), false, NOW);

const buildExtraLimit = (label, scope, leftPercent) => ({
  label,
  scope,
  leftPercent,
  resetsAt: NOW + DAY_MS,
});

describe("the meters", () => {
  test.each([
    [10, "critical"],
    [35, "low"],
    [36, "normal"],
  ])("at %i have the level %s", (left, level) => {
    expect(getContent({ fiveLeft: left, weekLeft: left })).toMatchObject({
      gauge: { left, level, isDimmed: false },
      weekRow: { left, level, isDimmed: false },
    });
  });

  test("are grey after a failed sync", () => {
    expect(getContent({ status: "error" })).toMatchObject({
      gauge: { left: 80, isDimmed: true },
      weekRow: { left: 80, isDimmed: true },
    });
  });

  test("have a grey 5-hour gauge while the week is at 0", () => {
    expect(getContent({ weekLeft: 0 })).toMatchObject({
      gauge: { isDimmed: true },
      weekRow: { isDimmed: false },
    });
  });

  test("show a weekly-only plan once, in the gauge", () => {
    expect(getContent({ fiveLeft: null, weekLeft: 90 })).toMatchObject({
      gauge: { left: 90, label: "Week" },
      weekRow: null,
      badge: null,
    });
  });
});

describe("the status line", () => {
  test("names Codex for ChatGPT", () => {
    expect(getContent({ provider: "chatgpt" }).statusLine.text).toMatch(
      /Codex/,
    );
  });

  test("counts down to the weekly reset while the week is at 0", () => {
    expect(getContent({ weekLeft: 0 }).statusLine.countdown).toBe("4d");
  });

  test("has no countdown for a value fetched long after its reset", () => {
    const content = getContent({
      fiveLeft: 4,
      fiveResetsAt: NOW - 3 * MINUTE_MS,
    });

    expect(content.gauge.left).toBe(4);
    expect(content.statusLine).toEqual({ text: "No refill time reported" });
  });

  test("says that an account has never synced", () => {
    expect(getContent({ fetchedAt: null }).statusLine.text).toBe(
      "Not synced yet",
    );
  });
});

describe("the note", () => {
  test.each([
    ["May run out Sun", { weekLeft: 40 }],
    ["May run out today", { weekLeft: 10 }],
    ["May have run out", { weekLeft: 1, fetchedAt: NOW - 2 * HOUR_MS }],
    [
      "Opus used up",
      { weekLeft: 40, extraLimits: [buildExtraLimit("Opus", "model", 0)] },
    ],
    [
      "Monthly: 62% left",
      {
        status: "unavailable",
        fiveLeft: null,
        weekLeft: null,
        extraLimits: [buildExtraLimit("Monthly", "plan", 62)],
      },
    ],
  ])("can be %p", (expectedText, usageOptions) => {
    expect(getContent(usageOptions).note.text).toBe(expectedText);
  });

  test.each([
    ["usage on pace", {}],
    [
      "a model limit above 0",
      { extraLimits: [buildExtraLimit("Opus", "model", 1)] },
    ],
    ["stale values", { weekLeft: 40, fetchedAt: NOW - 7 * HOUR_MS }],
    ["an expired login", { weekLeft: 40, status: "expired" }],
  ])("is absent for %s", (_description, usageOptions) => {
    expect(getContent(usageOptions).note).toBeNull();
  });
});

describe("the accessibility label", () => {
  test("has the account, both values, both countdowns and the age, in words", () => {
    const { accessibilityLabel } = getContent({
      fiveLeft: 28,
      fiveResetsAt: NOW + 72 * MINUTE_MS,
      fetchedAt: NOW - 2 * MINUTE_MS,
    });

    expect(accessibilityLabel).toBe(
      "Claude Work, 28% of the 5-hour limit and 80% of the weekly limit left. Refills in 1 hour 12 minutes. Week refills in 4 days. Synced 2 minutes ago",
    );
  });

  test.each([
    [/login expired/, { status: "expired" }],
    [/couldn't update/, { status: "error" }],
    [/stale/, { fetchedAt: NOW - 7 * HOUR_MS }],
  ])("includes the status %p", (expectedText, usageOptions) => {
    expect(getContent(usageOptions).accessibilityLabel).toMatch(expectedText);
  });

  test("does not read a name as a duration", () => {
    expect(getContent({ name: "3d" }).accessibilityLabel).toMatch(
      /^Claude 3d, /,
    );
  });
});
