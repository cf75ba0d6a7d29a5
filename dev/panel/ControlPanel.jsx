import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import LockScreen from "../LockScreen";
import { SCENARIO_NAMES } from "../scenarios/buildScenario";
import { useDeviceStatus } from "../useDeviceStatus";
import ButtonGroup from "./ButtonGroup";
import ClockSection from "./ClockSection";
import NotificationSection from "./NotificationSection";
import PanelSection from "./PanelSection";
import ResponseSection from "./ResponseSection";
import SystemSection from "./SystemSection";

const MIN_TWO_COLUMN_WINDOW_WIDTH = 1240;

const ControlPanel = ({ device, devControls, verticalMargin }) => {
  const status = useDeviceStatus(device);
  const { width } = useWindowDimensions();

  return (
    <ScrollView
      role="complementary"
      aria-label="Control panel"
      style={styles.panel}
      contentContainerStyle={[
        styles.content,
        { paddingVertical: verticalMargin },
        width >= MIN_TWO_COLUMN_WINDOW_WIDTH && styles.twoColumns,
      ]}
    >
      <View style={styles.column}>
        <LockScreen status={status} />
        <PanelSection title="Scenario" detail="Replaces all data">
          <ButtonGroup
            buttons={SCENARIO_NAMES.map((name) => ({
              label: name,
              onPress: () => devControls.loadNamedScenario(name),
            }))}
          />
        </PanelSection>
        <ClockSection status={status} devControls={devControls} />
        <SystemSection status={status} devControls={devControls} />
      </View>
      <View style={styles.column}>
        {status.accounts.length > 0 && (
          <ResponseSection status={status} devControls={devControls} />
        )}
        <NotificationSection
          title="Delivered notifications"
          notifications={status.deliveredNotifications.toReversed()}
          uses24HourClock={status.uses24HourClock}
          onPress={devControls.pressNotification}
        />
        <NotificationSection
          title="Scheduled notifications"
          notifications={status.scheduledNotifications}
          uses24HourClock={status.uses24HourClock}
        />
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  content: { gap: 12 },
  twoColumns: { flexDirection: "row" },
  column: { width: 376, gap: 12 },
});

export default ControlPanel;
