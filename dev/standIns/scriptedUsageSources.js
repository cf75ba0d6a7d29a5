import { parseLoginLink } from "@api/claude/claudeLogin";
import { CHATGPT, CLAUDE, GEMINI } from "@api/endpoints";
import { createTestLoginCapture, detectTestLogin } from "./testLogins";
import { createUsageScripts } from "./usageScripts";

// TestLoginView only reports these URLs; nothing loads them.
const ENDPOINTS = { claude: CLAUDE, chatgpt: CHATGPT, gemini: GEMINI };

const TIMEOUT_RESULT = { failure: "network", errorCode: "timeout" };

const waitForAbort = (signal) =>
  new Promise((resolve) =>
    signal?.addEventListener("abort", () => resolve(TIMEOUT_RESULT)),
  );

const createScriptedUsageSource = (provider, deviceState, clock) => {
  const { addScript, runScript } = createUsageScripts(
    deviceState.usageScripts[provider],
    provider,
    clock,
  );
  const captureTestLogin = createTestLoginCapture();
  const fetchLog = [];
  let captureResult = null;

  return {
    loginUrl: ENDPOINTS[provider].loginUrl,
    cookieUrl: ENDPOINTS[provider].origin,
    detectLogin: detectTestLogin,
    captureCredential: async (request) => {
      const result = captureResult ?? captureTestLogin;
      return typeof result === "function" ? result(request) : result;
    },
    fetchUsage: async (account, credential, { signal } = {}) => {
      fetchLog.push({
        accountId: account.id,
        name: account.name,
        sessionData: credential.sessionData,
        fetchedAt: clock.getTime(),
      });
      if (signal?.aborted) {
        return TIMEOUT_RESULT;
      }
      return Promise.race([
        runScript(account, credential),
        waitForAbort(signal),
      ]);
    },

    /** `usage` is a fetchUsage result, a promise of one, or `(account, credential) =>` either. */
    setUsage: (name, usage) => {
      addScript({ name, usage, isRecurring: false });
    },
    /** Like setUsage with a successful result, but a past resetsAt advances by whole windows. */
    setRecurringUsage: (name, usage) => {
      addScript({ name, usage, isRecurring: true });
    },
    /** Overrides the test logins with a result, a promise or a function; null restores them. */
    setCaptureResult: (result) => {
      captureResult = result;
    },
    getFetchLog: () => [...fetchLog],
  };
};

export const createScriptedUsageSources = (deviceState, clock) => ({
  claude: {
    ...createScriptedUsageSource("claude", deviceState, clock),
    parseLoginLink,
  },
  chatgpt: createScriptedUsageSource("chatgpt", deviceState, clock),
  gemini: createScriptedUsageSource("gemini", deviceState, clock),
});
