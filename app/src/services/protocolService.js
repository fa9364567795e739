import api from "./api";

export const protocolQuery = (protocolId) => ({
  queryKey: ["protocols", protocolId, "view"],
  queryFn: () => api.get(`/protocols/${protocolId}`),
});

export const protocolPdfPath = (protocol) => `/protocols/${protocol.id}/pdf`;
