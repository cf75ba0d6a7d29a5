import * as v from "valibot";
import { SETTING_BY_KIND } from "@domain/notifications/notificationPlan";
import { PROVIDERS } from "@domain/providers";
import { WINDOWS } from "@domain/windows";
import {
  hasRequiredWindowRecords,
  hasValidAccountIds,
} from "./recordReferences";

const MAX_DATE_MS = 8.64e15;

// The widget timeline adds durations to lastSyncAt, and the sums must stay valid dates.
const MAX_SYNC_TIME_MS = Date.UTC(9999, 0);

const Time = v.pipe(
  v.number(),
  v.minValue(-MAX_DATE_MS),
  v.maxValue(MAX_DATE_MS),
);
const Percent = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100));
const Window = v.picklist(WINDOWS);

const Account = v.object({
  id: v.string(),
  provider: v.picklist(PROVIDERS),
  name: v.string(),
  favorite: v.boolean(),
  favoriteOrder: v.nullable(v.number()),
  createdAt: Time,
  // `stale` derives from lastSyncAt and is never stored.
  status: v.picklist(["ok", "expired", "unavailable", "error"]),
  loginExpiresAt: v.nullable(Time),
  lastSyncAt: v.nullable(v.pipe(Time, v.maxValue(MAX_SYNC_TIME_MS))),
  lastAttemptAt: v.nullable(Time),
  lastError: v.nullable(v.string()),
  failureCount: v.number(),
  retryAt: v.nullable(Time),
  planName: v.nullable(v.string()),
  extraLimits: v.array(
    v.object({
      label: v.string(),
      scope: v.string(),
      leftPercent: Percent,
      resetsAt: v.nullable(Time),
    }),
  ),
  credits: v.nullable(
    v.object({
      label: v.string(),
      balance: v.nullable(v.number()),
      currency: v.nullable(v.string()),
    }),
  ),
});

const UsageSnapshot = v.object({
  accountId: v.string(),
  window: Window,
  leftPercent: v.nullable(Percent),
  resetsAt: v.nullable(Time),
  fetchedAt: Time,
});

const RefillWatch = v.object({
  accountId: v.string(),
  window: Window,
  armed: v.boolean(),
  lowestLeft: Percent,
  resetsAt: v.nullable(Time),
  isLowNotified: v.boolean(),
});

const PendingNotification = v.object({
  id: v.string(),
  kind: v.picklist(Object.keys(SETTING_BY_KIND)),
  accountId: v.string(),
  window: v.nullable(Window),
  dueAt: Time,
  fireAt: Time,
  isSubmitted: v.boolean(),
});

const Settings = v.object({
  refillNotify: v.boolean(),
  lowQuotaNotify: v.boolean(),
  loginNotify: v.boolean(),
  quietHold: v.boolean(),
  gaugeDefaultAccountId: v.nullable(v.string()),
  isNotificationOfferDismissed: v.boolean(),
});

export const StoredRecords = v.pipe(
  v.object({
    accounts: v.array(Account),
    snapshots: v.array(UsageSnapshot),
    refillWatches: v.array(RefillWatch),
    settings: Settings,
    pendingNotifications: v.array(PendingNotification),
  }),
  v.check(hasValidAccountIds),
  v.check(hasRequiredWindowRecords),
);
