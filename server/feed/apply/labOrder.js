import { sql } from "kysely";
import { ownRows } from "../../db/rows.js";
import { intervalHours } from "../hl7/timing.js";
import { Hold, instantOrHold } from "./Hold.js";

export const findTest = (context, { testCodes }) =>
  ownRows(context, "testCodes")
    .selectAll()
    .where(sql`lower(code) = any(${testCodes})`)
    .orderBy(sql`array_position(${testCodes}, lower(code))`)
    .executeTakeFirst();

/** A lab order's fields for `orderForm`: one set for each of its labels. */
export const labOrderFields = async (write, order) => {
  const test = await findTest(write, order);
  if (!test) {
    throw new Hold(
      "test",
      `The table of test codes lacks "${order.sentCode}".`,
    );
  }
  const { labels, priority, due, pattern } = order.terms;
  if (pattern && intervalHours(pattern) !== 0) {
    throw new Hold(
      "timing",
      `It repeats (${pattern}). Each draw needs its own order.`,
    );
  }
  const dueAt = (instantOrHold(write, due) ?? write.now).toISOString();
  return labels.map((labelCode) => ({
    kind: "lab",
    text: [test.name, ...order.notes].join(". "),
    specimenOrder: {
      test: test.name,
      tubeType: test.tubeType,
      volumeMl: test.volumeMl,
      ...{ dueAt, labelCode, priority },
    },
  }));
};
