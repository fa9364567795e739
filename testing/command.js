import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { connect } from "./client.js";

const BEDSIDE = fileURLToPath(new URL("../server/bedside.js", import.meta.url));

export const LOCAL_SECRET = "test-secret";

// A developer's own database or identity provider must never leak into a test.
const environment = (env) => ({
  PATH: process.env.PATH,
  BEDSIDE_LOCAL_SECRET: LOCAL_SECRET,
  ...env,
});

/** A folder that is deleted when the process ends. */
export const scratchFolder = () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "bedside-"));
  process.once("exit", () =>
    fs.rmSync(folder, { recursive: true, force: true }),
  );
  return folder;
};

/** Runs `bedside ARGS` to its end. */
export const runCommand = (args, env) =>
  new Promise((resolve) => {
    const options = { env: environment(env), timeout: 120_000 };
    execFile(
      process.execPath,
      [BEDSIDE, ...args],
      options,
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });

/** Starts `bedside ARGS` on a free port, and returns a handle once it is ready. */
export const spawnServer = async (
  [command, ...options],
  env,
  program = BEDSIDE,
) => {
  const args = [program, command, "--port", "0", ...options];
  const child = spawn(process.execPath, args, {
    env: environment(env),
  });
  const exited = once(child, "exit");
  const killChild = () => child.kill("SIGKILL");
  process.once("exit", killChild);
  exited.then(() => process.off("exit", killChild));

  let output = "";
  const url = await new Promise((resolve, reject) => {
    const collect = (chunk) => {
      output += chunk;
      const address = /ready.*(http:\/\/[^/]+)\//.exec(output)?.[1];
      if (address) resolve(address);
    };
    child.stdout.on("data", collect);
    child.stderr.on("data", collect);
    exited.then(() => reject(new Error(`bedside ended early: ${output}`)));
  });
  return {
    ...connect(url, { secret: LOCAL_SECRET }),
    pid: child.pid,
    output: () => output,
    stop: async (signal = "SIGTERM") => {
      child.kill(signal);
      await exited;
    },
  };
};
