/** A patient with one acknowledged order from `createWard`, and ways to give its doses. */
export const orderedDose = async (
  ward,
  { patient: who, medication: what, order: how } = {},
) => {
  const patient = who?.id ? who : await ward.admit(who);
  const medication = what?.id ? what : await ward.stock(what);
  const order = await ward.prescribe(patient, medication, how);
  const url = `/med-orders/${order.medOrder.id}/administer`;
  const mar = () => ward.nurse.get(`/patients/${patient.id}/mar`);
  const doses = async () =>
    (await mar()).items.filter(
      ({ medOrderId }) => medOrderId === order.medOrder.id,
    );
  const [dose] = await doses();
  const body = (fields) => ({
    doseId: dose?.id,
    wristbandCode: patient.wristbandCode,
    barcode: medication.barcode,
    givenAmount: order.medOrder.dose,
    ...fields,
  });
  return {
    ...{ patient, medication, order, dose, url, body, mar, doses },
    give: (fields, staff = ward.nurse) => staff.post(url, body(fields)),
    refused: (fields, staff = ward.nurse) =>
      staff.refused("POST", url, body(fields)),
    orderStatus: async () =>
      (await ward.admin.get(`/orders/${order.id}`)).status,
  };
};
