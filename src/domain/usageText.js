import { listLimits } from "./accountUsage";
import { WINDOW_ADJECTIVES } from "./windows";

export const NO_VALUE = "—";

export const STATUS_LABELS = {
  ok: "Up to date",
  stale: "Stale",
  error: "Couldn't update",
  unavailable: "Unavailable",
  expired: "Login expired",
};

export const formatPercent = (left) =>
  Number.isFinite(left) ? `${left}%` : NO_VALUE;

/** Joins the parts that are present with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(" · ");

export const describeLowLimit = ({ window, left }) =>
  window === "weekly"
    ? `Only ${left}% left this week`
    : `Only ${left}% left for now`;

/** Returns an account's values as a phrase for screen readers and Siri. */
export const summarizeUsage = (usage) => {
  const values = listLimits(usage).map(
    ({ window, left }) => `${left}% of the ${WINDOW_ADJECTIVES[window]} limit`,
  );
  if (usage.status === "unavailable") {
    return "no 5-hour or weekly limit";
  }
  const summary =
    values.length > 0 ? `${values.join(" and ")} left` : "no data";
  return usage.status === "ok"
    ? summary
    : `${summary}, ${STATUS_LABELS[usage.status].toLowerCase()}`;
};
