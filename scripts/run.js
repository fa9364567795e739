import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

const ROOT = fileURLToPath(new URL("..", import.meta.url));

export const inRoot = (...parts) => path.join(ROOT, ...parts);

/** Runs a command line in a folder of the project, and says whether it succeeded. */
export const run = (command, folder = ".", env = {}) =>
  spawnSync(command, {
    cwd: inRoot(folder),
    shell: true,
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  }).status === 0;

export const filesUnder = (folder) =>
  fs
    .readdirSync(inRoot(folder), { recursive: true })
    .map((file) => path.join(folder, file));
