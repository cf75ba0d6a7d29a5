import chatgptCases from "./chatgpt.cases.json";
import claudeCases from "./claude.cases.json";
import geminiCases from "./gemini.cases.json";
import { setUpSourceHarness } from "./sourceHarness";

const REQUEST_TIMEOUT_MS = 15_000;
const BOOTSTRAP_ENDPOINTS = ["organizations", "token", "usagePage", "appPage"];

const buildWindowMatcher = ({ left, resetsAt }) => ({
  left: left === null ? null : expect.closeTo(left, 6),
  resetsAt,
});

const buildResultMatcher = ({ failure, five, week }) =>
  failure
    ? { failure }
    : { five: buildWindowMatcher(five), week: buildWindowMatcher(week) };

const forbidsUsageRequest = ({ description }) =>
  /must not be (sent|requested)|no usage request/.test(description);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
});

afterEach(() => {
  jest.useRealTimers();
});

describe.each([
  ["claude", claudeCases],
  ["chatgpt", chatgptCases],
  ["gemini", geminiCases],
])("%s", (provider, cases) => {
  const harness = setUpSourceHarness(provider);

  const serveCase = ({ now, bootstrap, response }) => {
    harness.setCurrentTime(now);
    harness.setHandler(({ endpoint }) => {
      if (endpoint !== "usage") {
        return BOOTSTRAP_ENDPOINTS.includes(endpoint) ? bootstrap : undefined;
      }
      if (response.status === 0) {
        jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
      }
      return response;
    });
  };

  test.each(cases)("gives the result of $id at login", async (testCase) => {
    serveCase(testCase);

    const login = await harness.captureCredential();
    const result = login.failure ? login : await harness.fetchUsage(login);

    expect(result).toMatchObject(buildResultMatcher(testCase.expected));
  });

  test.each(cases.filter(({ bootstrap }) => !bootstrap))(
    "gives the result of $id in a later sync",
    async (testCase) => {
      const credential = await harness.captureCredential();
      serveCase(testCase);

      const result = await harness.fetchUsage(credential);

      expect(result).toMatchObject(buildResultMatcher(testCase.expected));
    },
  );

  test.each(cases.filter(forbidsUsageRequest))(
    "sends no usage request for $id",
    async (testCase) => {
      serveCase(testCase);

      const login = await harness.captureCredential();

      expect(login).not.toHaveProperty("sessionData");
      expect(harness.getEndpoints()).not.toContain("usage");
    },
  );
});
