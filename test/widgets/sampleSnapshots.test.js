import fs from "node:fs";
import path from "node:path";
import { buildScenario, SCENARIO_NAMES } from "@dev/scenarios/buildScenario";
import {
  DAY_MS,
  formatIsoTime,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from "@domain/time";
import { getTimelineEntry } from "@domain/widgetTimeline";
import { buildUsageResult, NOW } from "@test/support/builders";
import { startTestApp } from "@test/support/startTestApp";

// The Swift tests decode the same files. UPDATE_SAMPLES=1 rewrites them.
const SAMPLES_DIRECTORY = path.join(
  __dirname,
  "../../ios/LeewayKit/Tests/LeewayKitTests/Samples",
);

const ENTRY_OFFSETS_MS = [
  0,
  26 * MINUTE_MS,
  6 * HOUR_MS,
  6 * HOUR_MS + SECOND_MS,
  8 * DAY_MS,
];

const SCENARIOS = [
  ...SCENARIO_NAMES.map((name) => [name, buildScenario(name, NOW)]),
  [
    "exhausted",
    {
      accounts: [
        {
          provider: "claude",
          name: "Work",
          usage: buildUsageResult({ fiveLeft: 0 }),
        },
        {
          provider: "chatgpt",
          name: "Work",
          usage: buildUsageResult({ weekLeft: 0 }),
        },
      ],
    },
  ],
];

/** Returns the published snapshot, with "a1", "a2" and so on for its random account ids. */
const publishSnapshot = async (scenario) => {
  const { services } = await startTestApp(scenario);
  const snapshot = services.widgetBridge.getSnapshot();
  const stableIds = new Map(
    snapshot.accounts.map(({ id }, index) => [id, `a${index + 1}`]),
  );
  return JSON.parse(
    JSON.stringify(snapshot),
    (_key, value) => stableIds.get(value) ?? value,
  );
};

const expectToMatchSample = (value, fileName) => {
  const samplePath = path.join(SAMPLES_DIRECTORY, fileName);
  if (process.env.UPDATE_SAMPLES) {
    fs.writeFileSync(samplePath, `${JSON.stringify(value, null, 2)}\n`);
  }
  expect(value).toEqual(JSON.parse(fs.readFileSync(samplePath, "utf8")));
};

describe.each(SCENARIOS)("the %s sample", (name, scenario) => {
  test("equals the snapshot that the app publishes", async () => {
    expectToMatchSample(await publishSnapshot(scenario), `${name}.json`);
  });

  test("has the timeline entries that JavaScript computes", async () => {
    const snapshot = await publishSnapshot(scenario);

    const entries = ENTRY_OFFSETS_MS.map((offsetMs) => {
      const { accounts, recommendation, resets } = getTimelineEntry(
        snapshot,
        NOW + offsetMs,
      );
      return {
        date: formatIsoTime(NOW + offsetMs),
        accounts,
        recommendation,
        resets,
      };
    });

    expectToMatchSample(entries, `${name}.entries.json`);
  });
});
