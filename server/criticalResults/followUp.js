import { audience, moved, tick } from "@bedside/rules/escalation";
import { alertsAbout, userIdsOf } from "../alerts/raiseAlerts.js";
import { isAnyOf } from "../db/rows.js";
import { lockPatient } from "../patients/lockPatient.js";
import { storedTimer } from "../service/timers.js";
import { workingUnitIds } from "../users/staff.js";
import {
  escalation,
  ring,
  saveLoop,
  unclosedLoops,
  unclosedLoopsOf,
} from "./loops.js";
import { release } from "./ownership.js";
import { escalationPlan } from "./plan.js";

const advance = async (write, plan, due) => {
  const alerts = await alertsAbout(write, [due.id]);
  const reached = alerts.some(
    ({ confirmedAt }) => confirmedAt && confirmedAt >= due.reachFrom,
  );
  const { loop, reason, ...step } = tick(due, plan, write.now, reached);
  await saveLoop(
    write,
    write.patient,
    loop,
    reason && escalation(loop, reason),
  );
  if (!step.ring) return;
  const userIds = loop.ownerId
    ? [loop.ownerId, ...plan.people[loop.level]]
    : [...audience(loop, plan), ...userIdsOf(alerts)];
  await ring(write, loop, userIds, alerts);
};

/** A patient's due results move in one write, so that a report goes on sounding once. */
const advanceDueLoops = storedTimer({
  table: "criticalResults",
  column: "dueAt",
  fire: async (write) => {
    const plan = await escalationPlan(write, write.patient.unitId);
    for (const loop of await unclosedLoopsOf(write, write.patient)) {
      if (loop.dueAt <= write.now) await advance(write, plan, loop);
    }
  },
});

export const escalationTimer = async (service) => {
  await service.confirmations?.flush();
  return advanceDueLoops(service);
};

/** Runs `work(patient, loop)` on each unclosed loop of these rows' patients, under their locks. */
const forLoopsOfPatients = async (write, rows, work) => {
  const patientIds = [...new Set(rows.map(({ patientId }) => patientId))];
  for (const patientId of patientIds.sort()) {
    const patient = await lockPatient(write, patientId);
    for (const loop of await unclosedLoopsOf(write, patient)) {
      await work(patient, loop);
    }
  }
};

const releaseAllOf = async (write, userId, reason) =>
  forLoopsOfPatients(
    write,
    await unclosedLoops(write).where("ownerId", "=", userId).execute(),
    (patient, loop) =>
      loop.ownerId === userId && release(write, patient, loop, reason),
  );

const alertNewcomer = async (write, user, unitIds) =>
  forLoopsOfPatients(
    write,
    await unclosedLoops(write)
      .innerJoin("patients", "patients.id", "patientId")
      .where(isAnyOf("patients.unitId", unitIds))
      .execute(),
    async (patient, loop) => {
      const alerts = await alertsAbout(write, [loop.id]);
      if (userIdsOf(alerts).includes(user.id)) return;
      await ring(write, loop, [user.id], alerts);
      write.changed("results", patient.unitId);
    },
  );

const canOwn = (user) => user?.active && user.role === "clinician";

const userChanged = async (write, { before, user }) => {
  if (!canOwn(user)) return releaseAllOf(write, user.id, "account-changed");
  const known = canOwn(before) ? workingUnitIds(before, write.now) : [];
  const joined = workingUnitIds(user, write.now).filter(
    (unitId) => !known.includes(unitId),
  );
  if (joined.length > 0) await alertNewcomer(write, user, joined);
};

const patientChanged = async (write, { before, patient }) => {
  const loops = await unclosedLoopsOf(write, patient);
  if (loops.length === 0) return;
  // Banners name the bed.
  write.changed("alerts", before.unitId);
  if (before.unitId === patient.unitId) return;
  const plan = await escalationPlan(write, patient.unitId);
  for (const earlier of loops) {
    const loop = moved(earlier, plan, write.now);
    await saveLoop(
      write,
      patient,
      loop,
      ["transferred", { unitId: patient.unitId }],
      loop.level > earlier.level && escalation(loop, "no-clinician"),
    );
    const alerts = await alertsAbout(write, [loop.id]);
    await ring(write, loop, audience(loop, plan), alerts);
  }
};

export const reactions = {
  userChanged,
  patientChanged,
  signedOut: (write, { user }) =>
    releaseAllOf(
      write,
      user.id,
      user.active ? "signed-out" : "account-changed",
    ),
  lockedPhoneSignedOut: (write, { userId }) =>
    releaseAllOf(write, userId, "signed-out"),
};
