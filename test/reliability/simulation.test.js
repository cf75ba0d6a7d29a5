import { PROVIDERS } from "@domain/providers";
import { startProviderServer } from "@test/providers/providerServer";
import { runSyncSimulation } from "./runSyncSimulation";
import { SERVER_FAULTS, USERS } from "./simulatedProviders";

let server;
let simulation;

beforeAll(async () => {
  // Node's sockets depend on the real versions of these.
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  server = await startProviderServer();
  simulation = await runSyncSimulation(server);
});

// Rejects if any request was not a documented read.
afterAll(() => server.close());

const findUser = (userId) => USERS.find((user) => user.userId === userId);

const listUsages = () => simulation.steps.flatMap(({ usages }) => usages);

/** Returns { step, usage } for each account of each step that had a network and a readable keychain. */
const listAttempts = () =>
  simulation.steps
    .filter(({ deviceEvent }) => !["offline", "locked"].includes(deviceEvent))
    .flatMap((step) => step.usages.map((usage) => ({ step, usage })));

const hasServerFault = ({ step, usage }) =>
  step.faultsByUserId[usage.name] !== null;

/** Returns the distinct user ids in a request's URL, cookies, tokens, headers and body. */
const listUserIds = ({ url, headers, body }) => {
  const tokenClaims = Buffer.from(
    headers.authorization?.split(".")[1] ?? "",
    "base64url",
  );
  const text = [url, ...Object.values(headers), body, tokenClaims].join(" ");
  return [...new Set(text.match(/(claude|chatgpt|gemini)-user-\d/g))];
};

describe("the simulation includes", () => {
  test.each([...SERVER_FAULTS, "rotation"])(
    "the event %s for every provider",
    (event) => {
      expect(simulation.events).toEqual(
        expect.arrayContaining(
          PROVIDERS.map((provider) => `${provider} ${event}`),
        ),
      );
    },
  );

  test.each(["getCredential", "setCredential"])(
    "a locked keychain at %s",
    (methodName) => {
      expect(simulation.events).toContain(`locked ${methodName}`);
    },
  );

  test.each(["offline", "restart"])("the device event %s", (deviceEvent) => {
    expect(simulation.steps.map((step) => step.deviceEvent)).toContain(
      deviceEvent,
    );
  });

  test("three overlapping sync requests", () => {
    expect(
      simulation.steps.map(({ syncResults }) => syncResults.length),
    ).toContain(3);
  });
});

describe("in 30 days of faults", () => {
  test("no login is reported as expired", () => {
    expect(
      listUsages().find(({ status }) => status === "expired"),
    ).toBeUndefined();
  });

  test("each request carries the secrets of one user, to that user's provider", () => {
    const mixedRequest = server.requests.find((request) => {
      const userIds = listUserIds(request);
      return (
        userIds.length !== 1 ||
        findUser(userIds[0]).provider !== request.provider
      );
    });

    expect(mixedRequest).toBeUndefined();
  });

  test("no request is addressed to another host", () => {
    expect(simulation.blockedUrls).toEqual([]);
  });

  test("each account always shows its own user's value", () => {
    const wrongUsage = listUsages().find(
      ({ name, limits: { weekly } }) =>
        !weekly.isRefilled && weekly.left !== findUser(name).weekLeft,
    );

    expect(wrongUsage).toBeUndefined();
  });

  test("no flush step fails", () => {
    expect(
      simulation.steps.flatMap(({ failedFlushSteps }) => failedFlushSteps),
    ).toEqual([]);
  });

  test("no sync leaves a fetch or timer running", () => {
    for (const { syncingUserIds, timerCount } of simulation.steps) {
      expect(syncingUserIds).toEqual([]);
      expect(timerCount).toBe(0);
    }
  });

  test("no request is sent offline", () => {
    const offlineSteps = simulation.steps.filter(
      ({ deviceEvent }) => deviceEvent === "offline",
    );

    expect(offlineSteps.flatMap(({ requests }) => requests)).toEqual([]);
  });

  test("an account with a server fault has the status error", () => {
    const statuses = listAttempts()
      .filter(hasServerFault)
      .map(({ usage }) => usage.status);

    expect(new Set(statuses)).toEqual(new Set(["error"]));
  });

  test("an account without a fault is current after one usage request", () => {
    for (const { step, usage } of listAttempts().filter(
      (attempt) => !hasServerFault(attempt),
    )) {
      const usageRequests = step.requests.filter(
        ({ userId, endpoint }) => userId === usage.name && endpoint === "usage",
      );

      expect(usage).toMatchObject({ status: "ok", fetchedAt: step.time });
      expect(usageRequests).toHaveLength(1);
    }
  });

  test("the widgets match the app after every sync", () => {
    for (const { usages, widgetAccounts } of simulation.steps) {
      expect(widgetAccounts).toMatchObject(
        usages.map(({ id, status, limits }) => ({
          id,
          status,
          fiveLeft: limits.five_hour.left,
          weekLeft: limits.weekly.left,
        })),
      );
    }
  });
});
