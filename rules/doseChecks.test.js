import assert from "node:assert/strict";
import { test } from "node:test";
import { doseCautions } from "./doseCautions.js";
import { doseFailures } from "./doseChecks.js";
import { dayTotalText } from "./doseHistory.js";
import { dosesForPack } from "./medPass.js";
import { doseTimes, isOverdue } from "./schedule.js";
import { HOUR, MINUTE, ms, wallClock } from "./time.js";

const NOW = ms("2027-01-06T08:00Z");
const at = (minutes) => NOW + minutes * MINUTE;
const GTIN = "00300694200305";
const drug = {
  id: "m",
  name: "Morphine sulfate",
  barcode: GTIN,
  watchResults: ["Potassium"],
};
const anOrder = (fields) => ({
  id: "o",
  medicationId: "m",
  medication: drug,
  status: "active",
  dose: 5,
  doseUnit: "mg",
  frequencyHours: 12,
  startAt: at(-720),
  ...fields,
});
const slot = (minutes, fields) => ({
  id: `d${minutes}`,
  medOrderId: "o",
  status: "due",
  scheduledAt: at(minutes),
  ...fields,
});
const given = (minutes, fields) =>
  slot(minutes, {
    status: "given",
    givenAt: at(minutes),
    recordedAt: at(minutes),
    recordedBy: "u",
    givenAmount: 5,
    ...fields,
  });

const situation = ({
  patient,
  order: fields,
  dose = slot(0),
  orders = [],
  items = [],
  results = [],
  pendingLevels = [],
  now = NOW,
  timeZone = "UTC",
}) => {
  const order = anOrder(fields);
  const mar = {
    patient: { wristbandCode: "W1", allergies: [], ...patient },
    orders: [order, ...orders],
    items,
    results,
    pendingLevels,
  };
  return { mar, order, dose: order.prn ? undefined : dose, now, timeZone };
};
const failed = ({ attempt, ...facts }) =>
  doseFailures(situation(facts), {
    wristbandCode: "W1",
    barcode: GTIN,
    givenAmount: 5,
    giverId: "me",
    ...attempt,
  })
    .map(({ check }) => check)
    .join();
const cautioned = (facts) =>
  doseCautions(situation(facts))
    .map(({ caution }) => caution)
    .join();

const table = (name, judge, cases) =>
  test(name, () => {
    for (const [expected, facts] of cases)
      assert.equal(judge(facts), expected, JSON.stringify(facts));
  });

const highAlert = { medication: { ...drug, highAlert: true } };
const witness = { id: "you", active: true, canCosign: true };
const expiring = { barcode: `01${GTIN}17270105` };

table("each check, on both sides", failed, [
  ["", {}],
  ["patient", { attempt: { wristbandCode: "w1" } }],
  ["", { attempt: { scanAgeSeconds: 600 } }],
  ["patient", { attempt: { scanAgeSeconds: 601 } }],
  ["", { attempt: { otherPacks: [GTIN.slice(2)] } }],
  ["medication", { attempt: { otherPacks: ["OTHER"] } }],
  ["expired", { attempt: { otherPacks: [expiring.barcode] } }],
  ["expired", { attempt: expiring }],
  ["", { attempt: expiring, timeZone: "Pacific/Honolulu" }],
  [
    "allergy",
    {
      patient: { allergies: ["morphine"] },
      attempt: { scanOverride: true, note: "x" },
    },
  ],
  ["", { order: { endAt: NOW } }],
  ["order-ended", { order: { endAt: NOW - 1 } }],
  ["already-recorded", { order: { status: "completed" }, dose: given(0) }],
  [
    "already-recorded",
    { order: { prn: true, frequencyHours: 0 }, items: [given(-600)] },
  ],
  ["not-acknowledged", { order: { status: "new" } }],
  ["", { now: NOW + HOUR }],
  ["time", { now: NOW + HOUR + 1 }],
  ["", { now: NOW - HOUR }],
  ["time", { now: NOW - HOUR - 1 }],
  ["time", { now: at(90), attempt: { scanOverride: true } }],
  ["time", { now: at(90), attempt: { note: "x" } }],
  ["", { now: at(90), attempt: { scanOverride: true, note: "x" } }],
  ["", { now: at(500), order: { prn: true } }],
  ["time", { order: { prn: true, startAt: at(61) } }],
  ["cosign", { order: highAlert }],
  ["", { order: highAlert, attempt: { cosigner: witness } }],
  ...[{ id: "me" }, { active: false }, { canCosign: false }].map((flaw) => [
    "cosign",
    { order: highAlert, attempt: { cosigner: { ...witness, ...flaw } } },
  ]),
  [
    "patient,medication,allergy,discharged,order-ended,already-recorded,expired,amount,time,cosign",
    {
      patient: { allergies: ["opioids"], status: "discharged" },
      order: { ...highAlert, status: "cancelled" },
      dose: given(-90),
      attempt: {
        wristbandCode: "X",
        barcode: "X",
        otherPacks: [expiring.barcode],
        givenAmount: 50,
      },
    },
  ],
]);

