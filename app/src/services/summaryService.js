import api from "./api";

export const recordVitals = (patientId, vitals) =>
  api.post(`/patients/${patientId}/vitals`, vitals);

export const withdrawVital = (vitalId, reason) =>
  api.post(`/vitals/${vitalId}/withdraw`, reason);

export const addProblem = (patientId, problem) =>
  api.post(`/patients/${patientId}/problems`, problem);

export const setProblemActive = (problemId, active) =>
  api.patch(`/problems/${problemId}`, { active });
