import { DAY_MS } from "@domain/time";
import { drainMicrotasks } from "@test/support/asyncControl";
import {
  NETWORK_FAILURE,
  NO_LIMITS_FAILURE,
  NOW,
} from "@test/support/builders";
import {
  delayNextCall,
  failNextCall,
  INJECTED_ERROR,
} from "@test/support/serviceFaults";
import {
  HOME,
  NOTIFICATIONS_ON,
  OTHER_USER_LOGIN,
  startStoreApp,
  WORK,
} from "@test/support/startStoreApp";
import { addAccount } from "./accountThunks";

const addTestAccount = (app, options) =>
  app.dispatch(
    addAccount({
      provider: "claude",
      name: "New",
      login: OTHER_USER_LOGIN,
      ...options,
    }),
  );

describe("a new account", () => {
  test("is synced before addAccount resolves to its id", async () => {
    const app = await startStoreApp({ accounts: [] });

    const id = await addTestAccount(app);

    expect(app.getAccount("New")).toMatchObject({
      id,
      status: "ok",
      lastSyncAt: NOW,
    });
  });

  test("has its credential in the keychain under its id", async () => {
    const app = await startStoreApp({ accounts: [] });

    const accountId = await addTestAccount(app);

    expect(await app.services.credentialStore.getCredential(accountId)).toEqual(
      {
        accountId,
        sessionData: "new-session",
        identity: "other-user",
        capturedAt: NOW,
      },
    );
  });

  test("is stored before its credential", async () => {
    const app = await startStoreApp({ accounts: [] });
    const resumeWrite = delayNextCall(app.services.keyValueStore, "setItem");

    const addition = addTestAccount(app);
    await drainMicrotasks();

    expect(app.services.credentialStore.listAccountIds()).toEqual([]);
    resumeWrite();
    await addition;
  });

  test.each([
    ["network", NETWORK_FAILURE, "error"],
    ["unavailable", NO_LIMITS_FAILURE, "unavailable"],
  ])(
    "keeps its login when the first sync fails with %s",
    async (_failure, result, expectedStatus) => {
      const app = await startStoreApp({ accounts: [] });
      app.services.usageSources.claude.setUsage("New", result);

      await addTestAccount(app);

      expect(app.getAccount("New").status).toBe(expectedStatus);
      expect(await app.readSessionData("New")).toBe("new-session");
    },
  );

  test.each([
    ["keyValueStore", "setItem"],
    ["credentialStore", "setCredential"],
  ])("is not saved when %s.%s fails", async (serviceName, methodName) => {
    const app = await startStoreApp({ accounts: [] });
    failNextCall(app.services[serviceName], methodName);

    await expect(addTestAccount(app)).rejects.toBe(INJECTED_ERROR);

    expect((await app.readStoredState()).accounts).toEqual([]);
    expect(app.services.credentialStore.listAccountIds()).toEqual([]);
  });
});

describe("a sync that starts before a new account's credential is written", () => {
  let app;
  let resumeWrite;
  let addition;
  let sync;

  beforeEach(async () => {
    app = await startStoreApp({ accounts: [WORK], settings: NOTIFICATIONS_ON });
    resumeWrite = delayNextCall(app.services.credentialStore, "setCredential");
    addition = addTestAccount(app);
    await drainMicrotasks();
    sync = app.requestSync();
    await drainMicrotasks();
  });

  test("does not report the account as expired", async () => {
    resumeWrite();
    await Promise.all([addition, sync]);

    expect(app.getAccount("New")).toMatchObject({
      status: "ok",
      lastSyncAt: NOW,
    });
    expect(app.services.notifier.getDelivered()).toEqual([]);
  });

  test("succeeds for another account when the write fails", async () => {
    app.services.credentialStore.setLocked(true);
    resumeWrite();

    await expect(addition).rejects.toThrow("locked");
    expect(await sync).toBe(true);
  });
});

describe("the login expiry", () => {
  test.each([
    ["30 days after capture for Claude", "claude", null, NOW + 30 * DAY_MS],
    [
      "the one that Claude reports",
      "claude",
      "2027-01-20T00:00:00Z",
      Date.UTC(2027, 0, 20),
    ],
    ["unknown for ChatGPT", "chatgpt", null, null],
  ])("is %s", async (_description, provider, loginExpiresAt, expectedTime) => {
    const app = await startStoreApp({ accounts: [] });

    await addTestAccount(app, {
      provider,
      login: { ...OTHER_USER_LOGIN, loginExpiresAt },
    });

    expect(app.getAccount("New").loginExpiresAt).toBe(expectedTime);
  });
});

describe("the name", () => {
  test.each([
    ["is trimmed", "  Team ", "Team"],
    ["is NFC-normalized", "Cafe\u0301", "Caf\u00e9"],
    ["may have 30 code points", "🚀".repeat(30), "🚀".repeat(30)],
    ["may repeat that of another provider's account", "Home", "Home"],
  ])("%s", async (_description, name, expectedName) => {
    const app = await startStoreApp({ accounts: [HOME] });

    const id = await addTestAccount(app, { name });

    expect(app.getAccountId(expectedName)).toBe(id);
  });

  test.each([
    ["blank", "   "],
    ["31 code points long", "a".repeat(31)],
    ['" home " beside "Home"', " home "],
  ])(
    "is refused, and nothing is saved, when it is %s",
    async (_description, name) => {
      const app = await startStoreApp({ accounts: [HOME] });
      const storedItems = await app.readStoredItems();

      await expect(
        addTestAccount(app, { provider: "gemini", name }),
      ).rejects.toThrow("Invalid name");

      expect(await app.readStoredItems()).toEqual(storedItems);
      expect(app.services.credentialStore.listAccountIds()).toHaveLength(1);
    },
  );

  test("stays unique when the same account is submitted twice at once", async () => {
    const app = await startStoreApp({ accounts: [] });

    await Promise.allSettled([addTestAccount(app), addTestAccount(app)]);

    expect(app.getState().accounts).toHaveLength(1);
  });
});

test("refuses a fourth account of one provider", async () => {
  const app = await startStoreApp({
    accounts: ["A", "B", "C"].map((name) => ({ provider: "claude", name })),
  });

  await expect(addTestAccount(app)).rejects.toThrow("Account limit reached");
});
