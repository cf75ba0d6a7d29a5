import ListCard from "@components/ListCard";
import UsageBar from "@components/UsageBar";
import { formatDuration } from "@domain/timeText";
import { useClockSelector } from "@hooks/useClockSelector";
import ExtraLimitRow from "./ExtraLimitRow";

const formatCredits = ({ balance, currency }) => {
  if (balance === null) {
    return "Unlimited";
  }
  return currency
    ? `${balance.toFixed(2)} ${currency} left`
    : `${Math.floor(balance)} left`;
};

/** Per-model and monthly limits, and the credit balance. */
const ExtraLimitsCard = ({ usage: { extraLimits, isDimmed }, credits }) => {
  const resetTexts = useClockSelector(({ now }) =>
    extraLimits.map(({ resetsAt }) =>
      resetsAt === null ? null : `Refills in ${formatDuration(resetsAt - now)}`,
    ),
  );
  if (extraLimits.length === 0 && !credits) {
    return null;
  }
  return (
    <ListCard>
      {extraLimits.map(({ label, left, level }, index) => (
        <ExtraLimitRow
          key={index}
          label={label}
          detail={resetTexts[index]}
          value={`${left}% left`}
        >
          <UsageBar left={left} level={level} isDimmed={isDimmed} />
        </ExtraLimitRow>
      ))}
      {credits && (
        <ExtraLimitRow label={credits.label} value={formatCredits(credits)} />
      )}
    </ListCard>
  );
};

export default ExtraLimitsCard;
