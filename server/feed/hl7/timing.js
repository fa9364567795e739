import { firstNamed, named } from "./segment.js";

const HOURS_IN = { M: 1 / 60, H: 1, D: 24, W: 168 };
const NAMED_INTERVALS = { ONCE: 0, QD: 24, DAILY: 24, QDAY: 24, QOD: 48 };
const AS_NEEDED = /\bPRN/;

/** Hours between doses (0 for once), or undefined: BID and the like mean a ward's own times. */
export const intervalHours = (pattern) => {
  const code = pattern
    .replace(/^PRN ?|[ ~]?PRN$/g, "")
    .replace(/^Q (\d+) /, "Q$1");
  if (Object.hasOwn(NAMED_INTERVALS, code)) return NAMED_INTERVALS[code];
  const [, count, unit] =
    /^Q([1-9]\d{0,3})(M|H|D|W)(?:IN|RS?)?$/.exec(code) ?? [];
  return count && count * HOURS_IN[unit];
};

/** A duration such as D3 or X4 as `{hours}` or `{times}`; `{}` for none; null if unreadable. */
export const readDuration = (duration) => {
  if (["", "INDEF"].includes(duration)) return {};
  const [, unit, count] = /^([MHDWX])([1-9]\d{0,4})$/.exec(duration) ?? [];
  if (!unit) return null;
  return unit === "X"
    ? { times: Number(count) }
    : { hours: count * HOURS_IN[unit] };
};

const DURATION_UNITS = { M: /^MIN/, H: /^H/, D: /^D/, W: /^W/ };

const fromSegment = (tq1) => {
  const unit = tq1.code(6, 2);
  const letter = Object.keys(DURATION_UNITS).find((key) =>
    DURATION_UNITS[key].test(unit),
  );
  return {
    quantity: tq1.get(2),
    pattern: tq1
      .repeats(3)
      .map((each) => each.get())
      .join("~"),
    setTimes: tq1.get(4) || tq1.get(5),
    durations: [
      tq1.get(6) && (letter ?? "?") + tq1.get(6),
      tq1.get(14) && `X${tq1.get(14)}`,
    ],
    start: tq1.get(7),
    end: tq1.get(8),
    priority: tq1
      .repeats(9)
      .map((each) => each.get())
      .join(" "),
    condition: tq1.text(10),
    instruction: tq1.text(11),
  };
};

const fromField = (tq) => ({
  quantity: tq.get(1),
  pattern: tq.get(2),
  setTimes: tq.get(2, 2),
  durations: [tq.get(3).toUpperCase(), tq.get(12) && `X${tq.get(12)}`],
  start: tq.get(4),
  end: tq.get(5),
  priority: tq.get(6),
  condition: tq.words(7),
  instruction: tq.words(8),
});

/**
 * An order's timing, from its TQ1 or else from the first of the older `[segment, field]`
 * places that says anything. `steps` is over 1 for a taper or any other sequence.
 */
export const timingIn = (segments, olderPlaces) => {
  const older = olderPlaces
    .map(([name, field]) => firstNamed(segments, name).repeats(field))
    .find(([first]) => /[^\d\W]|\d{8}/.test(first.raw));
  const sent = named(segments, "TQ1").map(fromSegment);
  const steps = sent.length > 0 ? sent : (older?.map(fromField) ?? []);
  const timing = steps[0] ?? fromSegment(firstNamed(segments, "TQ1"));
  const [pattern, priority] = [timing.pattern, timing.priority].map((text) =>
    text.toUpperCase(),
  );
  return {
    ...timing,
    pattern,
    priority,
    prn: AS_NEEDED.test(priority) || pattern.includes("PRN"),
    steps: steps.length,
  };
};
