import { sql } from "kysely";
import { optional, text } from "@bedside/rules/forms/fields";
import { pageOf, pageQuery, readPage } from "../db/paging.js";
import { ownRows, unknownId } from "../db/rows.js";
import { ADMIN } from "./roles.js";
import { organisationScope } from "./scopes.js";

export const searchForm = pageQuery.extend({ text: optional(text()) });

/** True where the columns hold every typed word, whatever the case. */
export const holdsWords = (columns, typed) => sql`
  not exists (
    select from unnest(${typed?.split(/[\s,]+/) ?? []}::text[]) as word
    where strpos(lower(concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))})), lower(word)) = 0
  )`;

/**
 * The routes of a record that admins keep: create, edit, read, list and search.
 * `searchIn` columns are searched, and the first one sorts. `omit` names routes to leave out.
 */
export const recordRoutes = ({
  path,
  table,
  noun,
  form,
  changes,
  shape,
  searchIn,
  create,
  change,
  present = (row) => row,
  readers = ADMIN,
  omit = [],
}) => {
  const find = async (context, { text: typed, ...paging }) => {
    const rows = ownRows(context, table)
      .selectAll()
      .where(holdsWords(searchIn, typed));
    const page = await readPage(rows, paging, { table, byName: searchIn[0] });
    return { ...page, items: page.items.map(present) };
  };
  const load = async (context) => {
    const row = await ownRows(context, table)
      .selectAll()
      .where("id", "=", context.params.id)
      .$if(context.db.isTransaction, (query) => query.forNoKeyUpdate())
      .executeTakeFirst();
    if (!row) throw unknownId("id");
    return row;
  };

  const routes = {
    create: {
      method: "POST",
      url: path,
      summary: `Create a ${noun}`,
      roles: ADMIN,
      body: form,
      status: 201,
      handler: async (write) => present(await create(write, write.body)),
    },
    change: {
      method: "PATCH",
      url: `${path}/:id`,
      summary: `Change a ${noun}`,
      roles: ADMIN,
      body: changes,
      handler: async (write) => {
        const before = await load(write);
        return present(await change(write, before, write.body));
      },
    },
    read: {
      method: "GET",
      url: `${path}/:id`,
      summary: `Read a ${noun}`,
      handler: async (context) => present(await load(context)),
    },
    list: {
      method: "GET",
      url: path,
      summary: `List ${table}`,
      query: pageQuery,
      answer: pageOf(shape),
      handler: (context) => find(context, context.query),
    },
    // A POST, so that typed names stay out of URLs.
    search: {
      method: "POST",
      url: `${path}/search`,
      summary: `Search ${table}`,
      readOnly: true,
      body: searchForm,
      answer: pageOf(shape),
      handler: (context) => find(context, context.body),
    },
  };
  return Object.entries(routes)
    .filter(([name]) => !omit.includes(name))
    .map(([, route]) => ({
      roles: readers,
      scope: organisationScope,
      answer: shape,
      ...route,
    }));
};
