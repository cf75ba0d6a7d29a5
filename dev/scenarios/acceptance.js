import { DAY_MS, HOUR_MS } from "@domain/time";
import { buildLimit } from "../standIns/usageScripts";

export const buildAcceptanceScenario = (now) => ({
  settings: { refillNotify: true, loginNotify: true },
  accounts: [
    {
      provider: "claude",
      name: "Work",
      usage: {
        five: buildLimit(40, now + 2 * HOUR_MS),
        week: buildLimit(60, now + 3 * DAY_MS),
      },
    },
    {
      provider: "chatgpt",
      name: "Personal",
      usage: {
        five: buildLimit(80, now + 3 * HOUR_MS),
        week: buildLimit(70, now + 4 * DAY_MS),
      },
    },
    {
      provider: "gemini",
      name: "Home",
      usage: { failure: "unavailable", errorCode: "no_limits" },
    },
  ],
});
