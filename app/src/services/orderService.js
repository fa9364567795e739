import api from "./api";

export const acknowledgeOrder = (orderId) =>
  api.post(`/orders/${orderId}/acknowledge`);

export const completeOrder = (orderId) =>
  api.post(`/orders/${orderId}/complete`);
