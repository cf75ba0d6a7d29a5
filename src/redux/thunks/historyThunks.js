import { createSample } from "@domain/history";
import { waitForAll } from "@utils/waitForAll";
import {
  appendToHistory,
  listHistoryAccountIds,
  readHistory,
  removeHistory,
} from "../persistence/historyStorage";
import { selectAccount } from "../selectors";
import { historyChanged } from "../slices/sessionSlice";

export const loadHistory =
  (accountId) =>
  (_dispatch, _getState, { keyValueStore }) =>
    readHistory(keyValueStore, accountId);

const recordSample =
  (accountId) =>
  async (_dispatch, getState, { keyValueStore, runtime }) => {
    const sample = createSample(
      getState().snapshots.filter(
        (snapshot) => snapshot.accountId === accountId,
      ),
    );
    await appendToHistory(keyValueStore, accountId, sample);
    runtime.recordedSampleTimes.set(accountId, sample.fetchedAt);
  };

/** Appends each account's latest values to its history. */
export const recordHistory =
  () =>
  async (dispatch, getState, { runtime }) => {
    const changedAccounts = getState().accounts.filter(
      ({ id, lastSyncAt }) =>
        lastSyncAt !== null &&
        lastSyncAt !== runtime.recordedSampleTimes.get(id),
    );
    if (changedAccounts.length > 0) {
      await waitForAll(
        changedAccounts.map(({ id }) => dispatch(recordSample(id))),
      ).finally(() => dispatch(historyChanged()));
    }
  };

/** Deletes the history of removed accounts, including what an interrupted removal left. */
export const removeOrphanedHistory =
  () =>
  async (_dispatch, getState, { keyValueStore }) => {
    const accountIds = await listHistoryAccountIds(keyValueStore);
    await waitForAll(
      accountIds
        .filter((accountId) => !selectAccount(getState(), accountId))
        .map((accountId) => removeHistory(keyValueStore, accountId)),
    );
  };
