import { truncateToSecond } from "@domain/time";
import { writeHistory } from "@redux/persistence/historyStorage";
import { addAccount, toggleFavorite } from "@redux/thunks/accountThunks";
import { flushChanges } from "@redux/thunks/flushChanges";
import { refreshClock } from "@redux/thunks/lifecycleThunks";
import { updateSettings } from "@redux/thunks/settingsThunks";
import { syncAccount } from "@redux/thunks/syncThunks";
import { buildTestLogin } from "../standIns/testLogins";
import { generateHistory } from "./generateHistory";

const getSyncAgeMs = (account) => account.syncAgeMs ?? 0;

const addScenarioAccount = async ({ store, services }, account) => {
  const { provider, name, usage, loginExpiresAt = null } = account;
  const source = services.usageSources[provider];
  if (account.isRecurring) {
    source.setRecurringUsage(name, usage);
  } else if (usage) {
    source.setUsage(name, usage);
  }

  // A non-null identity makes a later login as "Test user A" count as a different user.
  const login = { ...buildTestLogin(`scenario:${name}`), loginExpiresAt };
  const accountId = await store.dispatch(addAccount({ provider, name, login }));
  if (account.historyProfile) {
    const samples = generateHistory(
      account,
      truncateToSecond(services.clock.getTime()),
    );
    await writeHistory(services.keyValueStore, accountId, samples);
  }
  return accountId;
};

/**
 * Builds a scenario in a started app that has no data, through the app's own thunks.
 * An account is `{ provider, name, favorite, usage }`, and may add:
 * - `syncAgeMs`: how long before `now` it was added and returned `usage`
 * - `latestUsage`: the result of a second sync, at `now`
 * - `isRecurring`: the resets in `usage` advance as time passes
 * - `loginExpiresAt` (ISO) and `historyProfile` (see generateHistory)
 */
export const applyScenario = async (
  { store, services },
  { now = null, settings = {}, accounts = [] },
) => {
  const endTime = now ?? Date.now();
  const setTime = (time) => {
    services.clock.setTime(time);
    store.dispatch(refreshClock());
  };

  services.notifier.setPermission("granted");
  await store.dispatch(updateSettings(settings));

  const accountIds = new Map();
  const oldestFirst = accounts.toSorted(
    (first, second) => getSyncAgeMs(second) - getSyncAgeMs(first),
  );
  for (const account of oldestFirst) {
    setTime(endTime - getSyncAgeMs(account));
    accountIds.set(
      account,
      await addScenarioAccount({ store, services }, account),
    );
  }

  setTime(now);
  for (const account of accounts) {
    const { provider, name, favorite, latestUsage } = account;
    const accountId = accountIds.get(account);
    if (favorite) {
      await store.dispatch(toggleFavorite(accountId));
    }
    if (latestUsage) {
      services.usageSources[provider].setUsage(name, latestUsage);
      await store.dispatch(syncAccount(accountId));
    }
  }
  await store.dispatch(flushChanges());
};
