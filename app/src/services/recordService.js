import api, { getAllPages } from "./api";

// A `topic` is a record's path, such as "patients", and the first part of its query keys.

const PAGE_SIZE = 30;

export const pagedQuery = (queryKey, readPage) => ({
  queryKey,
  queryFn: ({ pageParam }) =>
    readPage({ cursor: pageParam ?? undefined, limit: PAGE_SIZE }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});

const search = (topic, filters) => api.post(`/${topic}/search`, filters);

export const searchQuery = (topic, filters) => ({
  ...pagedQuery([topic, "search", filters], (page) =>
    search(topic, { ...filters, ...page }),
  ),
  ...(filters.text && { gcTime: 0 }),
});

export const auditQuery = (filters) =>
  pagedQuery(["audit", filters], (page) =>
    api.get("/audit", { params: { ...filters, ...page } }),
  );

export const recordQuery = (topic, id) => ({
  queryKey: [topic, id, "record"],
  queryFn: () => api.get(`/${topic}/${id}`),
  enabled: Boolean(id),
});

export const wholeListQuery = (topic) => ({
  queryKey: [topic, "whole"],
  queryFn: () => getAllPages(`/${topic}`),
});

export const organisationQuery = {
  queryKey: ["me", "organisation"],
  queryFn: async () => (await api.get("/me")).organisation,
};

const hasAny = async (topic) =>
  (await search(topic, { limit: 1 })).items.length > 0;

const hasAssignedClinician = async () => {
  const { items } = await search("users", { text: "clinician", limit: 200 });
  return items.some(
    ({ role, unitIds }) => role === "clinician" && unitIds.length > 0,
  );
};

/** Which first steps are done; null once there is an order, which is the last of them. */
export const firstStepsQuery = {
  queryKey: ["firstSteps"],
  queryFn: async () => {
    if (await hasAny("orders")) return null;
    const [units, users, patients, medications] = await Promise.all([
      hasAny("units"),
      hasAssignedClinician(),
      hasAny("patients"),
      hasAny("medications"),
    ]);
    return { units, users, patients, medications };
  },
};

export const createRecord = (topic, fields) => api.post(`/${topic}`, fields);

export const changeRecord = (topic, id, changes) =>
  api.patch(`/${topic}/${id}`, changes);

export const changeOrganisation = (changes) =>
  api.patch("/organisation", changes);

export const replaceOrder = (id, order) =>
  api.post(`/orders/${id}/replace`, order);

export const cancelOrder = (id, body) => api.post(`/orders/${id}/cancel`, body);

const UPLOAD_TIMEOUT_MS = 120_000;

/** `picked` is the document picker's asset, which holds a `file` only in a browser. */
export const attachPdf = (protocolId, picked) => {
  const body = new FormData();
  const { uri, name } = picked;
  body.append("file", picked.file ?? { uri, name, type: "application/pdf" });
  return api.post(`/protocols/${protocolId}/pdf`, body, {
    headers: { "Content-Type": "multipart/form-data" },
    timeout: UPLOAD_TIMEOUT_MS,
  });
};

export const detachPdf = (protocolId) =>
  api.delete(`/protocols/${protocolId}/pdf`);
