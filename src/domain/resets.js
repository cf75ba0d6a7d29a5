import { listLimits } from "./accountUsage";
import { DAY_MS } from "./time";

const UNUSED_ALLOWANCE_PERCENT = 50;

/** Returns { usage, limit } for every limit with a future reset, earliest first. */
export const listResets = (usages) =>
  usages
    .flatMap((usage) => listLimits(usage).map((limit) => ({ usage, limit })))
    .filter(({ limit }) => limit.resetsAt !== null)
    .sort((first, second) => first.limit.resetsAt - second.limit.resetsAt);

/** True when current data shows that over half of a weekly limit lapses within 24 hours. */
export const hasUnusedAllowance = ({ usage, limit }, now) =>
  limit.window === "weekly" &&
  limit.left > UNUSED_ALLOWANCE_PERCENT &&
  limit.resetsAt - now <= DAY_MS &&
  !usage.isStale &&
  usage.status !== "expired";
