import api from "./api";
import { pagedQuery } from "./recordService";

export const feedStatusQuery = {
  queryKey: ["feed", "status"],
  queryFn: () => api.get("/feed"),
};

export const feedMessagesQuery = (status) =>
  pagedQuery(["feed", "messages", status], (page) =>
    api.get("/feed/messages", { params: { status, ...page } }),
  );

export const feedMessageQuery = (messageId) => ({
  queryKey: ["feed", "message", messageId],
  queryFn: () => api.get(`/feed/messages/${messageId}`),
});

export const heldForPatientQuery = (patientId) => ({
  queryKey: ["held", patientId],
  queryFn: async () =>
    (await api.get(`/patients/${patientId}/held-messages`)).items,
});

const replayPages = async (url) => {
  const outcomes = [];
  let cursor;
  do {
    const { items, next } = await api.post(url, { cursor });
    outcomes.push(...items);
    cursor = next;
  } while (cursor);
  return outcomes;
};

export const replayAll = () => replayPages("/feed/replay");

export const replayMessage = (messageId) =>
  replayPages(`/feed/messages/${messageId}/replay`);

export const dismissMessage = (messageId, body) =>
  api.post(`/feed/messages/${messageId}/dismiss`, body);
