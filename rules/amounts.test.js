import assert from "node:assert/strict";
import { test } from "node:test";
import Big from "big.js";
import fc from "fast-check";
import { amountText, checkAmount, measureOut } from "./amounts.js";

test("amounts are written so that they cannot be misread", () => {
  const cases = [
    [0.5, "MG", "0.5 mg"],
    [5.0, "U", "5 units"],
    [1, "iu", "1 unit"],
    [75, "µg", "75 mcg"],
    [1e-7, "ml", "0.0000001 mL"],
    [2, "puffs", "2 puffs"],
  ];
  for (const [amount, unit, text] of cases)
    assert.equal(amountText(amount, unit), text);
});

test("what to measure out is shown only when it is certain", () => {
  const cases = [
    [50, "mg", "25 mg tablet", "2 × 25 mg tablets"],
    [12.5, "mg", "25mg tab", "½ × 25 mg tablet"],
    [0.3, "mg", "100 mcg tablet", "3 × 100 mcg tablets"],
    [1, "g", "500 mg capsule", "2 × 500 mg capsules"],
    [25, "mg", "10 mg/mL", "2.5 mL"],
    [250, "mg", "125 mg per 5 mL", "10 mL"],
    [50, "mcg", ".05 mg/1 mL", "1 mL"],
    [12.5, "mg", "25 mg capsule"],
    [12.5, "mg", "25 mg ER tablet"],
    [10, "mg", "25 mg tablet"],
    [5, "mg", "5 mg/325 mg"],
    [5, "mg", "5 mg; 325 mg"],
    [5000, "units", "5,000 units/mL"],
    [10, "mg", "3 mg/mL"],
    [20, "mEq", "600 mg"],
    [25, "mcg", "25 mcg/hour"],
    [25, "mcg", "25 mcg per hour"],
    [10, "mL", "0.9%"],
    [5, "mg", "0 mg"],
  ];
  for (const [amount, unit, strength, text] of cases) {
    assert.equal(
      measureOut(amount, unit, { name: "Drug", strength })?.text,
      text,
      strength,
    );
  }
  for (const name of ["Insulin glargine", "Humalog"]) {
    assert.equal(
      measureOut(12, "units", { name, strength: "100 units/mL" }),
      null,
    );
  }
});

test("a volume holds exactly the amount", () => {
  const positive = fc.integer({ min: 1, max: 400 });
  fc.assert(
    fc.property(
      positive,
      positive,
      fc.constantFrom(1, 2, 5, 100),
      (tenths, milligrams, millilitres) => {
        const measure = measureOut(tenths / 10, "mg", {
          name: "Drug",
          strength: `${milligrams} mg/${millilitres} mL`,
        });
        return (
          !measure ||
          Big(measure.text.split(" ")[0])
            .times(milligrams)
            .eq(Big(tenths / 10).times(millilitres))
        );
      },
    ),
    { seed: 31, numRuns: 500 },
  );
});

test("any strength gives a measure or none", () => {
  fc.assert(
    fc.property(
      fc.stringMatching(
        /^[\d., ]{0,6}(mg|g|%|units)? ?(\/|per)? ?[\d.]{0,3} ?(mL|tab)?$/,
      ),
      (strength) =>
        !/NaN|Infinity|undefined/.test(
          measureOut(5, "mg", { name: "Drug", strength })?.text ?? "",
        ),
    ),
    { seed: 32, numRuns: 500 },
  );
});

test("only the ordered amount passes without a note, and never more", () => {
  const thousandths = fc.integer({ min: -20, max: 260 });
  fc.assert(
    fc.property(
      thousandths,
      fc.constantFrom(undefined, "why"),
      (given, note) => {
        const passes = !checkAmount(
          { dose: 0.125, doseUnit: "mg" },
          { givenAmount: given / 1000, note },
        );
        return (
          passes ===
          (given === 125 || (given > 0 && given < 125 && Boolean(note)))
        );
      },
    ),
    {
      seed: 33,
      examples: [
        [125, undefined],
        [126, "why"],
        [124, undefined],
        [0, "why"],
      ],
    },
  );
});
