import { createSlice } from "@reduxjs/toolkit";
import { DEFAULT_SETTINGS } from "@domain/settings";
import { accountRemoved, stateLoaded } from "../actions";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, { payload: changes }) => ({
      ...settings,
      ...changes,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(stateLoaded, (_settings, { payload }) => payload.settings)
      .addCase(accountRemoved, (settings, { payload: accountId }) => {
        if (settings.gaugeDefaultAccountId === accountId) {
          settings.gaugeDefaultAccountId = null;
        }
      }),
});

export const { settingsChanged } = settingsSlice.actions;
