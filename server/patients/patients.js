import { z } from "zod";
import {
  PATIENT_STATUSES,
  RESUS_STATUSES,
  SEXES,
} from "@bedside/rules/forms/records";
import { Refusal } from "@bedside/rules/refusals";
import { HOUR, wallDate } from "@bedside/rules/time";
import { changedFields } from "../audit/changedFields.js";
import { insertRow, requireRow, updateVersioned } from "../db/rows.js";
import { idShape, recordShape } from "../http/shapes.js";
import { cancelOpenOrders } from "../orders/orders.js";

const UNDO_DISCHARGE_WITHIN = 6 * HOUR;

export const patientShape = recordShape({
  unitId: idShape,
  mrn: z.string(),
  name: z.string(),
  dob: z.iso.date(),
  sex: z.enum(SEXES),
  bed: z.string(),
  wristbandCode: z.string(),
  allergies: z.array(z.string()),
  resusStatus: z.enum(RESUS_STATUSES).nullable(),
  status: z.enum(PATIENT_STATUSES),
});

const requireValid = async (write, { unitId, dob }) => {
  if (unitId) await requireRow(write, "units", unitId, "unitId");
  if (dob > wallDate(write.now, write.organisation.timeZone)) {
    throw Refusal.ofField("dob", "Cannot be in the future.");
  }
};

export const admitPatient = async (write, fields) => {
  await requireValid(write, fields);
  const patient = await insertRow(write, "patients", fields);
  write.audit("patient.admit", "Patient", patient);
  write.changed("patients", patient.unitId);
  return patient;
};

/**
 * Edits, transfers, discharges or readmits a locked patient. A readmission is a new stay,
 * whose old orders must not come back to life, unless `sameStay` undoes the discharge.
 */
export const changePatient = async (
  write,
  before,
  changes,
  { sameStay = write.now - before.dischargedAt < UNDO_DISCHARGE_WITHIN } = {},
) => {
  await requireValid(write, changes);
  const statusChanged = changes.status && changes.status !== before.status;
  const patient = await updateVersioned(write, "patients", before.id, {
    ...changes,
    ...(statusChanged && {
      dischargedAt: changes.status === "discharged" ? write.now : null,
    }),
  });
  write.audit(
    "patient.change",
    "Patient",
    patient,
    changedFields(before, patient),
  );
  const newStay = statusChanged && patient.status === "admitted" && !sameStay;
  if (newStay) {
    await cancelOpenOrders(write, patient, "Ordered in an earlier stay");
  }
  for (const unitId of [before.unitId, patient.unitId]) {
    write.changed("patients", unitId);
    write.changed("specimens", unitId);
  }
  await write.emit("patientChanged", { before, patient, newStay });
  return patient;
};
