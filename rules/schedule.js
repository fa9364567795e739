import { DAY, HOUR, ms } from "./time.js";

/** A dose is on time from this long before its time until this long after. */
export const DOSE_WINDOW = HOUR;

/** How far ahead the MAR shows doses. */
export const MAR_HORIZON = DAY;

export const intervalOf = ({ frequencyHours }) =>
  Math.round(frequencyHours * HOUR);

/**
 * The time of an order's dose number `index`, from 0, or null if it has no such dose.
 * Intervals are elapsed time, so daylight saving never shortens one. None falls at `endAt`.
 */
export const doseTime = (medOrder, index) => {
  const interval = intervalOf(medOrder);
  if (medOrder.prn || (interval === 0 && index > 0)) return null;
  const time = ms(medOrder.startAt) + index * interval;
  return medOrder.endAt && time >= ms(medOrder.endAt) ? null : new Date(time);
};

/** Up to `limit` dose times, from dose number `from` until an instant. */
export const doseTimes = (medOrder, { from, until, limit }) => {
  const times = [];
  while (times.length < limit) {
    const time = doseTime(medOrder, from + times.length);
    if (!time || time > ms(until)) break;
    times.push(time);
  }
  return times;
};

export const isInWindow = ({ scheduledAt }, now) =>
  Math.abs(ms(now) - ms(scheduledAt)) <= DOSE_WINDOW;

export const isOverdue = ({ status, scheduledAt }, now) =>
  status === "due" && ms(now) > ms(scheduledAt) + DOSE_WINDOW;

export const hasEnded = ({ status, endAt }, now) =>
  status === "cancelled" || Boolean(endAt && ms(now) > ms(endAt));

/** "every 12 hours", "daily", "once"; never an abbreviation that can be misread. */
export const frequencyText = ({ frequencyHours: hours, prn }) => {
  const named = { 0: "once", 1: "every hour", 24: "daily", 168: "weekly" }[
    hours
  ];
  const every =
    hours < 1
      ? `every ${Math.round(hours * 60)} minutes`
      : `every ${hours} hours`;
  return `${named ?? every}${prn ? " as needed" : ""}`;
};

/** How long after a PRN dose its effect is asked for. */
export const EFFECT_AFTER = HOUR;
