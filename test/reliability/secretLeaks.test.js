import { inspect } from "node:util";
import { PROVIDERS } from "@domain/providers";
import { removeAccount, renewLogin } from "@redux/thunks/accountThunks";
import {
  buildRotationCookie,
  SECRET_MARKER,
} from "@test/providers/loginCookies";
import { startProviderServer } from "@test/providers/providerServer";
import {
  addHeaders,
  buildHtmlResponse,
  buildJsonResponse,
  buildValidResponse,
} from "@test/providers/responses";
import { startRealSourceApp } from "./realSourceApp";

const mockObserveReducer = jest.fn();

// A store offers no other way to see the actions that its thunks dispatch.
jest.mock("@reduxjs/toolkit", () => {
  const toolkit = jest.requireActual("@reduxjs/toolkit");
  const configureStore = ({ reducer, ...options }) =>
    toolkit.configureStore({
      ...options,
      reducer: (state, action) => {
        const nextState = reducer(state, action);
        mockObserveReducer(action, nextState);
        return nextState;
      },
    });
  return { ...toolkit, configureStore };
});

const USERS = PROVIDERS.map((provider) => ({
  provider,
  userId: `${provider}-user`,
}));

const echoSecrets = ({ headers, body }) =>
  [headers.cookie, headers.authorization, body].join(" ");

const createEchoingHandler = (status) => (request) =>
  buildJsonResponse({ error: { message: echoSecrets(request) } }, status);

// Every error response repeats the request's secrets.
const REQUEST_HANDLERS = [
  (request) =>
    addHeaders(buildValidResponse(request), {
      "set-cookie": buildRotationCookie(request.provider, request.userId, 1),
    }),
  (request) => buildJsonResponse(`${SECRET_MARKER} ${echoSecrets(request)}`),
  (request) =>
    buildHtmlResponse(
      `<title>Just a moment...</title>${echoSecrets(request)}`,
      403,
    ),
  () => ({ isConnectionReset: true }),
  ...[429, 500, 401].map(createEchoingHandler),
];

/** Includes non-enumerable properties, such as an error's stack and cause. */
const serializeDeeply = (value) =>
  inspect(value, {
    depth: null,
    showHidden: true,
    maxArrayLength: null,
    maxStringLength: null,
  });

const findSecretLines = (value) =>
  serializeDeeply(value)
    .split("\n")
    .filter((line) => line.includes(SECRET_MARKER));

/** Returns one list per method, to which the arguments of each later call are appended. */
const recordCalls = (object, methodNames) =>
  methodNames.map((methodName) => jest.spyOn(object, methodName).mock.calls);

/** Adds, syncs, renews and removes an account per provider. Resolves to the rejections. */
const runAccountLifecycles = async (app, server) => {
  const errors = [];
  const recordError = (error) => errors.push(error);
  await Promise.all(USERS.map(app.signIn));
  for (const handleRequest of REQUEST_HANDLERS) {
    server.setHandler(handleRequest);
    await app.requestSync();
    const captureResults = await Promise.all(USERS.map(app.captureLogin));
    captureResults.filter(({ failure }) => failure).forEach(recordError);
  }
  server.setHandler(undefined);
  await app.restartApp();

  for (const user of USERS) {
    const accountId = app.getAccountId(user.userId);
    const login = await app.captureLogin(user);
    await app.signIn(user).catch(recordError);
    app.services.credentialStore.setLocked(true);
    await app.signIn({ ...user, userId: "locked-user" }).catch(recordError);
    await app.dispatch(renewLogin({ accountId, login })).catch(recordError);
    app.services.credentialStore.setLocked(false);
    await app.dispatch(renewLogin({ accountId, login }));
    await app.dispatch(removeAccount(accountId));
    await app.dispatch(renewLogin({ accountId, login })).catch(recordError);
  }
  return errors;
};

describe("marker secrets", () => {
  let server;
  let outputs;

  beforeAll(async () => {
    // No request can time out under CPU load. Node's sockets need the two real functions.
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
    server = await startProviderServer();
    const app = await startRealSourceApp(server);
    const { credentialStore, keyValueStore, notifier, widgetBridge } =
      app.services;
    outputs = {
      keychain: recordCalls(credentialStore, ["setCredential"]),
      storage: recordCalls(keyValueStore, ["setItem"]),
      snapshots: recordCalls(widgetBridge, ["publishSnapshot"]),
      notifications: recordCalls(notifier, ["schedule", "fireNow"]),
      logs: recordCalls(console, ["debug", "info", "log", "warn", "error"]),
    };
    outputs.errors = await runAccountLifecycles(app, server);
    outputs.actions = mockObserveReducer.mock.calls.map(([action]) => action);
    outputs.states = mockObserveReducer.mock.calls.map(([, state]) => state);
  });

  afterAll(() => server.close());

  test.each([
    ["claude", "cookie", ({ headers }) => headers.cookie],
    ["chatgpt", "cookie", ({ headers }) => headers.cookie],
    ["chatgpt", "access token", ({ headers }) => headers.authorization],
    ["gemini", "cookie", ({ headers }) => headers.cookie],
    ["gemini", "page token", ({ body }) => body],
  ])("reach %s in the %s", (provider, _secretName, getSecret) => {
    const usageRequest = server.requests.findLast(
      (request) =>
        request.provider === provider && request.endpoint === "usage",
    );

    expect(getSecret(usageRequest)).toContain(SECRET_MARKER);
  });

  test.each(USERS)("of $provider are found in the keychain", ({ userId }) => {
    expect(findSecretLines(outputs.keychain)).toContainEqual(
      expect.stringContaining(`${SECRET_MARKER}~${userId}`),
    );
  });

  // expectedText shows that the output was recorded.
  test.each([
    ["states", "rate_limited"],
    ["actions", "unexpected_response"],
    ["storage", "server_error"],
    ["snapshots", "Sign in again"],
    ["notifications", "login expired"],
    ["errors", "Invalid name"],
  ])("are absent from the %s", (outputName, expectedText) => {
    expect(serializeDeeply(outputs[outputName])).toContain(expectedText);
    expect(findSecretLines(outputs[outputName])).toEqual([]);
  });

  test("cannot be in the console, because nothing is logged", () => {
    expect(outputs.logs.flat()).toEqual([]);
  });
});
