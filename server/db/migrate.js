import fs from "node:fs/promises";
import { Migrator, sql } from "kysely";
import { StartupError } from "../cli/StartupError.js";

const FOLDER = new URL("./migrations/", import.meta.url);

const getMigrations = async () =>
  Object.fromEntries(
    (await fs.readdir(FOLDER)).map((file) => [
      file.replace(/\.sql$/, ""),
      {
        up: async (db) =>
          sql.raw(await fs.readFile(new URL(file, FOLDER), "utf8")).execute(db),
      },
    ]),
  );

export const knownMigrations = async () => Object.keys(await getMigrations());

/** Runs the migrations up to `last`, or all of them. A lock keeps out other processes. */
export const migrate = async (db, last) => {
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await (last
    ? migrator.migrateTo(last)
    : migrator.migrateToLatest());
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new StartupError(
      "This database was written by a newer release of bedside. Upgrade this program.",
    );
  }
  if (error) throw error;
};
