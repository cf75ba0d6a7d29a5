import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { createSerialQueue } from "@utils/createSerialQueue";
import { accountsSlice } from "./slices/accountsSlice";
import { pendingNotificationsSlice } from "./slices/pendingNotificationsSlice";
import { sessionSlice } from "./slices/sessionSlice";
import { settingsSlice } from "./slices/settingsSlice";
import {
  refillWatchesSlice,
  snapshotsSlice,
} from "./slices/windowRecordSlices";

/** What thunks share but Redux state must not hold: promises and credentials. Maps are by accountId. */
const createRuntime = () => ({
  enqueueStorageTask: createSerialQueue(),
  enqueueCredentialTask: createSerialQueue(),
  savedStateText: null,
  recordedSampleTimes: new Map(),
  activeFetches: new Map(),
  unsavedCredentials: new Map(),
});

export const createAppStore = (services) =>
  configureStore({
    reducer: combineSlices(
      accountsSlice,
      snapshotsSlice,
      refillWatchesSlice,
      settingsSlice,
      pendingNotificationsSlice,
      sessionSlice,
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, runtime: createRuntime() } },
        // Immer already freezes the state.
        immutableCheck: false,
        // The default warns about the check's own duration on a busy machine.
        serializableCheck: { warnAfter: Infinity },
      }),
  });
