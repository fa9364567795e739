import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { medicationForm } from "./forms/medication.js";
import { checkDigit, gs1Date } from "./gs1.js";
import { expiryOf, isPackOf, readPack } from "./packs.js";

const GS = "\u001d";
const GTIN = "00300694200305";
const digits = (count) => fc.stringMatching(new RegExp(`^\\d{${count}}$`));
const withCheck = (body) => body + checkDigit(body);

const formsOf = (gtin) => [
  gtin,
  gtin.slice(1),
  gtin.slice(2),
  `]E0${gtin.slice(1)}\r\n`,
  `]e001${gtin}`,
  `]C101${gtin}1739063010AB17`,
  `${GS}01${gtin}21S1${GS}1739063010L${GS}`,
  `]d210LOT${GS}01${gtin}`,
  `(01)${gtin}(17)390630(10)A`,
  `https://id.example/x/01/${gtin}/10/A%2FB?17=390630&utm=1#top`,
];

test("an NDC in any layout matches its own pack in every form, and no other", () => {
  const layout = fc.constantFrom([4, 8], [5, 8], [5, 9]);
  fc.assert(
    fc.property(
      digits(10),
      digits(10),
      layout,
      (ndc, other, [first, second]) => {
        const barcode = [
          ndc.slice(0, first),
          ndc.slice(first, second),
          ndc.slice(second),
        ].join("-");
        const matches = (packNdc) =>
          formsOf(withCheck(`003${packNdc}`)).map((scan) =>
            isPackOf(scan, { barcode }),
          );
        assert.ok(matches(ndc).every(Boolean));
        assert.equal(matches(other).some(Boolean), ndc === other);
      },
    ),
    { seed: 21 },
  );
});

test("one misread digit never matches", () => {
  fc.assert(
    fc.property(
      digits(13),
      fc.nat(13),
      fc.integer({ min: 1, max: 9 }),
      (body, at, shift) => {
        const gtin = withCheck(body);
        const misread =
          gtin.slice(0, at) +
          ((Number(gtin[at]) + shift) % 10) +
          gtin.slice(at + 1);
        return [misread, `01${misread}`].every(
          (scan) => !isPackOf(scan, { barcode: gtin }),
        );
      },
    ),
    { seed: 22 },
  );
});

test("lot and expiry are read in any order, whatever the lot holds", () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[A-Za-z0-9-]{1,20}$/),
      fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
      (lot, order) => {
        const fields = [
          `01${GTIN}`,
          "17310630",
          `10${lot}${GS}`,
          `2117200101${GS}`,
        ];
        const pack = readPack(order.map((at) => fields[at]).join(""));
        assert.deepEqual(
          [pack.product, pack.lot, expiryOf(pack, "2027-01-06T08:00").date],
          [GTIN, lot, "2031-06-30"],
        );
      },
    ),
    { seed: 23 },
  );
});

test("any text is read without an error", () => {
  const start = fc.constantFrom(
    "",
    "01",
    "(01)",
    `01${GTIN}`,
    `https://a/01/${GTIN}/10/%`,
  );
  fc.assert(
    fc.property(start, fc.string(), (before, rest) => {
      const pack = readPack(before + rest);
      return (
        typeof pack.product === "string" &&
        Boolean(expiryOf(pack, "2027-01-06T08:00"))
      );
    }),
    { seed: 24 },
  );
});

test("a hospital's own code matches exactly, and a broken GS1 code not at all", () => {
  assert.ok(
    isPackOf("]C0RX-0012\n", { barcode: "A", otherBarcodes: ["RX-0012"] }),
  );
  for (const [scan, barcode] of [
    ["123", "00123"],
    ["rx1", "RX1"],
    [`01${GTIN}2`, GTIN],
    [`01${GTIN}1721030017390300`, GTIN],
    [withCheck("1030069420030"), GTIN],
  ])
    assert.ok(!isPackOf(scan, { barcode }), scan);
  assert.ok(isPackOf(withCheck("1030069420030"), { barcode: "0069-4200-30" }));
});

test("expiry dates follow GS1's rules", () => {
  const cases = {
    210300: "2021-03-31",
    240229: "2024-02-29",
    770101: "2077-01-01",
    780101: "1978-01-01",
    210229: null,
    281340: null,
    200132: null,
  };
  for (const [text, date] of Object.entries(cases))
    assert.equal(gs1Date(text, 2027), date);
  const expiry = (field, wallTime) =>
    expiryOf(readPack(`01${GTIN}${field}`), wallTime);
  assert.equal(expiry("17270100", "2027-01-31T23:59").expired, false);
  assert.equal(expiry("17270100", "2027-02-01T00:00").expired, true);
  assert.equal(expiry("70032701060800", "2027-01-06T08:00").expired, false);
  assert.equal(expiry("70032701060800", "2027-01-06T08:01").expired, true);
  assert.deepEqual(expiry("17281340", "2027-01-06T08:00"), {
    unreadable: true,
  });
  assert.deepEqual(expiry("10L17200101", "2027-01-06T08:00"), {});
});

test("the formulary keeps a scan's product, and refuses an ambiguous NDC", () => {
  const parse = (barcode) =>
    medicationForm.safeParse({ name: "A", strength: "1 mg", barcode });
  assert.equal(parse(`]d201${GTIN}1739063010L1`).data.barcode, GTIN);
  assert.ok(isPackOf(GTIN, parse("00069-4200-30").data));
  assert.match(parse("00378-0018-01").error.message, /several packs/);
});
