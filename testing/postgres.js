import { execFile, execFileSync } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const DEBIAN_HOME = "/usr/lib/postgresql";

const findPrograms = () => {
  const versions = fs.existsSync(DEBIAN_HOME)
    ? fs.readdirSync(DEBIAN_HOME).reverse()
    : [];
  return [
    ...versions.map((version) => path.join(DEBIAN_HOME, version, "bin")),
    ...process.env.PATH.split(path.delimiter),
  ].find((folder) => fs.existsSync(path.join(folder, "initdb")));
};

/** PostgreSQL refuses to run as root. */
const runAs = () => {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync("id", [flag, "postgres"]));
  return { uid: idOf("-u"), gid: idOf("-g") };
};

export const freePort = async () => {
  const probe = net.createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
};

/** A throwaway PostgreSQL on loopback, as `{url, crash, stop}`, or null if none is installed. */
export const startPostgres = async ({ durable }) => {
  const programs = findPrograms();
  if (!programs) return null;
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "bedside-postgres-"));
  const account = runAs();
  if (account.uid) fs.chownSync(folder, account.uid, account.gid);
  const data = path.join(folder, "data");
  const options = { ...account, cwd: folder };
  const call = (program, ...args) =>
    promisify(execFile)(
      path.join(programs, program),
      ["-D", data, ...args],
      options,
    );

  const port = await freePort();
  const settings = [
    `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=300`,
    durable ? "-c shared_buffers=1GB -c max_wal_size=8GB" : "-c fsync=off",
  ].join(" ");
  const start = () =>
    call("pg_ctl", "-o", settings, "-l", "log", "-w", "start");
  const halt = () => call("pg_ctl", "-m", "immediate", "-w", "stop");

  await call(
    "initdb",
    "-U",
    "postgres",
    "-A",
    "trust",
    "-E",
    "UTF8",
    "--locale=C.UTF-8",
    "--no-sync",
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Stops it with no warning and starts it again, through crash recovery. */
    crash: () => halt().then(start),
    stop: async () => {
      await halt();
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
};
