import fs from "node:fs";
import { StartupError } from "../cli/StartupError.js";
import { dataOption, storageSettings } from "../cli/options.js";
import { openDatabase } from "../db/database.js";
import { createLog } from "../service/log.js";
import { restoreBackup, writeBackup } from "./backupFile.js";

const withDatabase = async (options, work) => {
  const { databaseUrl: url, dataDirectory: directory } =
    storageSettings(options);
  const { db, close } = await openDatabase({
    url,
    directory,
    log: createLog(),
    asItIs: true,
  });
  return work(db).finally(close);
};

const backup = async (file, options) => {
  if (!storageSettings(options).databaseUrl && !fs.existsSync(options.data)) {
    throw new StartupError(`There is no database in ${options.data}.`);
  }
  if (fs.existsSync(file)) {
    throw new StartupError(`${file} already exists. Choose another name.`);
  }
  const count = await withDatabase(options, (db) => writeBackup(db, file));
  console.log(`Saved ${count} rows to ${file}. It holds patient data.`);
};

const restore = async (file, options) => {
  const count = await withDatabase(options, (db) => restoreBackup(db, file));
  console.log(`Restored ${count} rows.`);
};

export default {
  addCommands: (program) => {
    program
      .command("backup <file>")
      .description("save every record, images included, to one file")
      .addOption(dataOption())
      .action(backup);
    program
      .command("restore <file>")
      .description(
        "load a backup into a new --data folder, or a new database at DATABASE_URL",
      )
      .addOption(dataOption())
      .action(restore);
  },
};
