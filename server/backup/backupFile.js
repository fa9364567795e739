import fs from "node:fs";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import { sql } from "kysely";
import { StartupError } from "../cli/StartupError.js";
import { knownMigrations, migrate } from "../db/migrate.js";

/**
 * A backup is gzipped lines: a JSON header that names the last migration, then
 * `table<TAB>row as JSON` for every row. Rows stay text, so that no number is rounded.
 */
const FORMAT = "bedside-backup-1";
const ROWS_PER_FETCH = 100;
const BATCH_CHARACTERS = 2_000_000;

const rowsOf = async (db, query) => (await query.execute(db)).rows;

/** Each of our tables, with the columns that can be written. */
const tableColumns = async (db) => {
  const rows = await rowsOf(
    db,
    sql`select table_name::text as name, array_agg(column_name::text) as columns
        from information_schema.tables join information_schema.columns using (table_schema, table_name)
        where table_schema = current_schema() and table_type = 'BASE TABLE'
          and is_generated = 'NEVER' and table_name not like 'kysely%'
        group by 1 order by 1`,
  );
  return new Map(rows.map(({ name, columns }) => [name, columns]));
};

/** Writes one consistent snapshot, and returns the number of rows. */
export const writeBackup = (database, file) =>
  database
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (db) => {
      const tables = await tableColumns(db);
      if (tables.size === 0) throw new StartupError("This database is empty.");
      let count = 0;
      const lines = async function* () {
        const [{ migration }] = await rowsOf(
          db,
          sql`select max(name) as migration from kysely_migration`,
        );
        yield `${JSON.stringify({ format: FORMAT, migration })}\n`;
        for (const table of tables.keys()) {
          await sql`declare rows cursor for select to_json(stored.*)::text as row from ${sql.table(table)} stored`.execute(
            db,
          );
          for (;;) {
            const rows = await rowsOf(
              db,
              sql`fetch ${sql.lit(ROWS_PER_FETCH)} from rows`,
            );
            if (rows.length === 0) break;
            count += rows.length;
            yield rows.map(({ row }) => `${table}\t${row}\n`).join("");
          }
          await sql`close rows`.execute(db);
        }
      };
      // A failed run must not leave half a file under the name of a good one.
      const partial = `${file}.partial`;
      await pipeline(
        lines,
        createGzip(),
        fs.createWriteStream(partial, { mode: 0o600, flush: true }),
      );
      fs.renameSync(partial, file);
      return count;
    });

const readLines = async function* (file) {
  const unzipped = createGunzip();
  const reading = pipeline(fs.createReadStream(file), unzipped);
  reading.catch(() => {});
  try {
    yield* createInterface({ input: unzipped });
    await reading;
  } catch (error) {
    if (!error.code?.startsWith("Z_")) throw error;
    throw new StartupError(`${file} is not a whole Bedside backup.`);
  }
};

const readHeader = async (lines, file) => {
  const { value = "" } = await lines.next();
  if (!value.startsWith(`{"format":"${FORMAT}"`)) {
    throw new StartupError(`${file} is not a whole Bedside backup.`);
  }
  const header = JSON.parse(value);
  if (!(await knownMigrations()).includes(header.migration)) {
    throw new StartupError(
      "This backup is from a newer release of bedside. Upgrade this program.",
    );
  }
  return header;
};

const requireNoRecords = async (db) => {
  const inUse =
    (await tableColumns(db)).has("organisations") &&
    (await db.selectFrom("organisations").select("id").executeTakeFirst());
  if (inUse) {
    throw new StartupError(
      "This database already holds records. Restore into a new one.",
    );
  }
};

/** Tables refer to each other in circles, so the keys come off while rows go in. */
export const withoutForeignKeys = async (db, work) => {
  const keys = await rowsOf(
    db,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
               format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`,
  );
  for (const key of keys) await sql.raw(key.drop).execute(db);
  const outcome = await work();
  for (const key of keys) await sql.raw(key.add).execute(db);
  return outcome;
};

const insertLines = async (db, lines) => {
  const tables = await tableColumns(db);
  let batch = { rows: [] };
  let count = 0;
  const flush = async () => {
    if (batch.rows.length === 0) return;
    const table = sql.table(batch.table);
    const columns = sql.join(
      tables.get(batch.table).map((column) => sql.id(column)),
    );
    await sql`insert into ${table} (${columns}) select ${columns}
              from json_populate_recordset(null::${table}, ${`[${batch.rows}]`}::text::json)`.execute(
      db,
    );
    count += batch.rows.length;
  };
  for await (const line of lines) {
    const [table, row] = line.split("\t");
    if (table !== batch.table || batch.size > BATCH_CHARACTERS) {
      await flush();
      batch = { table, rows: [], size: 0 };
    }
    batch.rows.push(row);
    batch.size += line.length;
  }
  await flush();
  return count;
};

/** Loads a backup into a new database, all or nothing, and returns the number of rows. */
export const restoreBackup = async (database, file) => {
  const lines = readLines(file);
  const { migration } = await readHeader(lines, file);
  await requireNoRecords(database);
  // The rows go into the tables as they were, and are then migrated like any others.
  await migrate(database, migration);
  const count = await database
    .transaction()
    .execute((db) => withoutForeignKeys(db, () => insertLines(db, lines)));
  await migrate(database);
  return count;
};
