import { insertRow, requireRow } from "../db/rows.js";

export const createMedOrder = async (write, patient, order, fields) => {
  await requireRow(
    write,
    "medications",
    fields.medicationId,
    "medOrder.medicationId",
  );
  return insertRow(write, "medOrders", {
    ...fields,
    orderId: order.id,
    patientId: patient.id,
  });
};
