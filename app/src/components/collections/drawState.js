/**
 * What a visit remembers. `wristband` and `label` are scans; `chosen` is the label code of a
 * tube picked out of order; `entry` is a refused confirmation, kept to be corrected;
 * `justDrawn` is the last label collected, and when.
 */
export const NEW_DRAW = {
  wristband: null,
  chosen: null,
  label: null,
  refusal: null,
  entry: null,
  justDrawn: null,
  left: false,
};

const CHANGES = {
  wristbandAccepted: ({ wristband }) => ({ wristband, left: false }),
  tubeChosen: ({ labelCode }) => ({ chosen: labelCode }),
  labelAccepted: ({ label, labelCode }) => ({
    label,
    chosen: labelCode,
    refusal: null,
    entry: null,
  }),
  collected: ({ justDrawn }) => ({ justDrawn, label: null, chosen: null }),
  refused: ({ refusal }, { wristband, label }) => ({
    refusal,
    entry: refusal.entry,
    // After a wrong wristband, nothing proves who is in the bed.
    wristband: refusal.check === "patient" ? null : wristband,
    // A wrong type or volume is put right without another scan.
    label: ["tube", "volume"].includes(refusal.check) ? label : null,
  }),
  explained: ({ attempt, verdict }, { refusal }) =>
    refusal?.attempt === attempt && refusal.check === verdict.check
      ? {
          refusal: {
            ...refusal,
            message: verdict.message,
            otherPatient: verdict.otherPatient,
          },
        }
      : {},
  resumed: () => ({ refusal: null }),
  labelDropped: () => ({ label: null }),
  leftPatient: (_, { wristband, left }) => ({
    wristband: null,
    label: null,
    left: left || Boolean(wristband),
  }),
};

export const drawReducer = (state, action) => ({
  ...state,
  ...CHANGES[action.type](action, state),
});
