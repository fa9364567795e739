import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { similarNameIds } from "./names.js";
import { checkWristband } from "./wristband.js";

const code = fc.stringMatching(/^[A-Za-z0-9-]{1,20}$/);
const matches = (stored, scan, scanAgeSeconds) =>
  !checkWristband(
    { wristbandCode: stored },
    { wristbandCode: scan, scanAgeSeconds },
  );

test("a wristband matches whatever a scanner puts around it", () => {
  const prefix = fc.constantFrom("", "]C0", "]d2", "\u001d", "]C1\u001d");
  const ending = fc.constantFrom("", "\r", "\n", "\r\n", "\t");
  fc.assert(
    fc.property(code, prefix, ending, (text, before, after) =>
      matches(text, before + text + after),
    ),
    { seed: 4 },
  );
});

test("and matches nothing else", () => {
  fc.assert(
    fc.property(
      code,
      code,
      (stored, scan) => matches(stored, scan) === (stored === scan),
    ),
    { seed: 5 },
  );
  assert.ok(!matches("00123", "123") && !matches("ab1", "AB1"));
});

test("a scan lasts ten minutes", () => {
  assert.ok(matches("A", "A", 600) && !matches("A", "A", 601));
});

test("patients who share a family name on one unit are marked", () => {
  const patients = [
    { id: 1, unitId: "a", name: "TRẦN, Minh" },
    { id: 2, unitId: "a", name: "Linh Tran" },
    { id: 3, unitId: "b", name: "TRAN, Bao" },
    { id: 4, unitId: "a", name: "OKAFOR, Minh" },
  ];
  assert.deepEqual([...similarNameIds([...patients, patients[3]])], [1, 2]);
});
