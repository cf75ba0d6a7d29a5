import { createAction } from "@reduxjs/toolkit";

// Actions that several slices handle.

/** Payload: the stored records, by slice name. */
export const stateLoaded = createAction("app/stateLoaded");

/** Payload: the result of getSyncChanges. */
export const syncResultReceived = createAction("app/syncResultReceived");

/** Payload: accountId. */
export const accountRemoved = createAction("app/accountRemoved");

/** Payload: the accountId whose login now belongs to a different user. */
export const accountUsageCleared = createAction("app/accountUsageCleared");
