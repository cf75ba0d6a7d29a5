import { HOUR_MS } from "@domain/time";
import { WINDOW_DURATIONS_MS } from "@domain/windows";

const DEFAULT_PLANS = {
  claude: { planName: "Pro", fiveLeft: 76, weekLeft: 68 },
  chatgpt: { planName: "Plus", fiveLeft: 91, weekLeft: 74 },
  gemini: { planName: "Pro", fiveLeft: 67, weekLeft: 85 },
};

/** Builds one window of a fetchUsage result from epoch milliseconds. */
export const buildLimit = (left, resetsAt = null) => ({
  left,
  resetsAt: resetsAt === null ? null : new Date(resetsAt).toISOString(),
});

const buildDefaultUsage = (provider, now) => {
  const { planName, fiveLeft, weekLeft } = DEFAULT_PLANS[provider];
  return {
    five: buildLimit(fiveLeft, now + 3 * HOUR_MS),
    week: buildLimit(weekLeft, now + 100 * HOUR_MS),
    planName,
  };
};

const advancePastReset = (limit, durationMs, now) => {
  const resetsAt = Date.parse(limit.resetsAt);
  if (limit.resetsAt === null || resetsAt > now) {
    return limit;
  }
  const windowCount = Math.floor((now - resetsAt) / durationMs) + 1;
  return {
    ...limit,
    ...buildLimit(limit.left, resetsAt + windowCount * durationMs),
  };
};

const advancePastResets = (usage, now) => ({
  ...usage,
  five: advancePastReset(usage.five, WINDOW_DURATIONS_MS.five_hour, now),
  week: advancePastReset(usage.week, WINDOW_DURATIONS_MS.weekly, now),
  extraLimits: usage.extraLimits?.map((limit) =>
    advancePastReset(limit, limit.durationMs, now),
  ),
});

/**
 * Stores one provider's scripted results. A script is set by account name, possibly
 * before the account exists, and is bound to the account id so that it survives a rename.
 */
export const createUsageScripts = (state, provider, clock) => {
  const addScript = ({ name, usage, isRecurring }) => {
    const accountId = Object.keys(state.namesByAccountId).findLast(
      (id) => state.namesByAccountId[id] === name,
    );
    const script = { name, accountId, usage, isRecurring };
    state.scripts.push(script);
    return script;
  };

  const findScript = ({ id, name }) =>
    state.scripts.findLast(
      (script) => script.accountId === id || script.name === name,
    );

  const runScript = (account, credential) => {
    const now = clock.getTime();
    state.namesByAccountId[account.id] = account.name;
    const script =
      findScript(account) ??
      addScript({
        name: account.name,
        usage: buildDefaultUsage(provider, now),
        isRecurring: true,
      });
    script.accountId ??= account.id;

    if (typeof script.usage === "function") {
      return script.usage(account, credential);
    }
    return script.isRecurring
      ? advancePastResets(script.usage, now)
      : script.usage;
  };

  return { addScript, runScript };
};
