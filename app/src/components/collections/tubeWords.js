export const tubeTitle = ({ type, volumeMl }) =>
  `${type.name} · ${volumeMl} mL`;

export const inversionsText = ({ inversions }) => {
  if (inversions === 0) return "do not invert";
  return inversions === 1 ? "invert once" : `invert ${inversions} times`;
};

/** What the catalogue says about a tube, or that it says nothing. */
export const handlingText = (type) =>
  type.additive
    ? `${type.additive} · ${inversionsText(type)}`
    : "Not in the tube catalogue";

export const CHECK_WORDS = {
  patient: "wristband",
  label: "label",
  discharged: "discharged patient",
  "order-ended": "cancelled order",
  "already-recorded": "already recorded",
  tube: "tube type",
  volume: "volume",
};
