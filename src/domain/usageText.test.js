import { buildAccountUsage } from "@test/support/domainBuilders";
import { formatPercent, summarizeUsage } from "./usageText";

test.each([
  [0, "0%"],
  [null, "—"],
])("the value %s is displayed as %s", (left, expectedText) => {
  expect(formatPercent(left)).toBe(expectedText);
});

test.each([
  [
    "both limits",
    { fiveLeft: 28, weekLeft: 40 },
    "28% of the 5-hour limit and 40% of the weekly limit left",
  ],
  [
    "one limit and an expired login",
    { fiveLeft: null, weekLeft: 90, status: "expired" },
    "90% of the weekly limit left, login expired",
  ],
  [
    "no limits",
    { fiveLeft: null, weekLeft: null, status: "unavailable" },
    "no 5-hour or weekly limit",
  ],
  [
    "a failed first sync",
    { fetchedAt: null, status: "error" },
    "no data, couldn't update",
  ],
])(
  "the summary describes an account with %s",
  (_description, options, expectedSummary) => {
    expect(summarizeUsage(buildAccountUsage(options))).toBe(expectedSummary);
  },
);
