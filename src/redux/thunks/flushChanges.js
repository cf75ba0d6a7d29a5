import { buildWidgetSnapshot } from "@domain/widgetSnapshot";
import { selectIsLoaded } from "../selectors";
import { flushFinished } from "../slices/sessionSlice";
import { recordHistory, removeOrphanedHistory } from "./historyThunks";
import { reconcileNotifications } from "./notificationThunks";
import { saveState } from "./stateThunks";

const publishSnapshot =
  () =>
  (_dispatch, getState, { widgetBridge, clock }) =>
    widgetBridge.publishSnapshot(
      buildWidgetSnapshot(getState(), clock.getTime()),
    );

const FLUSH_STEPS = [
  { name: "state", createThunk: saveState },
  { name: "notifications", createThunk: reconcileNotifications },
  // Saves which notifications were submitted; it writes nothing if the plan is unchanged.
  { name: "state", createThunk: saveState },
  { name: "widgets", createThunk: publishSnapshot },
  { name: "history", createThunk: recordHistory },
  { name: "history", createThunk: removeOrphanedHistory },
];

/**
 * Brings storage, notifications and widgets up to date with the store. Each step works
 * from the current state, so the next flush repairs a failed one. Resolves to whether
 * every step succeeded.
 */
export const flushChanges =
  () =>
  (dispatch, getState, { runtime }) =>
    runtime.enqueueStorageTask(async () => {
      if (!selectIsLoaded(getState())) {
        return false;
      }
      const failedSteps = [];
      for (const { name, createThunk } of FLUSH_STEPS) {
        try {
          await dispatch(createThunk());
        } catch {
          failedSteps.push(name);
        }
      }
      dispatch(flushFinished(failedSteps));
      return failedSteps.length === 0;
    });
