import api from "./api";

/** Every waiting tube on my units, with the catalogue: one request however long the list. */
export const worklistQuery = {
  queryKey: ["specimens", "worklist"],
  queryFn: () => api.get("/collections"),
};

export const bedsideVisitsQuery = {
  queryKey: ["bedsides"],
  queryFn: () => api.get("/bedside-visits"),
};

export const patientSpecimensQuery = (patientId) => ({
  queryKey: ["specimens", patientId],
  queryFn: () => api.get(`/patients/${patientId}/specimens`),
});

export const startVisit = (patientId, scan) =>
  api.post(`/patients/${patientId}/bedside-visit`, scan);

export const endVisit = (patientId) =>
  api.delete(`/patients/${patientId}/bedside-visit`);

export const checkScans = (specimenId, scans) =>
  api.post(`/specimen-orders/${specimenId}/check`, scans);

export const collectSpecimen = (specimenId, entry) =>
  api.post(`/specimen-orders/${specimenId}/collect`, entry);

export const redrawSpecimen = (specimenId, request) =>
  api.post(`/specimen-orders/${specimenId}/redraw`, request);

export const markNotCollected = (patientId, entry) =>
  api.post(`/patients/${patientId}/specimens/not-collected`, entry);

export const setDrawNotes = (patientId, notes) =>
  api.post(`/patients/${patientId}/specimens/notes`, notes);
