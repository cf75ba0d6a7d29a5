import { HOUR_MS } from "@domain/time";
import {
  addAccount,
  removeAccount,
  renameAccount,
  renewLogin,
} from "@redux/thunks/accountThunks";
import { syncAccount } from "@redux/thunks/syncThunks";
import { buildUsageResult, NOW } from "@test/support/builders";
import {
  HOME,
  NOTIFICATIONS_ON,
  OTHER_USER_LOGIN,
  SAME_USER_LOGIN,
  startStoreApp,
  WORK,
} from "@test/support/startStoreApp";

const LOW_USAGE = buildUsageResult({ fiveLeft: 20 });

/** Starts with two accounts that have a credential, history and scheduled notifications. */
export const startFaultTestApp = async () => {
  const app = await startStoreApp({
    accounts: [
      { ...WORK, usage: LOW_USAGE },
      { ...HOME, usage: LOW_USAGE },
    ],
    settings: NOTIFICATIONS_ON,
  });
  app.setTime(NOW + HOUR_MS);
  return app;
};

// `history` is the 5-hour value of each sample, after the restart has repaired it.
const INITIAL_VALUES = {
  sessionData: "test-session-data",
  fiveLeft: 20,
  history: [20],
};
const INITIAL_WORK = { name: "Work", ...INITIAL_VALUES };
const INITIAL_HOME = { name: "Home", ...INITIAL_VALUES };
const NO_USAGE = { fiveLeft: null, history: [] };
const NEW_SESSION = { sessionData: "new-session" };

export const INITIAL_ACCOUNTS = [INITIAL_WORK, INITIAL_HOME];

const buildAccountsWithWork = (changes) => [
  { ...INITIAL_WORK, ...changes },
  INITIAL_HOME,
];

const appendAccount = (values) => [
  ...INITIAL_ACCOUNTS,
  { name: "New", ...values },
];

const renewWorkLogin = (app, login) => {
  app.setUsage("Work", buildUsageResult({ fiveLeft: 15 }));
  return app.dispatch(
    renewLogin({ accountId: app.getAccountId("Work"), login }),
  );
};

/**
 * After a fault and a restart, the accounts are INITIAL_ACCOUNTS, one of an operation's
 * `partialResults`, or its `finalResult`.
 */
export const OPERATIONS = [
  {
    name: "add",
    runOperation: (app) => {
      app.services.usageSources.claude.setUsage("New", LOW_USAGE);
      return app.dispatch(
        addAccount({
          provider: "claude",
          name: "New",
          login: OTHER_USER_LOGIN,
        }),
      );
    },
    partialResults: [
      // The account is saved before its credential.
      appendAccount({ ...NO_USAGE, sessionData: undefined }),
      appendAccount({ ...NO_USAGE, ...NEW_SESSION }),
    ],
    finalResult: appendAccount({ ...INITIAL_VALUES, ...NEW_SESSION }),
  },
  {
    name: "sync",
    // An early refill and a newly low week, so that the flush both fires and schedules.
    runOperation: (app) => {
      app.setUsage(
        "Work",
        buildUsageResult({ fiveLeft: 100, weekLeft: 30, ...NEW_SESSION }),
      );
      return app.dispatch(syncAccount(app.getAccountId("Work")));
    },
    partialResults: [buildAccountsWithWork(NEW_SESSION)],
    finalResult: buildAccountsWithWork({
      ...NEW_SESSION,
      fiveLeft: 100,
      history: [20, 100],
    }),
  },
  {
    name: "rename",
    runOperation: (app) =>
      app.dispatch(
        renameAccount({ accountId: app.getAccountId("Work"), name: "Office" }),
      ),
    partialResults: [],
    finalResult: buildAccountsWithWork({ name: "Office" }),
  },
  {
    name: "sign in again as the same user",
    runOperation: (app) => renewWorkLogin(app, SAME_USER_LOGIN),
    partialResults: [buildAccountsWithWork(NEW_SESSION)],
    finalResult: buildAccountsWithWork({
      ...NEW_SESSION,
      fiveLeft: 15,
      history: [20, 15],
    }),
  },
  {
    name: "sign in again as a different user",
    runOperation: (app) => renewWorkLogin(app, OTHER_USER_LOGIN),
    // The new credential never appears with the previous user's usage.
    partialResults: [
      buildAccountsWithWork(NO_USAGE),
      buildAccountsWithWork({ ...NO_USAGE, ...NEW_SESSION }),
    ],
    finalResult: buildAccountsWithWork({
      ...NEW_SESSION,
      fiveLeft: 15,
      history: [15],
    }),
  },
  {
    name: "remove",
    runOperation: (app) =>
      app.dispatch(removeAccount(app.getAccountId("Work"))),
    // The account is removed after its credential.
    partialResults: [buildAccountsWithWork({ sessionData: undefined })],
    finalResult: [INITIAL_HOME],
  },
];
