import fc from "fast-check";
import { HOUR_MS } from "@domain/time";
import historyDocument from "@redux/persistence/fixtures/history.v1.json";
import stateDocument from "@redux/persistence/fixtures/state.v1.json";
import { NOW } from "@test/support/builders";
import { mutateJson, mutateText } from "@test/support/mutations";
import { getPropertyParameters } from "@test/support/propertyParameters";
import {
  getHistoryKey,
  startStoreApp,
  STATE_KEY,
} from "@test/support/startStoreApp";
import { mutateRecords } from "./recordMutations";

const HISTORY_KEY = getHistoryKey("work");

const serializeDocument = (document) => JSON.stringify(document);

const mutateDocument = (document) =>
  fc.oneof(
    mutateJson(document).map(serializeDocument),
    mutateText(serializeDocument(document)),
  );

const buildNewerText = (document) =>
  serializeDocument({ ...document, schemaVersion: 2 });

/** Launches offline, so that the first flush works on the stored records, then syncs online. */
const launchAndSync = async (changedItems) => {
  const app = await startStoreApp({ accounts: [] });
  const { credentialStore, networkMonitor } = app.services;
  for (const { id } of stateDocument.accounts) {
    await credentialStore.setCredential({
      accountId: id,
      sessionData: "session",
    });
  }
  const storedItems = {
    [STATE_KEY]: serializeDocument(stateDocument),
    [HISTORY_KEY]: serializeDocument(historyDocument),
    ...changedItems,
  };
  await networkMonitor.setOnline(false);
  await app.restartWithStoredItems(storedItems);
  app.setTime(NOW + 3 * HOUR_MS);
  await networkMonitor.setOnline(true);
  app.stopApp();
  return { app, storedItems };
};

/** Runs checkText on each generated text, and resolves to its distinct results. */
const collectOutcomes = async (
  textArbitrary,
  checkText,
  { runCount, examples = [] },
) => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) => {
      outcomes.add(await checkText(text));
    }),
    { ...getPropertyParameters(runCount), examples },
  );
  return [...outcomes].sort();
};

const checkStateText = async (text) => {
  const { app, storedItems } = await launchAndSync({ [STATE_KEY]: text });
  const { loadStatus, failedFlushSteps } = app.getState().session;

  expect(failedFlushSteps).toEqual([]);
  expect(app.services.credentialStore.listAccountIds()).toHaveLength(3);
  if (loadStatus === "loaded") {
    await app.restartInBackground();
    expect(app.getState().session.loadStatus).toBe("loaded");
  } else {
    expect(await app.readStoredItems()).toEqual(storedItems);
  }
  return loadStatus;
};

const checkHistoryText = async (text) => {
  const { app } = await launchAndSync({ [HISTORY_KEY]: text });
  const [{ value: samples, reason }] = await Promise.allSettled([
    app.readSamples("Work"),
  ]);

  expect(app.getState().session.failedFlushSteps).toEqual([]);
  if (samples) {
    expect(samples.map(({ fetchedAt }) => fetchedAt)).toContain(
      NOW + 3 * HOUR_MS,
    );
    const percents = samples.flatMap(({ five_hour: five, weekly: week }) => [
      five?.leftPercent,
      week?.leftPercent,
    ]);
    expect(percents.filter((percent) => percent < 0 || percent > 100)).toEqual(
      [],
    );
    return "loaded";
  }
  expect(await app.services.keyValueStore.getItem(HISTORY_KEY)).toBe(text);
  return reason.message;
};

test("a damaged state document keeps working, or is left unchanged with a named cause", async () => {
  const outcomes = await collectOutcomes(
    mutateDocument(stateDocument),
    checkStateText,
    {
      runCount: 200,
      examples: [[buildNewerText(stateDocument)]],
    },
  );

  expect(outcomes).toEqual(["invalid", "loaded", "newer_version"]);
});

test("a well-typed state document whose records disagree keeps working, or is left unchanged as invalid", async () => {
  const outcomes = await collectOutcomes(
    mutateRecords(stateDocument).map(serializeDocument),
    checkStateText,
    { runCount: 150 },
  );

  expect(outcomes).toEqual(["invalid", "loaded"]);
});

test("a damaged history document keeps recording, or is left unchanged with a named cause", async () => {
  const outcomes = await collectOutcomes(
    mutateDocument(historyDocument),
    checkHistoryText,
    {
      runCount: 80,
      examples: [[buildNewerText(historyDocument)]],
    },
  );

  expect(outcomes).toEqual([
    "Unreadable history for accountId work: invalid",
    "Unreadable history for accountId work: newer_version",
    "loaded",
  ]);
});
