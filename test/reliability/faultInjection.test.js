import { selectAccountUsages } from "@redux/selectors";
import { getHistoryKey, STATE_KEY } from "@test/support/startStoreApp";
import { runWithFault } from "./faultInjector";
import {
  INITIAL_ACCOUNTS,
  OPERATIONS,
  startFaultTestApp,
} from "./faultOperations";

const summarizeAccounts = (app) =>
  Promise.all(
    app.getState().accounts.map(async ({ name }) => ({
      name,
      sessionData: await app.readSessionData(name),
      fiveLeft: app.getFiveLeft(name),
      history: (await app.readSamples(name)).map(
        (sample) => sample.five_hour.leftPercent,
      ),
    })),
  );

const listAccountIds = (app) => app.getState().accounts.map(({ id }) => id);

/** Runs the operation once per call that it makes, and resolves to each restarted app. */
const runWithEachFault = async (faultKind, runOperation) => {
  const runs = [];
  for (let callIndex = 0; ; callIndex += 1) {
    const app = await startFaultTestApp();
    const callName = await runWithFault(
      app.services,
      { faultKind, callIndex },
      () => runOperation(app),
    );
    if (!callName) {
      return runs;
    }
    // Offline, so that no new fetch hides what the fault left behind.
    await app.services.networkMonitor.setOnline(false);
    await app.restartApp();
    runs.push({ app, callIndex, callName });
  }
};

// A terminated fetch never clears its deadline timer.
jest.useFakeTimers();

describe.each(OPERATIONS)(
  "$name",
  ({ runOperation, partialResults, finalResult }) => {
    describe.each(["failure", "termination"])(
      "with a %s at each call, then a restart",
      (faultKind) => {
        let runs;

        beforeAll(async () => {
          runs = await runWithEachFault(faultKind, runOperation);
        });

        const checkEachRun = async (checkApp) => {
          for (const { app, callIndex, callName } of runs) {
            try {
              await checkApp(app);
            } catch (error) {
              throw new Error(
                `Fault at callIndex ${callIndex} (${callName}): ${error.message}`,
              );
            }
          }
        };

        test("has faults in the storage, the notifier and the widget bridge", () => {
          expect(runs.map(({ callName }) => callName)).toEqual(
            expect.arrayContaining(["setItem", "schedule", "publishSnapshot"]),
          );
        });

        test("is complete when only its last call was affected", async () => {
          expect(await summarizeAccounts(runs.at(-1).app)).toEqual(finalResult);
        });

        test("loses no account, credential or history", () =>
          checkEachRun(async (app) => {
            expect([
              INITIAL_ACCOUNTS,
              ...partialResults,
              finalResult,
            ]).toContainEqual(await summarizeAccounts(app));
          }));

        test("leaves no orphaned credential", () =>
          checkEachRun((app) => {
            expect(listAccountIds(app)).toEqual(
              expect.arrayContaining(
                app.services.credentialStore.listAccountIds(),
              ),
            );
          }));

        test("leaves no orphaned history", () =>
          checkEachRun(async (app) => {
            expect([
              STATE_KEY,
              ...listAccountIds(app).map(getHistoryKey),
            ]).toEqual(
              expect.arrayContaining(
                await app.services.keyValueStore.getAllKeys(),
              ),
            );
          }));

        test("schedules exactly the notifications that the accounts need", () =>
          checkEachRun((app) => {
            const expectedKeys = app
              .getState()
              .accounts.flatMap(({ id, name, provider }) => {
                const lowLimits = Object.values(
                  app.getUsage(name).limits,
                ).filter((limit) => limit && limit.left <= 35);
                const loginKinds =
                  provider === "claude" ? ["login_warn5", "login_warn1"] : [];
                return [...lowLimits.map(() => "refill"), ...loginKinds].map(
                  (kind) => `${id} ${kind}`,
                );
              });
            const scheduledKeys = app.services.notifier
              .getScheduled()
              .map(({ accountId, kind }) => `${accountId} ${kind}`);
            expect(scheduledKeys.sort()).toEqual(expectedKeys.sort());
          }));

        test("gives no notification a second id", () =>
          checkEachRun(({ services: { notifier } }) => {
            const notifications = [
              ...notifier.getDelivered(),
              ...notifier.getScheduled(),
            ];
            const ids = notifications.map(({ id }) => id);
            const subjects = notifications.map(
              ({ accountId, title }) => `${accountId} ${title}`,
            );
            expect(new Set(ids).size).toBe(new Set(subjects).size);
          }));

        test("publishes widgets that match the app", () =>
          checkEachRun((app) => {
            expect(app.getWidgetAccounts()).toMatchObject(
              selectAccountUsages(app.getState()).map(
                ({ id, name, status }) => ({
                  id,
                  name,
                  status,
                  fiveLeft: app.getFiveLeft(name),
                }),
              ),
            );
          }));
      },
    );
  },
);
