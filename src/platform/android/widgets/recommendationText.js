import { getAccountTitle } from "@domain/providers";
import { parseIsoTime } from "@domain/time";
import { formatDayAndTime, formatResetTime } from "@domain/timeText";
import { NO_VALUE } from "@domain/usageText";
import { getWidgetLimit } from "@domain/widgetTimeline";
import { WINDOW_METER_LABELS, SHORT_WINDOW_LABELS } from "@domain/windows";

const describeAvailable = (account) => {
  const { left, window } = getWidgetLimit(account);
  return {
    title: "Most room now",
    value: String(left),
    unit: "%",
    caption: `${WINDOW_METER_LABELS[window]} left`,
    shortCaption: `${SHORT_WINDOW_LABELS[window]} left`,
    summary: account.summary,
  };
};

const describeExhausted = (availableAt, context) => {
  const text = {
    title: "All used up",
    caption: "Next refill",
    shortCaption: "refill",
  };
  if (availableAt === null) {
    return { ...text, value: NO_VALUE, summary: "refill time unknown" };
  }
  // The unit is "AM" or "PM", if the time has one.
  const [value, unit] = formatResetTime(availableAt, context).split(" ");
  const summary = `back ${formatDayAndTime(availableAt, context)}`;
  return { ...text, value, unit, summary };
};

/** Returns the text of the Recommended widget for the recommendation's `account`. */
export const describeRecommendation = (recommendation, account, context) => {
  const { summary, ...text } =
    recommendation.kind === "exhausted"
      ? describeExhausted(parseIsoTime(recommendation.availableAt), context)
      : describeAvailable(account);
  return {
    ...text,
    note: recommendation.note ?? account.note,
    accessibilityLabel: `${text.title}: ${getAccountTitle(account)}, ${summary}`,
  };
};
