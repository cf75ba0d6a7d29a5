import { useDispatch, useSelector } from "react-redux";
import ListCard from "@components/ListCard";
import PermissionNotice from "@components/PermissionNotice";
import Section from "@components/Section";
import SwitchRow from "@components/SwitchRow";
import { CRITICAL_PERCENT, LOW_PERCENT } from "@domain/levels";
import { useClockSelector } from "@hooks/useClockSelector";
import { useServices } from "@hooks/useServices";
import { selectIsPermissionDenied, selectSettings } from "@redux/selectors";
import {
  enableNotifications,
  updateSettings,
} from "@redux/thunks/settingsThunks";

const NOTIFICATION_SWITCHES = [
  {
    name: "refillNotify",
    title: "Refills",
    subtitle: `When a limit at ${LOW_PERCENT}% or less refills`,
  },
  {
    name: "lowQuotaNotify",
    title: "Running low",
    subtitle: `At ${CRITICAL_PERCENT}% left, with the AI to use next`,
  },
  {
    name: "loginNotify",
    title: "Login warnings",
    subtitle: "Before and when a login expires",
  },
];

const NotificationSettings = () => {
  const dispatch = useDispatch();
  const { systemSettings } = useServices();
  const settings = useSelector(selectSettings);
  const isPermissionDenied = useSelector(selectIsPermissionDenied);
  const holdEndText = useClockSelector(({ uses24HourClock }) =>
    uses24HourClock ? "07:00" : "7 AM",
  );

  const handleChange = (name, isOn) => {
    dispatch(
      isOn ? enableNotifications([name]) : updateSettings({ [name]: false }),
    );
    if (isPermissionDenied) {
      systemSettings.openSettings();
    }
  };

  return (
    <Section
      title="Notifications"
      footnote="Notifications depend on the last sync: Leeway can only announce a refill if it saw that limit running low."
    >
      {isPermissionDenied && <PermissionNotice />}
      <ListCard>
        {NOTIFICATION_SWITCHES.map(({ name, title, subtitle }) => (
          <SwitchRow
            key={name}
            title={title}
            subtitle={isPermissionDenied ? "Off in system settings" : subtitle}
            isOn={settings[name] && !isPermissionDenied}
            onChange={(isOn) => handleChange(name, isOn)}
          />
        ))}
        <SwitchRow
          title={`Hold midnight–${holdEndText}`}
          subtitle={`Delivered at ${holdEndText} instead`}
          isOn={settings.quietHold}
          onChange={(quietHold) => dispatch(updateSettings({ quietHold }))}
        />
      </ListCard>
    </Section>
  );
};

export default NotificationSettings;
