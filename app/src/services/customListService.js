import api from "./api";

export const customListsQuery = () => ({
  queryKey: ["patients", "custom-lists"],
  queryFn: () => api.get("/patient-lists"),
});

export const customListQuery = (listId) => ({
  queryKey: ["patients", "list", listId],
  queryFn: () => api.get(`/patient-lists/${listId}/patients`),
});

export const createList = (fields) => api.post("/patient-lists", fields);

export const renameList = (listId, fields) =>
  api.patch(`/patient-lists/${listId}`, fields);

export const deleteList = (listId) => api.delete(`/patient-lists/${listId}`);

export const addToList = (listId, patientId) =>
  api.post(`/patient-lists/${listId}/patients`, { patientId });

export const removeFromList = (listId, patientId) =>
  api.delete(`/patient-lists/${listId}/patients/${patientId}`);
