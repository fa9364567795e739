import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readDecimal } from "./decimal.js";

test("numbers are read as people type them", () => {
  const cases = {
    "2,5": 2.5,
    " 0.125 ": 0.125,
    "0,125": 0.125,
    ".5": 0.5,
    "5.": 5,
    "１２": 12,
    "-3": -3,
    1000: 1000,
  };
  for (const [typed, value] of Object.entries(cases)) {
    assert.deepEqual(readDecimal(typed), { value }, typed);
  }
});

test("what could be misread is refused", () => {
  for (const typed of [
    "1,000",
    "25,000",
    "1,000.5",
    "1 000",
    "1e3",
    "0x10",
    "2..5",
    "½",
    "10²",
    "5 mg",
    "",
    "-",
  ]) {
    assert.ok(readDecimal(typed).problem, typed);
  }
  assert.match(readDecimal("1,000").problem, /1000 or 1\./);
});

test("a decimal comma reads as the point does, or is refused", () => {
  fc.assert(
    fc.property(
      fc.nat(99_999),
      fc.stringMatching(/^\d{1,5}$/),
      (whole, fraction) => {
        const exact = Number(`${whole}.${fraction}`);
        assert.equal(readDecimal(`${whole}.${fraction}`).value, exact);
        const { value, problem } = readDecimal(`${whole},${fraction}`);
        assert.ok(problem ? fraction.length === 3 : value === exact);
      },
    ),
    { seed: 1 },
  );
});

test("any text gives a finite number or a problem", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (typed) => {
      const { value, problem } = readDecimal(typed);
      assert.ok(problem || Number.isFinite(value));
    }),
    { seed: 2 },
  );
});
