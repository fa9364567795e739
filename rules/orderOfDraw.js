import { HOUR, MINUTE, ms } from "./time.js";

const EARLY_ALLOWANCE = 30 * MINUTE;
const SAME_DRAW_WITHIN = 4 * HOUR;
const URGENCY = ["stat", "timed", "routine"];

/** How long after its due time a tube is still on time. */
export const GRACE_MINUTES = { stat: 15, timed: 30, routine: 60 };

export const isOverdue = ({ dueAt, priority }, now) =>
  ms(now) > ms(dueAt) + GRACE_MINUTES[priority] * MINUTE;

export const isEarly = ({ dueAt, priority }, now) =>
  priority === "timed" && ms(now) < ms(dueAt) - EARLY_ALLOWANCE;

const compareDueTimes = (a, b) => ms(a.dueAt) - ms(b.dueAt);

const compareDraws = (a, b) =>
  a.type.drawOrder - b.type.drawOrder || compareDueTimes(a, b);

/** One tube from the tests on its label. A cancelled test counts only if all of them are. */
export const asTube = (specimens, tubeOf) => {
  const live = specimens.filter(({ status }) => status !== "cancelled");
  const tests = live.length > 0 ? live : specimens;
  const first = tests.reduce((a, b) => (ms(b.dueAt) < ms(a.dueAt) ? b : a));
  return {
    ...first,
    tests,
    everyTest: specimens,
    test: tests.map(({ test }) => test).join(", "),
    type: tubeOf(first.tubeType),
    volumeMl: Math.max(...tests.map(({ volumeMl }) => volumeMl)),
    priority: URGENCY.find((level) =>
      tests.some(({ priority }) => priority === level),
    ),
  };
};

/** A patient's specimen orders as tubes, in order of draw. */
export const tubesInOrder = (specimens, tubeOf) => {
  const byLabel = new Map();
  for (const specimen of specimens) {
    const { labelCode } = specimen;
    byLabel.set(labelCode, [...(byLabel.get(labelCode) ?? []), specimen]);
  }
  return [...byLabel.values()]
    .map((tests) => asTube(tests, tubeOf))
    .sort(compareDraws);
};

const isEarlyTube = (tube, now) =>
  tube.tests.every((test) => isEarly(test, now));

/**
 * The due time up to which pending tubes share one needle, so that tomorrow's tubes are
 * not drawn along with today's.
 */
const drawHorizon = (tubes, now) =>
  Math.max(ms(now), Math.min(...tubes.map(({ dueAt }) => ms(dueAt)))) +
  SAME_DRAW_WITHIN;

/**
 * One visit's work, begun at `since`: the tubes of this `draw` in order, with those already
 * recorded; the `waiting` ones among them; and the pending tubes that are for `later`.
 */
export const planDraw = (tubes, since, now) => {
  const isPending = ({ status }) => status === "pending";
  const visit = tubes.filter(
    (tube) => isPending(tube) || ms(tube.recordedAt) >= ms(since),
  );
  const horizon = drawHorizon(visit, now);
  const isLater = (tube) =>
    isPending(tube) && (ms(tube.dueAt) > horizon || isEarlyTube(tube, now));
  const due = visit.filter((tube) => !isLater(tube));
  // Someone who comes for nothing but an early tube means to draw it, past its caution.
  const draw =
    due.length > 0 ? due : [...visit].sort(compareDueTimes).slice(0, 1);
  return {
    draw,
    waiting: draw.filter(isPending),
    later: visit.filter((tube) => !draw.includes(tube)),
  };
};

/** A word for someone about to draw `chosen` while other tubes wait. Null if the order holds. */
export const orderOfDrawAdvice = (chosen, waiting) => {
  const skipped = waiting.find(
    ({ type }) => type.drawOrder < chosen.type.drawOrder,
  );
  return skipped
    ? `${skipped.type.name} comes before ${chosen.type.name} in the order of draw. Additive carried over from one tube can spoil the next.`
    : null;
};
