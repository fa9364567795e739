import { MINUTE, SECOND, later, ms } from "./time.js";

/**
 * The life of a critical result, as pure steps from one state of its loop to the next.
 * A plan is `{times, people}`, where `people` lists the user ids of each level in turn.
 */
export const LEVELS = ["unit", "contacts", "fallback"];
const LAST_LEVEL = LEVELS.length - 1;

export const DEFAULT_TIMES = {
  remindSeconds: 60,
  reachSeconds: 30,
  contactsMinutes: 5,
  fallbackMinutes: 10,
  closeMinutes: 30,
};

const NO_TIMERS = { reachBy: null, remindAt: null, escalateAt: null };

export const isUnclosed = ({ status }) =>
  status === "open" || status === "owned";

/** Owned, but for so long that it has escalated. Another clinician may then take it over. */
export const isOverdue = ({ status, level }) => status === "owned" && level > 0;

export const nextDue = ({ reachBy, remindAt, escalateAt }) => {
  const times = [reachBy, remindAt, escalateAt].filter(Boolean).map(ms);
  return times.length > 0 ? new Date(Math.min(...times)) : null;
};

/** Everyone at the loop's level or below it. */
export const audience = ({ level }, { people }) => [
  ...new Set(people.slice(0, level + 1).flat()),
];

/** The same plan for when one person cannot be the answer. */
export const planWithout = (plan, userId) => ({
  ...plan,
  people: plan.people.map((ids) => ids.filter((id) => id !== userId)),
});

const isDue = (time, now) => Boolean(time) && ms(time) <= ms(now);

const staffedLevel = ({ people }, from) => {
  const level = people.findIndex((ids, at) => at >= from && ids.length > 0);
  return level === -1 ? LAST_LEVEL : level;
};

const ringingAt = (loop, level, { times }, now) => {
  const wait = [times.contactsMinutes, times.fallbackMinutes][level];
  const canRise = level < LAST_LEVEL;
  return {
    ...loop,
    level,
    remindAt: later(now, times.remindSeconds * SECOND),
    reachBy: canRise ? later(now, times.reachSeconds * SECOND) : null,
    escalateAt: canRise ? later(loop.since, wait * MINUTE) : null,
  };
};

/** Starts the clock, for a new result or one that was handed back. */
export const opened = (loop, plan, now) =>
  ringingAt(
    { ...loop, status: "open", ownerId: null, since: now, reachFrom: now },
    staffedLevel(plan, 0),
    plan,
    now,
  );

/** After a transfer the new unit's phones must answer, but the clock does not start again. */
export const moved = (loop, plan, now) => {
  if (loop.status !== "open") return loop;
  const level = Math.max(loop.level, staffedLevel(plan, 0));
  return ringingAt({ ...loop, reachFrom: now }, level, plan, now);
};

export const taken = (loop, ownerId, { times }, now) => ({
  ...loop,
  ...NO_TIMERS,
  status: "owned",
  ownerId,
  level: 0,
  since: now,
  escalateAt: later(now, times.closeMinutes * MINUTE),
});

export const ended = (loop, status) => ({ ...loop, ...NO_TIMERS, status });

const tickOwned = (loop, plan, now) => {
  const { contactsMinutes, fallbackMinutes, closeMinutes } = plan.times;
  const level = staffedLevel(planWithout(plan, loop.ownerId), loop.level + 1);
  const wait =
    level < LAST_LEVEL ? fallbackMinutes - contactsMinutes : closeMinutes;
  return {
    loop: { ...loop, level, escalateAt: later(now, wait * MINUTE) },
    ring: true,
    reason: "not-closed",
  };
};

/**
 * What happens when a loop's time comes: `{loop, ring, reason}`, with a reason if it escalated.
 * `reached` says whether any phone has confirmed since `reachFrom`.
 */
export const tick = (loop, plan, now, reached) => {
  if (loop.status === "owned") return tickOwned(loop, plan, now);
  const unreached = isDue(loop.reachBy, now) && !reached;
  if (unreached || isDue(loop.escalateAt, now)) {
    return {
      loop: ringingAt(loop, staffedLevel(plan, loop.level + 1), plan, now),
      ring: true,
      reason: unreached ? "not-reached" : "not-taken",
    };
  }
  const ring = isDue(loop.remindAt, now);
  const nextReminder = later(now, plan.times.remindSeconds * SECOND);
  return {
    loop: {
      ...loop,
      reachBy: reached ? null : loop.reachBy,
      remindAt: ring ? nextReminder : loop.remindAt,
    },
    ring,
  };
};
