import {
  collectionCautions,
  collectionFailures,
} from "@bedside/rules/collectionChecks";
import {
  Refusal,
  refuseCautions,
  refuseFailures,
} from "@bedside/rules/refusals";
import { ms } from "@bedside/rules/time";
import { raiseAlerts } from "../alerts/raiseAlerts.js";
import { isAnyOf, json } from "../db/rows.js";
import { advanceOrder } from "../orders/orders.js";
import { unitStaffIds } from "../users/staff.js";
import { insertSpecimen, newLabelCode } from "./specimenOrders.js";
import { factsAbout } from "./tubeFacts.js";

const testsOf = (tubes) => tubes.flatMap(({ tests }) => tests);

const orderOf = ({ orderId, orderStatus }) => ({
  id: orderId,
  status: orderStatus,
});

const updateTests = async (write, tests, changes, action, detail) => {
  const ids = tests.map(({ id }) => id);
  const saved = await write.db
    .updateTable("specimenOrders")
    .set(changes)
    .where(isAnyOf("id", ids))
    .returningAll()
    .execute();
  for (const row of saved) write.audit(action, "SpecimenOrder", row, detail);
  write.changed("specimens", write.patient.unitId);
  return saved;
};

const recordedNow = ({ user, now, patient }) => ({
  recordedBy: user.id,
  recordedAt: now,
  unitId: patient.unitId,
});

/** Records a drawn tube, once every check passes and every caution has its note. */
export const collectTube = async (write, facts, entry) => {
  refuseFailures(collectionFailures(facts, entry));
  const cautions = collectionCautions(facts, entry);
  refuseCautions(cautions, entry);

  const { tests } = facts.tube;
  const { volumeMl, note, typedCodes = [], scanAgeSeconds } = entry;
  const acceptCautions = cautions.map(({ caution }) => caution);
  const saved = await updateTests(
    write,
    tests,
    {
      ...recordedNow(write),
      status: "collected",
      collectedBy: write.user.id,
      collectedAt: write.now,
      collectedVolumeMl: volumeMl,
      note,
      acceptCautions,
      typedCodes: json(typedCodes),
    },
    "specimen.collect",
    { volumeMl, note, acceptCautions, typedCodes, scanAgeSeconds },
  );
  for (const test of tests) {
    await advanceOrder(write, write.patient, orderOf(test), "fulfil");
  }
  return saved;
};

/** Records missed tubes. Their orders stay open until they are redrawn or cancelled. */
export const missTubes = async (write, tubes, entry) => {
  const { patient } = write;
  const { reason, note, wristbandCode } = entry;
  for (const tube of tubes) {
    refuseFailures(
      collectionFailures(factsAbout(write, tube), { wristbandCode }),
    );
  }
  const tests = testsOf(tubes);
  const saved = await updateTests(
    write,
    tests,
    { ...recordedNow(write), status: "notCollected", reason, note },
    "specimen.miss",
    { reason, note },
  );
  const names = tests.map(({ test }) => test).join(", ");
  await raiseAlerts(
    write,
    await unitStaffIds(write, patient.unitId, "clinician"),
    {
      kind: "task",
      opens: "specimens",
      patientId: patient.id,
      refId: tests[0].id,
      text: `Not collected (${reason}): ${names}`,
    },
  );
  return saved;
};

export const noteDraw = (write, tubes, notes) => {
  if (tubes.some(({ status }) => status !== "collected")) {
    throw new Refusal("state", "Only a collected tube takes notes.");
  }
  const drawNotes = [...new Set(notes)];
  return updateTests(write, testsOf(tubes), { drawNotes }, "specimen.note", {
    drawNotes,
  });
};

const redrawDueAt = (test, now) =>
  // A level stays tied to the dose that it was meant to come before.
  test.beforeMedOrderId || ms(test.dueAt) > ms(now) ? test.dueAt : now;

const requireRedrawable = (patient, tube, tests) => {
  if (patient.status === "discharged") throw new Refusal("discharged");
  if (tests.length === 0) {
    throw new Refusal("order-ended", "This order was cancelled.");
  }
  if (tube.replacedAt) {
    throw new Refusal("already-recorded", "This tube already has a redraw.");
  }
  if (tube.status === "pending") {
    throw new Refusal("state", "This tube has not been drawn yet.");
  }
};

/** Replaces a tube, with all of its tests, by a pending one under a new label. */
export const redrawTube = async (write, tube, { reason, dueAt }) => {
  const { patient, now } = write;
  const tests = tube.tests.filter((test) => test.orderStatus !== "cancelled");
  requireRedrawable(patient, tube, tests);
  await updateTests(write, tube.tests, { replacedAt: now }, "specimen.redraw", {
    reason,
  });
  const labelCode = newLabelCode();
  const redraws = [];
  for (const old of tests) {
    const { orderId, test, tubeType, volumeMl, priority, beforeMedOrderId } =
      old;
    const redraw = await insertSpecimen(write, patient, {
      ...{ orderId, test, tubeType, volumeMl, priority, beforeMedOrderId },
      dueAt: dueAt ?? redrawDueAt(old, now),
      labelCode,
      joinedTube: redraws.length > 0,
      redrawOfId: old.id,
      redrawReason: reason,
    });
    await advanceOrder(write, patient, orderOf(old), "reopen");
    redraws.push(redraw);
  }
  return redraws;
};
