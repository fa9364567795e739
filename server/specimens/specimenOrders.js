import { randomInt } from "node:crypto";
import { insertRow } from "../db/rows.js";

export const createSpecimenOrder = (write, patient, order, fields) =>
  insertRow(write, "specimenOrders", {
    ...fields,
    labelCode: fields.labelCode ?? String(randomInt(1e11, 1e12)),
    orderId: order.id,
    patientId: patient.id,
  });
