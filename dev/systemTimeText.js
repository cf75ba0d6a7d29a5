import moment from "moment";

export const formatDateTime = (time, uses24HourClock) =>
  moment(time).format(`ddd, MMM D, ${uses24HourClock ? "HH:mm" : "h:mm A"}`);
