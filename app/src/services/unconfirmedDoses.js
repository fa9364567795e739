import { create } from "zustand";
import useMe from "../hooks/useMe";

export const NOT_CONFIRMED = "Not confirmed. Do not give again";

const useStore = create(() => ({}));

/**
 * The dose that this user sent for a patient and got no verdict on. It outlives the flow's
 * screen, so that the MAR keeps saying so until it is settled.
 */
export const useUnconfirmedDose = (patientId) => {
  const slot = `${useMe().user.id} ${patientId}`;
  const request = useStore((requests) => requests[slot]);
  return [request, (next) => useStore.setState({ [slot]: next })];
};
