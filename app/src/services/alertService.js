import { MINUTE } from "@bedside/rules/time";
import api from "./api";
import { pagedQuery } from "./recordService";

/** Pushes keep it fresh, so the banner on each new screen need not ask again. */
export const alertSummaryQuery = {
  queryKey: ["alerts", "summary"],
  queryFn: () => api.get("/alerts/summary"),
  staleTime: MINUTE,
};

export const alertFeedQuery = pagedQuery(["alerts", "feed"], (params) =>
  api.get("/alerts", { params }),
);

export const markAlertRead = (id) => api.patch(`/alerts/${id}`, { read: true });

export const markAllAlertsRead = () => api.post("/alerts/read-all");

export const alertSettingsQuery = {
  queryKey: ["alertSettings"],
  queryFn: () => api.get("/alert-settings"),
};

export const saveAlertSettings = (body) => api.put("/alert-settings", body);

export const sendPushToken = (token, replaces) =>
  api.post("/push-tokens", { token, replaces });

export const coverageQuery = {
  queryKey: ["coverage", "now"],
  queryFn: () => api.get("/coverage"),
};

export const sendTestAlert = (unitId) => api.post("/test-alerts", { unitId });

export const testAlertQuery = (id) => ({
  queryKey: ["coverage", "test", id],
  queryFn: () => api.get(`/test-alerts/${id}`),
});

export const escalationQuery = {
  queryKey: ["escalation"],
  queryFn: () => api.get("/escalation"),
  gcTime: 0,
};

export const saveEscalation = (body) => api.put("/escalation", body);