const otherOrder = anOrder({
  id: "p",
  medicationId: "n",
  medication: { id: "n", name: "Oramorph" },
});
const elsewhere = (minutes) => ({
  orders: [otherOrder],
  items: [given(minutes, { medOrderId: "p" })],
});
const potassium = (critical, name = "POTASSIUM") => ({
  name,
  value: "6.4",
  unit: "mmol/L",
  critical,
  resultedAt: NOW,
});
const level = (minutes) => ({
  pendingLevels: [{ medOrderId: "o", test: "Level", dueAt: at(minutes) }],
});
const prn = { prn: true, frequencyHours: 4 };

table("each caution, on both sides", cautioned, [
  ["prn-interval", { order: prn, items: [given(-239)] }],
  ["prn-interval", { order: prn, items: [given(-5)] }],
  ["", { order: prn, items: [given(-240)] }],
  ["recent-dose", elsewhere(-119)],
  ["", elsewhere(-120)],
  ["recent-dose", { ...elsewhere(-119), order: { frequencyHours: 0 } }],
  ["recent-dose", { order: { frequencyHours: 1 }, items: [given(-29)] }],
  ["", { order: { frequencyHours: 1 }, items: [given(-30)] }],
  ["related-allergy", { patient: { allergies: ["Codeine"] } }],
  ["", { patient: { allergies: ["Sulfa"] } }],
  ["critical-result", { results: [potassium(true)] }],
  ["", { results: [potassium(false), potassium(true)] }],
  [
    "critical-result",
    {
      results: [potassium(true, "Potassium [Moles/volume] in Serum or Plasma")],
    },
  ],
  [
    "critical-result",
    {
      results: [
        potassium(false, "Potassium (urine)"),
        potassium(true, "Serum potassium"),
      ],
    },
  ],
  ["level-pending", level(0)],
  ["level-pending", { ...level(-30), now: at(-55) }],
  ["level-pending", level(-719)],
  ["", level(-720)],
  ["", level(1)],
  ["level-pending", { ...level(-2000), order: { startAt: NOW } }],
]);

test("the day's total spans orders and units, and never adds unlike things", () => {
  const combination = anOrder({
    id: "c",
    medicationId: "c",
    doseUnit: "tab",
    medication: { id: "c", name: "Morphine/naloxone" },
  });
  const { mar, order } = situation({
    orders: [{ ...otherOrder, doseUnit: "mcg" }, combination],
    items: [
      given(-1440),
      given(-60, { givenAmount: 0.1 }),
      given(-90, { medOrderId: "p", givenAmount: 200 }),
      given(-9, { medOrderId: "c", givenAmount: 2 }),
    ],
  });
  assert.equal(
    dayTotalText(mar, order, NOW),
    "0.3 mg + 2 tablets of Morphine/naloxone",
  );
});

table(
  "a pack finds its dose",
  ({ scan = GTIN, ...facts }) =>
    dosesForPack(situation(facts).mar, scan, NOW)
      .map(({ order, dose }) => dose?.id ?? order.id)
      .join(),
  [
    ["d10", { items: [slot(-710), slot(10), slot(730)] }],
    ["d-300", { items: [slot(-300), slot(420)] }],
    ["d-400,d320", { items: [slot(-400), slot(320)] }],
    ["d-10", { items: [slot(-730), given(-10), slot(710)] }],
    ["d30", { items: [given(-30), slot(30)] }],
    ["d40", { items: [given(-20), slot(40)] }],
    ["d100", { items: [given(-620), slot(100)] }],
    ["d0,p", { items: [slot(0)], orders: [anOrder({ id: "p", prn: true })] }],
    ["p", { items: [slot(300)], orders: [anOrder({ id: "p", prn: true })] }],
    [
      "d0",
      { items: [slot(0)], orders: [anOrder({ id: "p", status: "cancelled" })] },
    ],
    ["", { items: [slot(0)], scan: "OTHER" }],
  ],
);

test("doses keep their interval over midnight and both daylight-saving changes", () => {
  const clocks = (startAt) =>
    doseTimes(
      { startAt, frequencyHours: 4 },
      { from: 0, until: Infinity, limit: 3 },
    ).map((time) => wallClock(time, "America/New_York").slice(8));
  assert.deepEqual(clocks("2027-03-13T20:00-05:00"), [
    "13T20:00",
    "14T00:00",
    "14T05:00",
  ]);
  assert.deepEqual(clocks("2027-11-06T20:00-04:00"), [
    "06T20:00",
    "07T00:00",
    "07T03:00",
  ]);
  for (const [check, scheduledAt, now] of [
    ["", "2027-01-05T23:30-05:00", "2027-01-06T00:30-05:00"],
    ["", "2027-03-14T01:30-05:00", "2027-03-14T03:30-04:00"],
    ["time", "2027-11-07T01:15-04:00", "2027-11-07T01:16-05:00"],
  ]) {
    const dose = slot(0, { scheduledAt });
    assert.equal(failed({ dose, now, timeZone: "America/New_York" }), check);
    assert.equal(isOverdue(dose, now), check === "time");
  }
});

test("0 hours means once, and no dose falls at the end", () => {
  const count = (fields) =>
    doseTimes(
      { startAt: NOW, ...fields },
      { from: 0, until: at(9000), limit: 99 },
    ).length;
  assert.equal(count({ frequencyHours: 0 }), 1);
  assert.equal(count({ frequencyHours: 8, endAt: at(1440) }), 3);
  assert.equal(count({ frequencyHours: 8, prn: true }), 0);
});
