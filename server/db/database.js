import { Kysely, PostgresDialect } from "kysely";
import { migrate } from "./migrate.js";

/**
 * Opens PostgreSQL at `url`, or else the embedded database in `directory`
 * (in memory without one), and brings its tables up to date unless told `asItIs`.
 */
export const openDatabase = async ({ url, directory, log, asItIs }) => {
  const engine = url
    ? await (await import("./postgres.js")).openPostgres(url, log)
    : await (await import("./embedded.js")).openEmbedded(directory);
  const db = new Kysely({
    dialect: new PostgresDialect({ pool: engine.pool }),
  });
  try {
    if (!asItIs) await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return { db, listen: engine.listen, close: () => db.destroy() };
};
