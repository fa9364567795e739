import api from "./api";
import { pagedQuery } from "./recordService";

export const resultQuery = (id) => ({
  queryKey: ["results", id],
  queryFn: () => api.get(`/results/${id}`),
});

export const resultListQuery = (only) =>
  pagedQuery(["results", "list", only ?? "all"], (page) =>
    api.get("/results", { params: { ...page, only } }),
  );

export const enterReport = (report) => api.post("/results/report", report);

export const withdrawResult = (id, body) =>
  api.post(`/results/${id}/withdraw`, body);

/** `action` is own, close, hand-back or send. It applies to all of the results, or to none. */
export const actOnCriticals = (action, [id, ...withIds], body) =>
  api.post(`/critical-results/${id}/${action}`, { ...body, withIds });

export const labOrdersQuery = (patientId) => ({
  queryKey: ["patients", patientId, "labOrders"],
  queryFn: async () => {
    const { items } = await api.post("/orders/search", { patientId });
    return items.filter(({ kind }) => kind === "lab");
  },
});
