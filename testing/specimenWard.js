import { createWard } from "./ward.js";

/** A ward with short ways to order, collect and look up tubes. A `tube` is `{patient, specimen}`. */
export const createSpecimenWard = async (server) => {
  const ward = await createWard(server);
  const { admin, phlebotomist } = ward;

  const order = async (patient, fields, on = ward) =>
    (await on.orderLab(patient, fields)).specimenOrder;

  const pendingTube = async (fields, on = ward) => {
    const patient = await on.admit();
    return { patient, specimen: await order(patient, fields, on) };
  };

  const request = ({ patient, specimen }, changes) => [
    `/specimen-orders/${specimen.id}/collect`,
    {
      wristbandCode: patient.wristbandCode,
      labelCode: specimen.labelCode,
      tubeType: specimen.tubeType,
      volumeMl: specimen.volumeMl,
      ...changes,
    },
  ];

  const collect = (tube, changes) =>
    phlebotomist.post(...request(tube, changes));
  const refusal = (tube, changes) =>
    phlebotomist.refused("POST", ...request(tube, changes));
  const cautionsOf = async (tube, changes) =>
    (await refusal(tube, changes)).cautions.map(({ caution }) => caution);

  const redrawPath = ({ id }) => `/specimen-orders/${id}/redraw`;
  const orderStatus = async ({ orderId }) =>
    (await admin.get(`/orders/${orderId}`)).status;
  const pendingOf = async ({ id }) =>
    (await phlebotomist.get(`/specimen-orders?status=pending&patientId=${id}`))
      .items;
  const cardOf = async ({ id }) =>
    (await phlebotomist.get("/collections")).items.find(
      (card) => card.id === id,
    );
  const alertsFor = async (user, patient) =>
    server.service.db
      .selectFrom("alerts")
      .select(["kind", "text"])
      .where("userId", "=", user.id)
      .where("patientId", "=", patient.id)
      .orderBy("id")
      .execute();

  return {
    ...ward,
    order,
    pendingTube,
    request,
    collect,
    refusal,
    cautionsOf,
    redrawPath,
    orderStatus,
    pendingOf,
    cardOf,
    alertsFor,
  };
};
