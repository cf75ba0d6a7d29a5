import { getProviderAccounts } from "./accounts";
import { getPrimaryLimit } from "./accountUsage";
import { formatIsoTime } from "./time";
import { STATUS_LABELS, summarizeUsage } from "./usageText";

const abbreviateName = (name) =>
  [...name.replaceAll(" ", "")].slice(0, 2).join("");

/** If two abbreviations collide, numbers every name with that initial, because "W2" can be a name too. */
const getShortName = (usage, usages) => {
  const [initial = ""] = usage.name;
  const similarUsages = getProviderAccounts(usages, usage.provider).filter(
    ({ name }) => name.toLowerCase().startsWith(initial.toLowerCase()),
  );
  const abbreviations = new Set(
    similarUsages.map(({ name }) => abbreviateName(name).toLowerCase()),
  );
  return abbreviations.size < similarUsages.length
    ? `${initial}${similarUsages.indexOf(usage) + 1}`
    : abbreviateName(usage.name);
};

/** Returns the fields that tell an account from the others; they do not depend on time. */
export const getNameFields = (usage, usages) => ({
  shortName: getShortName(usage, usages),
  isNameShared: usages.some(
    ({ id, name }) =>
      id !== usage.id && name.toLowerCase() === usage.name.toLowerCase(),
  ),
});

const getNote = (usage) => {
  const limit = getPrimaryLimit(usage);
  if (usage.status === "expired") {
    return "Sign in again";
  }
  if (!limit) {
    return usage.status === "unavailable" ? "No limits" : "No data";
  }
  if (usage.isWeekExhausted) {
    return "Week used up";
  }
  if (usage.status !== "ok") {
    return STATUS_LABELS[usage.status];
  }
  if (limit.isRefilled) {
    return "Refilled";
  }
  return limit.isIdle ? "Not started" : null;
};

/** Flattens an account's usage to an entry of the widget snapshot. */
export const createWidgetAccount = (usage, nameFields) => {
  const { five_hour: five, weekly: week } = usage.limits;
  return {
    id: usage.id,
    provider: usage.provider,
    name: usage.name,
    ...nameFields,
    favorite: usage.favorite,
    status: usage.status,
    fiveLeft: five?.left ?? null,
    fiveReset: formatIsoTime(five?.resetsAt),
    fiveLevel: five?.level ?? null,
    fiveRefilled: five?.isRefilled ?? false,
    weekLeft: week?.left ?? null,
    weekReset: formatIsoTime(week?.resetsAt),
    weekLevel: week?.level ?? null,
    weekRefilled: week?.isRefilled ?? false,
    primaryWindow: usage.primaryWindow,
    fetchedAt: formatIsoTime(usage.fetchedAt),
    isDimmed: usage.isDimmed,
    isWeekExhausted: usage.isWeekExhausted,
    showsAge: usage.showsAge,
    note: getNote(usage),
    summary: summarizeUsage(usage),
  };
};
