import { lruMemoize } from "@reduxjs/toolkit";
import { createAccount } from "@domain/accounts";
import { HOUR_MS, MINUTE_MS } from "@domain/time";
import { buildWidgetSnapshot } from "@domain/widgetSnapshot";
import { getTimelineEntry } from "@domain/widgetTimeline";
import { WINDOWS } from "@domain/windows";
import { selectNow } from "@redux/selectors";

// Each window is [leftPercent, hours until its reset].
const SAMPLE_ACCOUNTS = [
  { provider: "claude", name: "Work", five_hour: [28, 1.2], weekly: [40, 96] },
  { provider: "claude", name: "Home", five_hour: [64, 4.1], weekly: [88, 129] },
  { provider: "chatgpt", name: "Team", five_hour: [82, 3.7], weekly: [71, 54] },
  { provider: "gemini", name: "Study", five_hour: [55, 2.5], weekly: [93, 27] },
];

// The sample is rebuilt at this interval, so that it never ages or refills.
const SAMPLE_INTERVAL_MS = 10 * MINUTE_MS;

// Built at time 0, the snapshot's timelineUpdates cover every time, so no clock tick rebuilds it.
const getSnapshot = lruMemoize((accounts, snapshots, gaugeDefaultAccountId) =>
  buildWidgetSnapshot(
    { accounts, snapshots, settings: { gaugeDefaultAccountId } },
    0,
  ),
);

const getSampleSnapshot = lruMemoize((fetchedAt) => {
  const accounts = SAMPLE_ACCOUNTS.map(({ provider, name }) => ({
    ...createAccount({ id: name, provider, name }, fetchedAt),
    lastSyncAt: fetchedAt,
  }));
  const snapshots = SAMPLE_ACCOUNTS.flatMap((sample) =>
    WINDOWS.map((window) => {
      const [leftPercent, hoursUntilReset] = sample[window];
      const resetsAt = fetchedAt + Math.round(hoursUntilReset * HOUR_MS);
      return {
        accountId: sample.name,
        window,
        leftPercent,
        resetsAt,
        fetchedAt,
      };
    }),
  );
  return getSnapshot(accounts, snapshots, null);
});

/** Returns the current timeline entry, with sample data when there is no account. */
export const selectGalleryEntry = (state) => {
  const { accounts, snapshots, settings } = state;
  const now = selectNow(state);
  const isSample = accounts.length === 0;
  const snapshot = isSample
    ? getSampleSnapshot(now - (now % SAMPLE_INTERVAL_MS))
    : getSnapshot(accounts, snapshots, settings.gaugeDefaultAccountId);
  return { ...getTimelineEntry(snapshot, now), isSample };
};
