import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/time";
import { formatDateTime } from "../systemTimeText";
import ButtonGroup from "./ButtonGroup";
import PanelSection from "./PanelSection";

const CLOCK_STEPS = [
  { label: "+15m", durationMs: 15 * MINUTE_MS },
  { label: "+1h", durationMs: HOUR_MS },
  { label: "+6h", durationMs: 6 * HOUR_MS },
  { label: "+1d", durationMs: DAY_MS },
];

const ClockSection = ({
  status: { now, isClockFixed, uses24HourClock },
  devControls,
}) => (
  <PanelSection
    title="Clock"
    detail={
      isClockFixed
        ? `Stopped at ${formatDateTime(now, uses24HourClock)}`
        : "Running"
    }
  >
    <ButtonGroup
      buttons={[
        ...CLOCK_STEPS.map(({ label, durationMs }) => ({
          label,
          onPress: () =>
            devControls.setCurrentTime(
              new Date(now + durationMs).toISOString(),
            ),
        })),
        { label: "Real time", onPress: () => devControls.restoreRealTime() },
      ]}
    />
  </PanelSection>
);

export default ClockSection;
