import { DAY_MS, HOUR_MS } from "./time";

export const WINDOWS = ["five_hour", "weekly"];

export const WINDOW_DURATIONS_MS = {
  five_hour: 5 * HOUR_MS,
  weekly: 7 * DAY_MS,
};

/** For use inside a sentence: "the weekly limit". */
export const WINDOW_ADJECTIVES = { five_hour: "5-hour", weekly: "weekly" };

export const WINDOW_TITLES = { five_hour: "5-hour", weekly: "Weekly" };

export const WINDOW_METER_LABELS = { five_hour: "5-hour", weekly: "Week" };

export const SHORT_WINDOW_LABELS = { five_hour: "5h", weekly: "Wk" };

/** Finds the snapshot or RefillWatch of one account's window. */
export const findWindowRecord = (records, { accountId, window }) =>
  records.find(
    (record) => record.accountId === accountId && record.window === window,
  );
