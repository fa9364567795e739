/**
 * One patient's med pass. `target` is the dose in hand, as `{medOrderId, doseId}`; `chosen` is
 * the one picked on the MAR before any scan; `block` is a scan or a submit that was refused.
 */
const NOTHING_IN_HAND = {
  packs: [],
  target: null,
  choices: null,
  details: {},
  signature: null,
  panel: null,
  block: null,
};

export const startPass = ({ wristband = null, medOrderId, doseId }) => ({
  ...NOTHING_IN_HAND,
  wristband,
  chosen: medOrderId || doseId ? { medOrderId, doseId } : null,
  lastGiven: null,
});

const ACTIONS = {
  wristbandScanned: (pass, { scan }) => ({ ...pass, wristband: scan }),
  patientLeft: (pass) => ({
    ...pass,
    wristband: null,
    signature: null,
    panel: null,
  }),
  packScanned: (pass, { scan, targets }) => ({
    ...pass,
    packs: [scan],
    ...(targets.length === 1 ? { target: targets[0] } : { choices: targets }),
  }),
  doseChosen: (pass, { target }) => ({ ...pass, target, choices: null }),
  packAdded: (pass, { scan, isLast }) => ({
    ...pass,
    packs: [...pass.packs, scan],
    panel: isLast ? null : pass.panel,
  }),
  typed: (pass, { details }) => ({
    ...pass,
    details: { ...pass.details, ...details },
    // The co-signer witnessed one amount.
    signature: "givenAmount" in details ? null : pass.signature,
  }),
  panelShown: (pass, { panel }) => ({ ...pass, panel }),
  signed: (pass, { signature }) => ({ ...pass, signature, panel: null }),
  blocked: (pass, { block }) => ({ ...pass, block }),
  unblocked: (pass) => ({ ...pass, block: null }),
  // An inline sign-in works only once.
  refused: (pass) => ({ ...pass, signature: null }),
  putDown: (pass) => ({ ...pass, ...NOTHING_IN_HAND }),
  given: (pass, { summary, at }) => ({
    ...pass,
    ...NOTHING_IN_HAND,
    chosen: null,
    lastGiven: { summary, at, codes: pass.packs.map(({ code }) => code) },
  }),
};

export const passReducer = (pass, action) => ACTIONS[action.type](pass, action);
