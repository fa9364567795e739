import api from "./api";

/** A unit's admitted patients, or those of all my units. */
export const patientListQuery = (unitId) => ({
  queryKey: ["patients", "list", unitId ?? "mine"],
  queryFn: () => api.get("/patients", { params: { unitId } }),
});

export const patientQuery = (patientId) => ({
  queryKey: ["patients", patientId, "chart"],
  queryFn: () => api.get(`/patients/${patientId}`),
});

export const findPatientByWristband = (wristbandCode) =>
  api.post("/patients/by-wristband", { wristbandCode });
