import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/time";
import { WINDOW_DURATIONS_MS } from "@domain/windows";
import { buildLimit } from "../standIns/usageScripts";

const buildModelLimit = (label, left, resetsAt) => ({
  label,
  scope: "model",
  durationMs: WINDOW_DURATIONS_MS.weekly,
  ...buildLimit(left, resetsAt),
});

const buildAccounts = (now) => [
  {
    provider: "claude",
    name: "Work",
    favorite: true,
    loginExpiresAt: new Date(now + 18 * DAY_MS).toISOString(),
    usage: {
      five: buildLimit(28, now + HOUR_MS + 12 * MINUTE_MS),
      week: buildLimit(40, now + 4 * DAY_MS),
      planName: "Max 20x",
      extraLimits: [
        buildModelLimit("Opus", 22, now + 4 * DAY_MS),
        buildModelLimit("Sonnet", 67, now + 4 * DAY_MS),
      ],
      credits: { label: "Extra usage", balance: 37.6, currency: "USD" },
    },
    historyProfile: { startHour: 8, endHour: 19, weeklyUsedPercent: 90 },
  },
  {
    provider: "chatgpt",
    name: "Personal",
    favorite: true,
    usage: {
      five: buildLimit(82, now + 3 * HOUR_MS + 40 * MINUTE_MS),
      week: buildLimit(71, now + 2 * DAY_MS + 6 * HOUR_MS),
      planName: "Plus",
      extraLimits: [
        buildModelLimit("Code review", 90, now + 2 * DAY_MS + 6 * HOUR_MS),
      ],
      credits: { label: "Credits", balance: 420, currency: null },
    },
    historyProfile: { startHour: 16, endHour: 23, weeklyUsedPercent: 50 },
  },
  {
    provider: "claude",
    name: "Home",
    usage: {
      five: buildLimit(64, now + 4 * HOUR_MS + 5 * MINUTE_MS),
      week: buildLimit(88, now + 5 * DAY_MS + 9 * HOUR_MS),
      planName: "Pro",
    },
    historyProfile: { startHour: 18, endHour: 23, weeklyUsedPercent: 55 },
  },
  {
    provider: "chatgpt",
    name: "Team",
    usage: {
      five: buildLimit(6, now + 26 * MINUTE_MS),
      week: buildLimit(33, now + DAY_MS + 3 * HOUR_MS),
      planName: "Business",
      credits: { label: "Credits", balance: null, currency: null },
    },
    historyProfile: { startHour: 9, endHour: 18, weeklyUsedPercent: 75 },
  },
  {
    provider: "gemini",
    name: "Study",
    usage: {
      five: buildLimit(55, now + 2 * HOUR_MS + 31 * MINUTE_MS),
      // Within 24 hours, so that the Resets tab shows its unused-allowance hint.
      week: buildLimit(93, now + 21 * HOUR_MS),
      planName: "Pro",
    },
    historyProfile: { startHour: 13, endHour: 17, weeklyUsedPercent: 25 },
  },
];

export const buildTypicalScenario = (now) => ({
  settings: { refillNotify: true, lowQuotaNotify: true, loginNotify: true },
  accounts: buildAccounts(now).map((account) => ({
    ...account,
    syncAgeMs: 2 * MINUTE_MS,
    isRecurring: true,
  })),
});
