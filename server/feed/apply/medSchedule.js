import { sql } from "kysely";
import { DAY, HOUR, MINUTE, later, ms } from "@bedside/rules/time";
import { hasTimeOfDay, readInstant } from "../hl7/time.js";
import { intervalHours, readDuration } from "../hl7/timing.js";
import { Hold, instantOrHold } from "./Hold.js";

const SAYS_AS_NEEDED = /\b(prn|(as|when|if) (needed|required))\b/i;

const unclear = (problem) => new Hold("timing", problem);

const plainInterval = ({ timing, directions }) => {
  const hours = intervalHours(timing.pattern);
  if (hours === undefined || timing.setTimes || timing.steps > 1) {
    const sent = timing.pattern ? ` (${timing.pattern})` : "";
    throw unclear(`Its timing${sent} is not one plain interval, such as Q6H.`);
  }
  if (timing.prn) return hours;
  if (timing.condition) throw unclear("It has a condition for giving it.");
  if (directions.some((text) => SAYS_AS_NEEDED.test(text))) {
    throw unclear("Its text says as needed, but its timing does not.");
  }
  return hours;
};

const firstDoseAt = (write, { orderedAt, terms: { timing } }) => {
  const start = instantOrHold(write, timing.start);
  if (start && !hasTimeOfDay(timing.start)) {
    throw unclear("Its start has no time of day.");
  }
  const ordered =
    hasTimeOfDay(orderedAt) &&
    readInstant(orderedAt, write.organisation.timeZone);
  return start ?? (ordered || write.now);
};

const lengthOf = (duration, { prn }, hours) => {
  const countable =
    !duration?.times || (!prn && (hours > 0 || duration.times === 1));
  if (!duration || !countable) {
    throw unclear("Its duration or number of doses cannot be scheduled.");
  }
  return (duration.hours ?? duration.times * hours) * HOUR;
};

const endsOf = (write, timing, start, hours) => {
  const stated = instantOrHold(write, timing.end);
  const throughThatDay = stated && !hasTimeOfDay(timing.end);
  const lengths = timing.durations.map((sent) =>
    lengthOf(readDuration(sent), timing, hours),
  );
  return [
    throughThatDay ? later(stated, DAY) : stated,
    ...lengths.filter(Boolean).map((length) => later(start, length)),
  ].filter(Boolean);
};

/** A changed order keeps its rhythm, but starts after the doses that its forerunner covered. */
const resumeAt = async (write, replaced, start, hours) => {
  const { rows } = await sql`
    select max(greatest(doses."givenAt", doses."scheduledAt")) as "lastGiven"
    from doses join "medOrders" on "medOrders".id = doses."medOrderId"
    where "medOrders"."orderId" = any(${replaced.map(({ orderId }) => orderId)}::uuid[])
      and doses.status = 'given'
  `.execute(write.db);
  const [{ lastGiven }] = rows;
  if (!hours && lastGiven)
    throw unclear("It changes a single dose that has been given.");
  const from = Math.max(ms(write.now) - HOUR, ms(lastGiven) + MINUTE);
  const interval = hours * HOUR;
  if (!hours || ms(start) >= from) return start;
  return later(start, Math.ceil((from - ms(start)) / interval) * interval);
};

/** A pharmacy order's `{frequencyHours, prn, startAt, endAt}`, or a Hold. */
export const scheduleOf = async (write, order, replaced) => {
  const { timing } = order.terms;
  const frequencyHours = plainInterval(order.terms);
  const first = firstDoseAt(write, order);
  const ends = endsOf(write, timing, first, frequencyHours).map(ms);
  const resumes = replaced.length > 0 && !timing.prn;
  const start = resumes
    ? await resumeAt(write, replaced, first, frequencyHours)
    : first;
  return {
    frequencyHours,
    prn: timing.prn,
    startAt: start.toISOString(),
    endAt: ends.length > 0 ? new Date(Math.min(...ends)).toJSON() : null,
  };
};
