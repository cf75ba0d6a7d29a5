import { buildClientResponse } from "@test/providers/responses";
import { parseChatgptUsage } from "./chatgptUsage";

const parseBody = (fields) =>
  parseChatgptUsage(buildClientResponse({ plan_type: "plus", ...fields }));

const buildRateLimit = (durationSeconds, fields) => ({
  primary_window: {
    used_percent: 40,
    limit_window_seconds: durationSeconds,
    ...fields,
  },
});

test.each([
  ["plus", "Plus"],
  ["prolite", "Pro 100"],
  ["pro", "Pro 200"],
  ["self_serve_business_prolite", "Business Premium"],
  ["future_plan", "Future plan"],
])("names plan_type %s %s", (planType, planName) => {
  expect(parseBody({ plan_type: planType }).planName).toBe(planName);
});

test.each([17_100, 18_900])(
  "reads a duration of %i seconds as the 5-hour window",
  (seconds) => {
    expect(parseBody({ rate_limit: buildRateLimit(seconds) }).five.left).toBe(
      60,
    );
  },
);

test.each([
  [18_901, "6-hour"],
  [86_400, "Daily"],
  [1_209_600, "14-day"],
  [2_592_000, "Monthly"],
  [2_628_000, "Monthly"],
])(
  "reports a duration of %i seconds as the plan limit %s",
  (seconds, label) => {
    expect(parseBody({ rate_limit: buildRateLimit(seconds) })).toMatchObject({
      failure: "unavailable",
      extraLimits: [
        { label, scope: "plan", durationMs: seconds * 1000, left: 60 },
      ],
    });
  },
);

test("reports additional and code review limits as model limits", () => {
  const result = parseBody({
    additional_rate_limits: [
      null,
      { limit_name: "Spark", rate_limit: buildRateLimit(18_000) },
    ],
    code_review_rate_limit: buildRateLimit(604_800),
  });

  expect(result.extraLimits).toMatchObject([
    { label: "Spark", scope: "model", durationMs: 18_000_000, left: 60 },
    { label: "Code review", scope: "model", durationMs: 604_800_000, left: 60 },
  ]);
});

test.each([
  [{ has_credits: true, balance: "320.5" }, 320.5],
  [{ has_credits: true, balance: 12 }, 12],
  [{ has_credits: true, unlimited: true, balance: "0" }, null],
])("reads credits %j as balance %p", (credits, balance) => {
  expect(parseBody({ credits }).credits).toEqual({
    label: "Credits",
    balance,
    currency: null,
  });
});

test.each([
  { has_credits: false, balance: "0" },
  { has_credits: true, balance: null },
  { has_credits: true, balance: "" },
  { has_credits: true, balance: "many" },
])("reports no balance for credits %j", (credits) => {
  expect(parseBody({ credits })).not.toHaveProperty("credits");
});

test("ignores a reset_at in milliseconds", () => {
  const rateLimit = buildRateLimit(18_000, { reset_at: 1_799_418_600_000 });

  expect(parseBody({ rate_limit: rateLimit }).five.resetsAt).toBeNull();
});

test.each([
  buildRateLimit(18_000, { used_percent: "40" }),
  buildRateLimit("604800"),
  "unlimited",
])(
  "does not read the changed rate_limit %j as a plan without limits",
  (rateLimit) => {
    expect(() => parseBody({ rate_limit: rateLimit })).toThrow(/^Invalid/);
  },
);
