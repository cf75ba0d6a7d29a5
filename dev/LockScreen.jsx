import { configureStore } from "@reduxjs/toolkit";
import { useLayoutEffect } from "react";
import { View } from "react-native";
import { Provider } from "react-redux";
import AppPressable from "@components/AppPressable";
import LockScreenPanel from "@components/widgets/LockScreenPanel";
import LockScreenWidgets from "@components/widgets/LockScreenWidgets";
import Placeholder from "@components/widgets/Placeholder";
import { getTimelineEntry } from "@domain/widgetTimeline";
import { clockRead, sessionSlice } from "@redux/slices/sessionSlice";

// Like a widget extension, the Lock Screen has a clock but no access to the app's records.
const clockStore = configureStore({
  reducer: { session: sessionSlice.reducer },
});

const SyncButton = ({ ...pressableProps }) => (
  <AppPressable
    onPress={() => window.devControls.requestSync("widget")}
    {...pressableProps}
  />
);

/** Draws the last published snapshot. */
const LockScreen = ({ status: { now, uses24HourClock, widgetSnapshot } }) => {
  const entry = widgetSnapshot && getTimelineEntry(widgetSnapshot, now);

  useLayoutEffect(() => {
    clockStore.dispatch(clockRead({ now, uses24HourClock }));
  }, [now, uses24HourClock]);

  return (
    <Provider store={clockStore}>
      <View role="region" aria-label="Lock Screen">
        <LockScreenPanel>
          {entry?.accounts.length > 0 ? (
            <LockScreenWidgets entry={entry} SyncContainer={SyncButton} />
          ) : (
            <Placeholder
              icon={null}
              title="No accounts"
              message="Add one in the iPhone app"
            />
          )}
        </LockScreenPanel>
      </View>
    </Provider>
  );
};

export default LockScreen;
