import { answersFor } from "@bedside/rules/entryValues";

/** Each row is `{patient, own, start, refusal}`, where `own` overrides the shared values. */
export const startBatch = ({ patients, draft }) => {
  const rows = draft
    ? draft.body.entries.map(({ patientId, values, start }) => ({
        patient: patients.find(({ id }) => id === patientId),
        own: values,
        start,
      }))
    : patients.map((patient) => ({ patient, own: {} }));
  return { step: "fill", shared: {}, rows, saved: [], draft, touched: false };
};

export const answersOf = (fields, shared, row) =>
  answersFor(fields, { ...shared, ...row.own });

const changeRow = (state, patientId, change) => ({
  ...state,
  touched: true,
  rows: state.rows.map((row) =>
    row.patient.id === patientId ? { ...row, ...change(row) } : row,
  ),
});

const ACTIONS = {
  share: (state, { values }) => ({
    ...state,
    touched: true,
    shared: { ...state.shared, ...values },
  }),
  adjust: (state, { patientId, values }) =>
    changeRow(state, patientId, ({ own }) => ({
      own: values ? { ...own, ...values } : {},
    })),
  start: (state, { patientId, start }) =>
    changeRow(state, patientId, () => ({ start })),
  drop: (state, { patientId }) => ({
    ...state,
    rows: state.rows.filter(({ patient }) => patient.id !== patientId),
  }),
  queued: (state) => ({ ...state, step: "queued" }),
  // Only the refused rows stay, so that trying again cannot document anyone twice.
  answered: (state, { items }) => {
    const rows = state.rows.map((row) => ({
      ...row,
      refusal: items.find(({ patientId }) => patientId === row.patient.id)
        ?.refusal,
    }));
    return {
      ...state,
      step: "outcome",
      saved: [...state.saved, ...rows.filter(({ refusal }) => !refusal)],
      rows: rows.filter(({ refusal }) => refusal),
    };
  },
  retry: (state) => ({ ...state, step: "fill" }),
};

export const batchReducer = (state, action) =>
  ACTIONS[action.type](state, action);
