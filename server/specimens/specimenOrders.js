import { randomInt } from "node:crypto";
import { Refusal } from "@bedside/rules/refusals";
import { sameCode } from "@bedside/rules/scannedText";
import { raiseAlerts } from "../alerts/raiseAlerts.js";
import { insertRow, ownRows, requireRow } from "../db/rows.js";
import { loadTubeFinder } from "../tubes/tubes.js";
import { unitStaffIds } from "../users/staff.js";

/** Twelve digits make a Code 128 short enough to lie along a tube. */
export const newLabelCode = () => String(randomInt(1e11, 1e12));

const labelProblem = (problem, check) =>
  Refusal.ofField("specimenOrder.labelCode", problem, check);

export const announceStat = async (write, patient, specimen) =>
  raiseAlerts(
    write,
    await unitStaffIds(write, patient.unitId, "phlebotomist"),
    {
      kind: "order",
      opens: "collections",
      patientId: patient.id,
      refId: specimen.orderId,
      text: `STAT draw: ${specimen.test}`,
    },
  );

export const insertSpecimen = async (write, patient, fields) => {
  const specimen = await insertRow(write, "specimenOrders", {
    ...fields,
    patientId: patient.id,
    createdAt: write.now,
    createdBy: write.user?.id,
  });
  if (specimen.priority === "stat" && specimen.status === "pending") {
    await announceStat(write, patient, specimen);
  }
  write.changed("specimens", patient.unitId);
  return specimen;
};

const requireOwnMedOrder = async (write, patient, medOrderId) => {
  const field = "specimenOrder.beforeMedOrderId";
  const medOrder = await requireRow(write, "medOrders", medOrderId, field);
  if (medOrder.patientId !== patient.id) {
    throw Refusal.ofField(field, "Must be an order for the same patient.");
  }
};

const DRAW_COLUMNS = [
  ...["status", "recordedBy", "recordedAt", "unitId", "drawNotes"],
  ...["collectedBy", "collectedAt", "collectedVolumeMl"],
];

/** What a test takes from the tube that already has its label: all of its draw, for an add-on. */
const joinTube = async (write, patient, { labelCode, tubeType }) => {
  const tests = await ownRows(write, "specimenOrders")
    .selectAll()
    .where("patientId", "=", patient.id)
    .where("labelCode", "=", labelCode)
    .execute();
  if (tests.length === 0) return {};
  if (tests.some((test) => test.replacedAt || test.status === "notCollected")) {
    throw labelProblem("This label's tube was missed or redrawn.", "duplicate");
  }
  const tubeOf = await loadTubeFinder(write);
  if (tubeOf(tubeType).id !== tubeOf(tests[0].tubeType).id) {
    throw labelProblem("This label is on another type of tube.", "duplicate");
  }
  const drawn = tests.find(({ status }) => status === "collected");
  const draw = drawn ? DRAW_COLUMNS.map((name) => [name, drawn[name]]) : [];
  return { joinedTube: true, ...Object.fromEntries(draw) };
};

/**
 * Adds the tube of a lab order. With `shareLabel`, which only the feed sets, a test whose
 * label this patient already has joins that tube instead of being refused as a duplicate.
 */
export const createSpecimenOrder = async (
  write,
  patient,
  order,
  { shareLabel, ...fields },
) => {
  const labelCode = fields.labelCode ?? newLabelCode();
  if (sameCode(labelCode, patient.wristbandCode)) {
    throw labelProblem("Must differ from the wristband's code.");
  }
  if (fields.beforeMedOrderId) {
    await requireOwnMedOrder(write, patient, fields.beforeMedOrderId);
  }
  const specimen = { ...fields, labelCode, orderId: order.id };
  return insertSpecimen(write, patient, {
    ...specimen,
    ...(shareLabel && (await joinTube(write, patient, specimen))),
  });
};

export const cancelSpecimens = async (write, { patient, order }) => {
  if (order.kind !== "lab") return;
  await write.db
    .updateTable("specimenOrders")
    .set({ status: "cancelled" })
    .where("orderId", "=", order.id)
    .where("status", "=", "pending")
    .execute();
  write.changed("specimens", patient.unitId);
};

/** A STAT tube follows a transferred patient to the new unit's phlebotomists. */
export const announceStatsOnTransfer = async (write, { before, patient }) => {
  if (patient.unitId === before.unitId || patient.status !== "admitted") return;
  const urgent = await ownRows(write, "specimenOrders")
    .select(["orderId", "test"])
    .where("patientId", "=", patient.id)
    .where("status", "=", "pending")
    .where("priority", "=", "stat")
    .execute();
  for (const specimen of urgent) await announceStat(write, patient, specimen);
};
