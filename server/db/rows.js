import { sql } from "kysely";
import { v7 } from "uuid";
import { Refusal } from "@bedside/rules/refusals";

/** Ids grow with time, so they index well and sort in the order they were made. */
export const newId = () => v7();

/** A value for a jsonb column. Left alone, pg would send a list as a PostgreSQL array. */
export const json = (value) => sql`${JSON.stringify(value)}::text::jsonb`;

/** `column = any(ids)`: one statement, whatever the number of ids. */
export const isAnyOf = (column, ids) =>
  sql`${sql.ref(column)} = any(${ids}::uuid[])`;

export const AHEAD_MARK = "/* ahead */";

/** Runs a statement whose result is not needed. In a transaction it takes no round trip of its own. */
export const sendAhead = (db, statement) =>
  (db.isTransaction
    ? sql`${sql.raw(AHEAD_MARK)} ${statement}`
    : statement
  ).execute(db);

/** Inserts one row into the write's organisation and returns it. */
export const insertRow = (write, table, values) =>
  write.db
    .insertInto(table)
    .values({ id: newId(), orgId: write.orgId, ...values })
    .returningAll()
    .executeTakeFirstOrThrow();

export const updateRow = (write, table, id, changes) =>
  write.db
    .updateTable(table)
    .set(changes)
    .where("id", "=", id)
    .where("orgId", "=", write.orgId)
    .returningAll()
    .executeTakeFirstOrThrow();

/** Starts a query on the rows of a table that belong to the caller's organisation. */
export const ownRows = ({ db, orgId }, table) =>
  db.selectFrom(table).where(`${table}.orgId`, "=", orgId);

/** Loads a row of this organisation. `field` names the input that held its id. */
export const requireRow = async (context, table, id, field = "id") => {
  const row = await ownRows(context, table)
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  if (!row) throw unknownId(field);
  return row;
};

export const requireIds = async (context, table, ids, field) => {
  if (!ids?.length) return;
  const rows = await ownRows(context, table)
    .select("id")
    .where(isAnyOf("id", ids))
    .execute();
  if (rows.length < new Set(ids).size) throw unknownId(field);
};

export const unknownId = (field) =>
  field === "id"
    ? new Refusal("not-found", "No record has this id.", { field })
    : Refusal.ofField(field, "No record has this id.", "not-found");

/** Saves an admin's edit, unless the record changed after the `version` that they saw. */
export const updateVersioned = async (
  write,
  table,
  id,
  { version, ...changes },
) => {
  const saved = await updateRow(write, table, id, {
    ...changes,
    version: sql`version + 1`,
  });
  if (version !== undefined && saved.version !== version + 1) {
    throw new Refusal("stale");
  }
  return saved;
};
