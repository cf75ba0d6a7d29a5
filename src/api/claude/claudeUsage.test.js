import { buildClientResponse } from "@test/providers/responses";
import { parseClaudeUsage } from "./claudeUsage";

const parseBody = (fields) =>
  parseClaudeUsage(buildClientResponse({ five_hour: null, ...fields }));

const buildScopedLimit = (displayName, percent) => ({
  kind: "weekly_scoped",
  percent,
  resets_at: "2027-01-12T09:00:00+00:00",
  scope: { model: { id: null, display_name: displayName } },
});

test("reports a scoped weekly limit as a model limit", () => {
  const result = parseBody({ limits: [buildScopedLimit("Opus", 91)] });

  expect(result.extraLimits).toEqual([
    {
      label: "Opus",
      scope: "model",
      durationMs: 604_800_000,
      left: 9,
      resetsAt: "2027-01-12T09:00:00.000Z",
    },
  ]);
});

test("prefers a scoped limit to the top-level field of the same model", () => {
  const result = parseBody({
    seven_day_opus: { utilization: 10 },
    seven_day_sonnet: { utilization: 3 },
    limits: [buildScopedLimit("Opus", 91)],
  });

  expect(result.extraLimits).toMatchObject([
    { label: "Opus", left: 9 },
    { label: "Sonnet", left: 97 },
  ]);
});

test.each([
  [4000, 34],
  [500, 0],
  [null, null],
])(
  "with a limit of %p cents and 600 used, the balance is %p",
  (limit, balance) => {
    const result = parseBody({
      extra_usage: {
        is_enabled: true,
        monthly_limit: limit,
        used_credits: 600,
      },
    });

    expect(result.credits).toEqual({
      label: "Extra usage",
      balance,
      currency: "USD",
    });
  },
);

test("reports the spending balance of a plan without limits", () => {
  const result = parseBody({
    spend: {
      enabled: true,
      used: { amount_minor: 7500 },
      limit: { amount_minor: 30000 },
    },
  });

  expect(result).toMatchObject({
    failure: "unavailable",
    credits: { balance: 225 },
  });
});

test("omits credits when extra usage is disabled", () => {
  const result = parseBody({
    extra_usage: { is_enabled: false, monthly_limit: 4000, used_credits: 0 },
  });

  expect(result).not.toHaveProperty("credits");
});

test("uses the top-level window when the limits entry has no number", () => {
  const result = parseBody({
    five_hour: { utilization: 20 },
    limits: [{ kind: "session", percent: null }],
  });

  expect(result.five.left).toBe(80);
});

test.each(["tomorrow", "1", "2027-01-08T14:30:00", 1799418600])(
  "keeps the percentage when resets_at is %p",
  (resetsAt) => {
    const result = parseBody({
      five_hour: { utilization: 1, resets_at: resetsAt },
    });

    expect(result.five).toEqual({ left: 99, resetsAt: null });
  },
);

test.each([
  { five_hour: { utilization: "22" } },
  { five_hour: { used: 22 } },
  { limits: [{ kind: "session", used: 22 }] },
  { limits: [{ type: "session", percent: 22 }] },
  { limits: { session: 22 } },
])("does not read the changed format %j as a plan without limits", (fields) => {
  expect(() => parseBody(fields)).toThrow(/^Invalid/);
});
