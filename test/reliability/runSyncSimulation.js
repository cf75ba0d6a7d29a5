import fc from "fast-check";
import { DAY_MS, HOUR_MS, SECOND_MS } from "@domain/time";
import { selectAccount, selectAccountUsages } from "@redux/selectors";
import { drainMicrotasks, waitUntil } from "@test/support/asyncControl";
import { NOW } from "@test/support/builders";
import { startRealSourceApp } from "./realSourceApp";
import {
  createSimulatedProviders,
  SERVER_FAULTS,
  USERS,
} from "./simulatedProviders";

const SEED = 20270108;
const STEP_DURATION_MS = 6 * HOUR_MS;
const STEP_COUNT = (30 * DAY_MS) / STEP_DURATION_MS;
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Generates one of `values` a quarter of the time, and otherwise null. */
const createOptionalArbitrary = (values) =>
  fc.oneof(
    { weight: 3, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.constantFrom(...values) },
  );

const generateSteps = () =>
  fc.sample(
    fc.record({
      deviceEvent: createOptionalArbitrary([
        "offline",
        "locked",
        "lockedDuringFetch",
        "restart",
      ]),
      sources: fc.subarray(["background", "watch", "widget"], { minLength: 1 }),
      faultsByUserId: fc.record(
        Object.fromEntries(
          USERS.map(({ userId }) => [
            userId,
            createOptionalArbitrary(SERVER_FAULTS),
          ]),
        ),
      ),
    }),
    { seed: SEED, numRuns: STEP_COUNT, unbiased: true },
  );

/** Records an event whenever the keychain refuses a call of methodName. */
const recordRejections = (credentialStore, methodName, recordEvent) => {
  const callMethod = credentialStore[methodName];
  credentialStore[methodName] = (argument) =>
    callMethod(argument).catch((error) => {
      recordEvent(`locked ${methodName}`);
      throw error;
    });
};

const runStep = async (app, providers, step) => {
  const { credentialStore, networkMonitor, syncRequestEmitter } = app.services;
  const { deviceEvent, sources, faultsByUserId } = step;
  const listSyncingUserIds = () =>
    app
      .getState()
      .session.syncingAccountIds.map(
        (id) => selectAccount(app.getState(), id).name,
      );

  // A later flush clears the report of a failed one, so every report is collected.
  const failedFlushSteps = [];
  const unsubscribe = app.store.subscribe(() =>
    failedFlushSteps.push(...app.getState().session.failedFlushSteps),
  );

  providers.setFaults(faultsByUserId);
  credentialStore.setLocked(deviceEvent === "locked");
  await networkMonitor.setOnline(deviceEvent !== "offline");
  const syncs = sources.map((source) => syncRequestEmitter.requestSync(source));
  // The credentials have now been read, and no response has arrived yet.
  await drainMicrotasks();
  if (deviceEvent === "lockedDuringFetch") {
    credentialStore.setLocked(true);
  }

  // Timers advance only when every remaining fetch is stalled, so CPU load cannot cause a timeout.
  await waitUntil(() => listSyncingUserIds().every(providers.isStalled));
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  const syncResults = await Promise.all(syncs);
  unsubscribe();

  return {
    syncResults,
    failedFlushSteps,
    syncingUserIds: listSyncingUserIds(),
    timerCount: jest.getTimerCount(),
    usages: selectAccountUsages(app.getState()),
    widgetAccounts: app.getWidgetAccounts(),
  };
};

/**
 * Syncs nine accounts in the background every 6 hours for 30 days. Needs fake timers.
 * Resolves to each step with its resulting state, and to the faults that took effect.
 */
export const runSyncSimulation = async (server) => {
  const events = new Set();
  const recordEvent = (event) => events.add(event);
  const app = await startRealSourceApp(server);
  const providers = createSimulatedProviders(app.services.clock, recordEvent);
  server.setHandler(providers.handleRequest);
  recordRejections(app.services.credentialStore, "getCredential", recordEvent);
  recordRejections(app.services.credentialStore, "setCredential", recordEvent);
  for (const user of USERS) {
    await app.signIn(user);
  }
  await app.restartInBackground();

  const steps = [];
  for (const step of generateSteps()) {
    const time = NOW + (steps.length + 1) * STEP_DURATION_MS;
    const initialRequestCount = server.requests.length;
    app.setTime(time);
    const outcome = await runStep(app, providers, step);
    const requests = server.requests.slice(initialRequestCount);
    steps.push({ ...step, ...outcome, time, requests });
    if (step.deviceEvent === "restart") {
      await app.restartApp();
    }
  }
  return { steps, events: [...events], blockedUrls: app.blockedUrls };
};
