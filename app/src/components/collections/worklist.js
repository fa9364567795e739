import { compareBeds } from "@bedside/rules/names";
import { ms } from "@bedside/rules/time";

const isPending = ({ status }) => status === "pending";

export const hasPending = ({ specimens }) => specimens.some(isPending);

export const needsRedraw = ({ status, replacedAt, orderStatus }) =>
  status === "notCollected" && !replacedAt && orderStatus !== "cancelled";

const NEVER = Number.MAX_SAFE_INTEGER;

// The server lists each patient's specimens by due time.
const firstDue = ({ specimens }, wanted) => {
  const first = specimens.find(wanted);
  return first ? ms(first.dueAt) : NEVER;
};

const isPendingStat = (specimen) =>
  isPending(specimen) && specimen.priority === "stat";

/** The cards of one unit or of all, by "due" time, by "bed", or with "stat" first. */
export const arrangeWorklist = (patients, { unitId, order, units }) => {
  const unitRanks = new Map(units.map(({ id }, rank) => [id, rank]));
  return patients
    .filter((patient) => !unitId || patient.unitId === unitId)
    .map((patient) => ({
      patient,
      stat: order === "stat" ? firstDue(patient, isPendingStat) : 0,
      due: order === "bed" ? 0 : firstDue(patient, isPending),
      unit: unitRanks.get(patient.unitId),
    }))
    .sort(
      (a, b) =>
        a.stat - b.stat ||
        a.due - b.due ||
        a.unit - b.unit ||
        compareBeds(a.patient, b.patient),
    )
    .map(({ patient }) => patient);
};

/** `{type, count}` for each type among some specimens, in order of draw. A shared label counts once. */
export const countTubes = (specimens, tubeOf) => {
  const labelsByType = new Map();
  for (const specimen of specimens.filter(isPending)) {
    const type = tubeOf(specimen.tubeType);
    if (!labelsByType.has(type.id)) {
      labelsByType.set(type.id, { type, labels: new Set() });
    }
    labelsByType.get(type.id).labels.add(specimen.labelCode);
  }
  return [...labelsByType.values()]
    .map(({ type, labels }) => ({ type, count: labels.size }))
    .sort((a, b) => a.type.drawOrder - b.type.drawOrder);
};
