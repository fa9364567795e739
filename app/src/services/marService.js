import api from "./api";

export const marQuery = (patientId) => ({
  queryKey: ["patients", patientId, "mar"],
  queryFn: () => api.get(`/patients/${patientId}/mar`),
});

export const administerDose = ({ medOrderId, body, key }) =>
  api.post(`/med-orders/${medOrderId}/administer`, body, {
    headers: { "Idempotency-Key": key },
  });

export const openDose = (medOrderId, doseId) =>
  api.post(`/med-orders/${medOrderId}/open`, { doseId });

export const closeDose = (medOrderId) =>
  api.post(`/med-orders/${medOrderId}/close`);

export const checkCosignBadge = (body) => api.post("/cosigners/check", body);

export const reportNearMiss = (patientId, body) =>
  api.post(`/patients/${patientId}/near-misses`, body);

/** `outcome` is "hold", "not-given", "entered-in-error" or "effect". */
export const recordOutcome = (doseId, outcome, body) =>
  api.post(`/doses/${doseId}/${outcome}`, body);
