import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/time";
import { buildLimit } from "../standIns/usageScripts";

export const buildAllStatusesScenario = (now) => {
  const expiredAccount = {
    provider: "claude",
    name: "Work",
    favorite: true,
    syncAgeMs: HOUR_MS,
    usage: {
      five: buildLimit(28, now + 72 * MINUTE_MS),
      week: buildLimit(40, now + 4 * DAY_MS),
      planName: "Max 20x",
    },
    latestUsage: { failure: "auth", errorCode: "signed_out" },
  };
  const errorAccount = {
    provider: "chatgpt",
    name: "Personal",
    favorite: true,
    syncAgeMs: 41 * MINUTE_MS,
    usage: {
      five: buildLimit(82, now + 220 * MINUTE_MS),
      week: buildLimit(71, now + 54 * HOUR_MS),
      planName: "Plus",
    },
    latestUsage: { failure: "network", errorCode: "timeout" },
  };
  const weekExhaustedAccount = {
    provider: "claude",
    name: "Home",
    loginExpiresAt: new Date(now + 3 * DAY_MS).toISOString(),
    usage: {
      five: buildLimit(74, now + 3 * HOUR_MS),
      week: buildLimit(0, now + 2 * DAY_MS),
      planName: "Pro",
    },
  };
  const refilledAccount = {
    provider: "claude",
    name: "Studio",
    syncAgeMs: 50 * MINUTE_MS,
    usage: {
      five: buildLimit(4, now - 20 * MINUTE_MS),
      week: buildLimit(52, now + 3 * DAY_MS),
      planName: "Team",
      extraLimits: [
        {
          label: "Opus",
          scope: "model",
          durationMs: 7 * DAY_MS,
          ...buildLimit(0, now + 3 * DAY_MS),
        },
      ],
    },
  };
  const weeklyOnlyAccount = {
    provider: "chatgpt",
    name: "Team",
    usage: {
      five: buildLimit(null),
      week: buildLimit(58, now + 81 * HOUR_MS),
      planName: "Business",
    },
  };
  const monthlyOnlyAccount = {
    provider: "chatgpt",
    name: "Side project",
    usage: {
      failure: "unavailable",
      errorCode: "no_limits",
      planName: "Go",
      extraLimits: [
        {
          label: "Monthly",
          scope: "plan",
          durationMs: 30 * DAY_MS,
          ...buildLimit(62, now + 17 * DAY_MS),
        },
      ],
    },
  };
  const staleAccount = {
    provider: "gemini",
    name: "Research",
    syncAgeMs: 7 * HOUR_MS,
    usage: {
      five: buildLimit(46, now - 4 * HOUR_MS),
      week: buildLimit(33, now + 27 * HOUR_MS),
      planName: "Ultra",
    },
  };
  const idleAccount = {
    provider: "gemini",
    name: "Home",
    usage: {
      five: buildLimit(100),
      week: buildLimit(93, now + 6 * DAY_MS),
      planName: "Pro",
    },
  };
  const unavailableAccount = {
    provider: "gemini",
    name: "Study",
    usage: { failure: "unavailable", errorCode: "no_limits" },
  };

  return {
    settings: { refillNotify: true, loginNotify: true },
    accounts: [
      expiredAccount,
      errorAccount,
      weekExhaustedAccount,
      refilledAccount,
      weeklyOnlyAccount,
      monthlyOnlyAccount,
      staleAccount,
      idleAccount,
      unavailableAccount,
    ],
  };
};
