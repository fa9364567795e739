import { z } from "zod";
import { testCodeChanges, testCodeForm } from "@bedside/rules/forms/testCode";
import { changedFields } from "../audit/changedFields.js";
import { insertRow, updateVersioned } from "../db/rows.js";
import { recordRoutes } from "../http/recordRoutes.js";
import { recordShape } from "../http/shapes.js";

export const createTestCode = async (write, fields) => {
  const test = await insertRow(write, "testCodes", fields);
  write.audit("testCode.create", "TestCode", test);
  write.changed("test-codes");
  return test;
};

const change = async (write, before, changes) => {
  const test = await updateVersioned(write, "testCodes", before.id, changes);
  write.audit("testCode.change", "TestCode", test, changedFields(before, test));
  write.changed("test-codes");
  return test;
};

export const testCodeRoutes = recordRoutes({
  path: "/test-codes",
  table: "testCodes",
  noun: "test code",
  form: testCodeForm,
  changes: testCodeChanges,
  shape: recordShape({
    code: z.string(),
    name: z.string(),
    tubeType: z.string(),
    volumeMl: z.number(),
  }),
  searchIn: ["name", "code"],
  create: createTestCode,
  change,
});
