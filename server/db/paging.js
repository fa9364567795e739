import { sql } from "kysely";
import { z } from "zod";
import { id } from "@bedside/rules/forms/fields";

const MAX_PAGE_SIZE = 200;
const SIZE_PROBLEM = `Must be a whole number from 1 to ${MAX_PAGE_SIZE}.`;

export const pageQuery = z.object({
  cursor: id.optional(),
  limit: z.coerce
    .number(SIZE_PROBLEM)
    .int(SIZE_PROBLEM)
    .min(1, SIZE_PROBLEM)
    .max(MAX_PAGE_SIZE, SIZE_PROBLEM)
    .default(100),
});

export const pageOf = (item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export const wholeList = (items) => ({ items, next: null });

/**
 * Runs a query as one page, sorted by the `byName` column of `table` in any letter case,
 * then by its `by` columns, then by id.
 * The cursor is only the last row's id, so no name ever rides in a URL.
 */
export const readPage = async (
  query,
  { cursor, limit },
  { table, byName, by = [], descending = false },
) => {
  const columns = [...by, "id"].map((column) => sql.ref(`${table}.${column}`));
  if (byName) columns.unshift(sql`lower(${sql.ref(`${table}.${byName}`)})`);
  const sortKey = sql.join(columns);
  let page = query.limit(limit + 1);
  for (const column of columns) {
    page = page.orderBy(column, descending ? "desc" : "asc");
  }
  if (cursor) {
    page = page.where(
      sql`(${sortKey}) ${sql.raw(descending ? "<" : ">")}
          (select ${sortKey} from ${sql.table(table)} where id = ${cursor})`,
    );
  }
  const rows = await page.execute();
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? items.at(-1).id : null };
};
