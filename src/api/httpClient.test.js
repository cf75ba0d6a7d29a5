// These tests run axios over React Native's own XMLHttpRequest and
// AbortController. Only the native networking module is a mock.
/* eslint-disable @react-native/no-deep-imports */
import { inspect } from "node:util";
import RCTNetworking from "react-native/Libraries/Network/RCTNetworking";
import "react-native/Libraries/Core/setUpXHR";
import { createHttpClient } from "./httpClient";

jest.mock("react-native/Libraries/Network/RCTNetworking", () => {
  const emitter = new (require("node:events"))();
  return {
    __esModule: true,
    default: {
      emitter,
      addListener: (eventName, listener) => {
        emitter.on(eventName, listener);
        return { remove: () => emitter.off(eventName, listener) };
      },
      sendRequest: jest.fn(),
      abortRequest: jest.fn(),
    },
  };
});

const REQUEST_URL = "http://127.0.0.1/usage";
const REQUEST_ID = 1;
const MAX_RESPONSE_SIZE = 5 * 1024 * 1024;

const emitNativeEvent = (eventName, ...values) =>
  RCTNetworking.emitter.emit(eventName, [REQUEST_ID, ...values]);

const startRequest = async (options) => {
  const outcome = createHttpClient()
    .sendRequest({ method: "GET", url: REQUEST_URL, ...options })
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  const [, , , headers, , , , , onCreated, withCredentials] =
    RCTNetworking.sendRequest.mock.lastCall;
  onCreated(REQUEST_ID);
  return { outcome, headers, withCredentials };
};

const completeResponse = ({
  status = 200,
  headers = {},
  body = "",
  finalUrl = REQUEST_URL,
}) => {
  emitNativeEvent("didReceiveNetworkResponse", status, headers, finalUrl);
  emitNativeEvent("didReceiveNetworkData", body);
  emitNativeEvent("didCompleteNetworkResponse", "", false);
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  RCTNetworking.emitter.removeAllListeners();
});

afterEach(() => {
  jest.useRealTimers();
});

test("disables the shared cookie jar", async () => {
  const { withCredentials } = await startRequest();

  expect(withCredentials).toBe(false);
});

test("passes Cookie and User-Agent to the native request", async () => {
  const { headers } = await startRequest({
    headers: { Cookie: "a=1", "User-Agent": "WebView" },
  });

  expect(headers).toMatchObject({ cookie: "a=1", "user-agent": "WebView" });
});

test("resolves an error status with its unparsed body and final URL", async () => {
  const { outcome } = await startRequest();

  completeResponse({
    status: 403,
    headers: { "Set-Cookie": "a=1, b=2" },
    body: "{}",
    finalUrl: "http://127.0.0.1/login",
  });

  expect(await outcome).toEqual({
    status: 403,
    headers: { "set-cookie": ["a=1, b=2"] },
    body: "{}",
    finalUrl: "http://127.0.0.1/login",
  });
});

test("leaves no timer after a response", async () => {
  const { outcome } = await startRequest();

  completeResponse({});
  await outcome;

  expect(jest.getTimerCount()).toBe(0);
});

test("times out at 15 seconds although the body is still arriving", async () => {
  const { outcome } = await startRequest();
  emitNativeEvent("didReceiveNetworkResponse", 200, {}, REQUEST_URL);

  jest.advanceTimersByTime(14_999);
  emitNativeEvent("didReceiveNetworkIncrementalData", "{", 1, -1);
  expect(RCTNetworking.abortRequest).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);

  expect(RCTNetworking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
  expect(await outcome).toHaveProperty("errorCode", "timeout");
});

test("reports the caller's abort as a timeout", async () => {
  const controller = new AbortController();
  const { outcome } = await startRequest({ signal: controller.signal });

  controller.abort();

  expect(await outcome).toHaveProperty("errorCode", "timeout");
});

test("sends nothing when the caller's signal is already aborted", async () => {
  const controller = new AbortController();
  controller.abort();

  const request = createHttpClient().sendRequest({
    url: REQUEST_URL,
    signal: controller.signal,
  });

  await expect(request).rejects.toHaveProperty("errorCode", "timeout");
  expect(RCTNetworking.sendRequest).not.toHaveBeenCalled();
});

test("accepts a body of exactly 5 MB", async () => {
  const { outcome } = await startRequest();

  completeResponse({ body: "x".repeat(MAX_RESPONSE_SIZE) });

  expect((await outcome).status).toBe(200);
});

test("refuses a complete body over 5 MB", async () => {
  const { outcome } = await startRequest();

  completeResponse({ body: "x".repeat(MAX_RESPONSE_SIZE + 1) });

  expect((await outcome).errorCode).toBe("unexpected_response");
});

test("aborts a download when it exceeds 5 MB", async () => {
  const { outcome } = await startRequest();
  const loaded = MAX_RESPONSE_SIZE + 1;

  emitNativeEvent("didReceiveNetworkResponse", 200, {}, REQUEST_URL);
  emitNativeEvent("didReceiveNetworkIncrementalData", "x", loaded, -1);

  expect(RCTNetworking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
  expect(await outcome).toHaveProperty("errorCode", "unexpected_response");
});

test("reports a connection failure without the request's headers", async () => {
  const { outcome } = await startRequest({ headers: { Cookie: "a=secret" } });

  emitNativeEvent("didCompleteNetworkResponse", "Connection lost", false);
  const error = await outcome;

  expect(error.errorCode).toBe("unreachable");
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain(
    "secret",
  );
});
