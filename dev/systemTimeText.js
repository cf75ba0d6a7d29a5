import moment from "moment";

/** The time as the status bar and the Lock Screen show it, with no AM or PM. */
export const formatSystemClock = (time, uses24HourClock) =>
  moment(time).format(uses24HourClock ? "HH:mm" : "h:mm");

export const formatDateTime = (time, uses24HourClock) =>
  moment(time).format(`ddd, MMM D, ${uses24HourClock ? "HH:mm" : "h:mm A"}`);
