import { isDeepStrictEqual } from "node:util";

const UNAUDITED = ["version", "badgeHash"];

/** `{field: {from, to}}` for an edit's audit row, so that no earlier value is lost. */
export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.keys(after)
      .filter((field) => !UNAUDITED.includes(field))
      .filter((field) => !isDeepStrictEqual(before[field], after[field]))
      .map((field) => [field, { from: before[field], to: after[field] }]),
  );
