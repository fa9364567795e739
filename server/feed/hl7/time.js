import { HOUR, SECOND, instantsAt, later } from "@bedside/rules/time";

const TIMESTAMP =
  /^(\d{4})(\d\d)(\d\d)(?:(\d\d)(?:(\d\d)(?:([0-5]\d)(?:\.\d+)?)?)?)?(?:([+-]\d\d):?(\d\d))?$/;

const isRealDate = (date) =>
  new Date(`${date}T00:00Z`).toJSON()?.startsWith(date) ?? false;

/** `YYYY-MM-DD` as written, so that no time zone shifts a birthday. Null if it is no date. */
export const readDate = (text) => {
  const date = /^(\d{4})-?(\d\d)-?(\d\d)/.exec(text)?.slice(1).join("-");
  return date && isRealDate(date) ? date : null;
};

export const hasTimeOfDay = (text) => /^\d{10}/.test(text);

/** An HL7 timestamp as a Date, or null. Without an offset it is on the ward's clock. */
export const readInstant = (text, timeZone) => {
  const date = readDate(text);
  const parts = TIMESTAMP.exec(text)?.slice(4);
  if (!date || !parts || date < "1880" || date >= "2200") return null;
  const [hour = "00", minute = "00", second = 0, offsetHours, offsetMinutes] =
    parts;
  const wall = `${date}T${hour}:${minute}`;
  const instant = offsetHours
    ? new Date(`${wall}${offsetHours}:${offsetMinutes}`)
    : (instantsAt(wall, timeZone)[0] ?? afterSkippedHour(wall, timeZone));
  return instant?.toJSON() ? later(instant, second * SECOND) : null;
};

const afterSkippedHour = (wall, timeZone) => {
  const anHourOn = later(`${wall}Z`, HOUR).toJSON()?.slice(0, 16);
  return anHourOn && instantsAt(anHourOn, timeZone)[0];
};
