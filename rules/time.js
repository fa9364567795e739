export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

/** Milliseconds since the epoch, from a Date, an ISO string or a number. */
export const ms = (instant) => new Date(instant).getTime();

export const later = (instant, duration) => new Date(ms(instant) + duration);

const formatters = new Map();

const formatterFor = (timeZone) => {
  if (!formatters.has(timeZone)) {
    const twoDigits = ["month", "day", "hour", "minute"];
    const options = {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      ...Object.fromEntries(twoDigits.map((part) => [part, "2-digit"])),
    };
    formatters.set(timeZone, new Intl.DateTimeFormat("en-GB", options));
  }
  return formatters.get(timeZone);
};

export const isTimeZone = (name) => {
  try {
    return Boolean(new Intl.DateTimeFormat("en-GB", { timeZone: name }));
  } catch {
    return false;
  }
};

/** The ward's clock at an instant, as `YYYY-MM-DDTHH:mm`. */
export const wallClock = (instant, timeZone) => {
  // Hermes's formatToParts is unreliable on iOS, so the digits come from the text.
  const [day, month, year, hour, minute] = formatterFor(timeZone)
    .format(ms(instant))
    .match(/\d+/g);
  return `${year.padStart(4, "0")}-${month}-${day}T${hour}:${minute}`;
};

export const wallDate = (instant, timeZone) =>
  wallClock(instant, timeZone).slice(0, 10);

/**
 * The instants at which the ward's clock reads `YYYY-MM-DDTHH:mm`, earliest first:
 * none in the hour that daylight saving skips, and two in the hour it repeats.
 */
export const instantsAt = (wall, timeZone) => {
  const asUtc = ms(`${wall}Z`);
  if (Number.isNaN(asUtc)) return [];
  const offsets = [asUtc - DAY, asUtc + DAY].map(
    (near) => ms(`${wallClock(near, timeZone)}Z`) - near,
  );
  return [...new Set(offsets)]
    .map((offset) => new Date(asUtc - offset))
    .filter((instant) => wallClock(instant, timeZone) === wall);
};

/** `1954-03-14` as `14 Mar 1954`. Works on the text, so no time zone can shift it. */
export const dateText = (date) => {
  const [year, month, day] = date.split("-").map(Number);
  return `${day} ${MONTHS[month - 1]} ${year}`;
};

const dayDistance = (from, to) => (ms(to) - ms(from)) / DAY;

/** 24-hour time, with the day when it is not today. */
export const timeText = (instant, now, timeZone) => {
  const [date, time] = wallClock(instant, timeZone).split("T");
  const today = wallDate(now, timeZone);
  if (date === today) return time;
  const nearDay = { "-1": "yesterday", 1: "tomorrow" }[
    dayDistance(today, date)
  ];
  if (nearDay) return `${nearDay} ${time}`;
  const sameYear = date.slice(0, 4) === today.slice(0, 4);
  return `${sameYear ? dateText(date).slice(0, -5) : dateText(date)} ${time}`;
};

export const durationText = (duration) => {
  const minutes = Math.max(0, Math.floor(duration / MINUTE));
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
};

/** Age in years, or in months or days for the very young. */
export const ageText = (dob, today) => {
  const [born, now] = [dob, today].map((date) => date.split("-").map(Number));
  const months =
    (now[0] - born[0]) * 12 + now[1] - born[1] - (now[2] < born[2] ? 1 : 0);
  if (months >= 24) return String(Math.floor(months / 12));
  if (months >= 1) return `${months} mo`;
  return `${Math.max(0, dayDistance(dob, today))} d`;
};
