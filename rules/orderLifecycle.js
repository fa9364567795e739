export const OPEN_ORDER_STATUSES = ["new", "acknowledged", "active"];

const TRANSITIONS = {
  // A clinician has read it.
  acknowledge: { from: ["new"], to: "acknowledged" },
  // Work on it has begun, such as its first dose.
  start: { from: ["acknowledged"], to: "active" },
  // A clinician says that it is done.
  complete: { from: ["acknowledged", "active"], to: "completed" },
  // Nothing is left to do: its tube is drawn, or its last dose is recorded.
  fulfil: { from: OPEN_ORDER_STATUSES, to: "completed" },
  // What fulfilled it was undone: a redraw, or a dose entered in error.
  reopen: { from: ["completed"], to: "active" },
  cancel: { from: OPEN_ORDER_STATUSES, to: "cancelled" },
};

export const isOpenOrder = (status) => OPEN_ORDER_STATUSES.includes(status);

/** The status that a transition leads to, or null where it does not apply. */
export const statusAfter = (status, transition) => {
  const { from, to } = TRANSITIONS[transition];
  return from.includes(status) ? to : null;
};
