import { uniqueCode } from "./ward.js";

// Builds HL7 v2 messages about invented people.

/** `segment("PID", {3: "123"})` is `PID|||123`. */
export const segment = (name, fields) => {
  const line = [name];
  for (const [at, value] of Object.entries(fields)) line[at] = value;
  return Array.from(line, (value) => value ?? "").join("|");
};

/** An instant as HL7 writes it, in UTC. */
export const stamp = (instant) =>
  `${new Date(instant).toISOString().replace(/\D/g, "").slice(0, 14)}+0000`;

/** `header` overrides fields of MSH by their numbers. */
export const message = (type, segments, header = {}) => {
  const fields = {
    ...{ 2: "^~\\&", 3: "EHR", 4: "St Elmo", 7: stamp(Date.now()), 9: type },
    ...{ 10: uniqueCode("C"), 11: "P", 12: "2.5.1", ...header },
  };
  const shifted = Object.entries(fields).map(([at, value]) => [at - 1, value]);
  return [
    segment("MSH", Object.fromEntries(shifted)),
    ...segments.flat(),
    "",
  ].join("\r");
};

export const person = (fields) => ({
  mrn: uniqueCode("H"),
  name: "Varga^Ilse",
  dob: "19610409",
  ...fields,
});

export const pid = ({ mrn, name, dob }) =>
  segment("PID", { 1: 1, 3: `${mrn}^^^ELMO^MR`, 5: name, 7: dob, 8: "F" });

export const adt = (event, who, location, more = [], visit) =>
  message(`ADT^${event}`, [
    pid(who),
    segment("PV1", { 2: "I", 3: location, 19: visit }),
    ...more,
  ]);

export const obx = (fields) =>
  segment("OBX", {
    ...{
      2: "NM",
      3: "K^Potassium",
      5: "4.1",
      6: "mmol/L",
      7: "3.5-5.1",
      11: "F",
    },
    ...fields,
  });

export const oru = (
  who,
  observations,
  { placer, filler = uniqueCode("F"), header } = {},
) =>
  message(
    "ORU^R01",
    [
      pid(who),
      segment("OBR", { 2: placer, 3: filler, 4: "BMP^Metabolic panel" }),
      observations,
    ],
    header,
  );

export const labOrder = ({
  control = "NW",
  placer,
  filler,
  test = "BMP",
  timing,
  label,
}) => [
  segment("ORC", { 1: control, 2: placer, 3: filler }),
  ...(timing ? [segment("TQ1", timing)] : []),
  segment("OBR", { 2: placer, 3: filler, 4: test }),
  ...(label ? [segment("SPM", { 2: `^${label}` })] : []),
];

export const oml = (who, ...orders) =>
  message("OML^O21", [pid(who), ...orders.map(labOrder)]);

export const prescription = ({
  control = "NW",
  placer,
  drug,
  give,
  timing,
  route = "PO",
}) => [
  segment("ORC", { 1: control, 2: placer }),
  segment("RXE", { 2: drug, 3: "50", 5: "mg", ...give }),
  segment("TQ1", { 3: "Q12H", ...timing }),
  segment("RXR", { 1: route }),
];

export const rde = (who, ...orders) =>
  message("RDE^O11", [pid(who), ...orders.map(prescription)]);
