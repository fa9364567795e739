import { dateText } from "@bedside/rules/time";

// 2 × 1 in
const TUBE_STOCK = {
  width: 406,
  height: 203,
  text: { x: 14, y: 9, width: 378 },
  barcode: { x: 0, y: 110, width: 406, height: 64 },
};

// 11 × 1 in, fed lengthwise. Its ends are left blank for the clasp.
const WRISTBAND_STOCK = {
  width: 2233,
  height: 203,
  lengthwise: true,
  text: { x: 600, y: 36, width: 520 },
  barcode: { x: 1130, y: 36, width: 520, height: 110 },
};

// An ID card, 3.375 × 2.125 in
const BADGE_STOCK = {
  width: 685,
  height: 431,
  text: { x: 36, y: 36, width: 613 },
  barcode: { x: 0, y: 240, width: 685, height: 150 },
};

const identifiers = ({ name, mrn, dob }, nameSize, size) => [
  { text: name, size: nameSize, bold: true },
  { text: `MRN ${mrn} · born ${dateText(dob)}`, size, whole: true },
];

export const tubeLabel = (patient, tube) => {
  const priority = { stat: "STAT · ", timed: "TIMED · " }[tube.priority] ?? "";
  return {
    stock: TUBE_STOCK,
    code: tube.labelCode,
    caption: true,
    lines: [
      ...identifiers(patient, 26, 20),
      { text: tube.test, size: 20 },
      {
        text: `${priority}${tube.type.name} · ${tube.volumeMl} mL`,
        size: 20,
        bold: true,
      },
    ],
  };
};

export const wristband = (patient) => ({
  stock: WRISTBAND_STOCK,
  code: patient.wristbandCode,
  caption: true,
  lines: identifiers(patient, 52, 34),
});

/** A badge's code co-signs doses, so it is not printed in a form that can be read and typed. */
export const staffBadge = (organisation, user, badgeCode) => ({
  stock: BADGE_STOCK,
  code: badgeCode,
  lines: [
    { text: organisation.name, size: 32 },
    { text: user.displayName, size: 60, bold: true },
    { text: user.role.toUpperCase(), size: 36 },
  ],
});
