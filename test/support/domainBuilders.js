import { randomUUID } from "node:crypto";
import { createAccount } from "@domain/accounts";
import { getAccountUsages } from "@domain/accountUsage";
import { DEFAULT_SETTINGS } from "@domain/settings";
import { DAY_MS, HOUR_MS } from "@domain/time";
import { NOW } from "./builders";

/** Returns `clockTime` ("15:00" or "15:00:10") in UTC, `dayOffset` days after NOW's date. */
export const parseClockTime = (clockTime, dayOffset = 0) =>
  Date.parse(`2027-01-08T${clockTime}Z`) + dayOffset * DAY_MS;

export const buildAccount = (fields = {}) => ({
  ...createAccount(
    {
      id: randomUUID(),
      provider: "claude",
      name: "Work",
      loginExpiresAt: null,
    },
    NOW,
  ),
  ...fields,
});

const buildAccountRecords = ({
  fiveLeft = 80,
  fiveResetsAt = NOW + 2 * HOUR_MS,
  weekLeft = 80,
  weekResetsAt = NOW + 4 * DAY_MS,
  fetchedAt = NOW,
  ...accountFields
}) => {
  const account = buildAccount({ lastSyncAt: fetchedAt, ...accountFields });
  const buildSnapshot = (window, leftPercent, resetsAt) => ({
    accountId: account.id,
    window,
    leftPercent,
    resetsAt: leftPercent === null ? null : resetsAt,
    fetchedAt,
  });
  const snapshots = [
    buildSnapshot("five_hour", fiveLeft, fiveResetsAt),
    buildSnapshot("weekly", weekLeft, weekResetsAt),
  ];
  return { account, snapshots: fetchedAt === null ? [] : snapshots };
};

/**
 * Builds stored records from one options object per account. A null `fiveLeft` or
 * `weekLeft` omits that window, and a null `fetchedAt` means no answered sync.
 */
export const buildState = (accountOptions) => {
  const records = accountOptions.map(buildAccountRecords);
  return {
    accounts: records.map(({ account }) => account),
    snapshots: records.flatMap(({ snapshots }) => snapshots),
    settings: { ...DEFAULT_SETTINGS },
  };
};

/** Builds the displayed usage at `now`, from the options of buildState. */
export const buildAccountUsage = (options = {}, now = NOW) =>
  getAccountUsages(buildState([options]), now)[0];
