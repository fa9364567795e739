// Runs every kind of test that this machine can, and says what it had to skip.
import { availableParallelism } from "node:os";
import { findChromium } from "../e2e/support/chromium.js";
import { startPostgres } from "../testing/postgres.js";
import { filesUnder, run } from "./run.js";

const nodeTests = (...folders) => {
  const files = folders
    .flatMap(filesUnder)
    .filter((file) => file.endsWith(".test.js"));
  return `node --test --test-reporter=spec --test-concurrency=${availableParallelism()} ${files.join(" ")}`;
};

const postgres = process.env.TEST_DATABASE_URL
  ? { url: process.env.TEST_DATABASE_URL }
  : await startPostgres({ durable: false });
const onPostgres = { TEST_DATABASE_URL: postgres?.url ?? "" };

const apiSuite = (engine, env) => ({
  name: `Rules, and the API on ${engine}`,
  command: nodeTests("rules", "server"),
  env,
});

// The embedded database takes seconds to start, so it repeats the API tests only on request.
const onEmbeddedToo = !postgres || process.argv.includes("--both-databases");

const suites = [
  {
    ...apiSuite("PostgreSQL"),
    missing:
      !postgres &&
      "install PostgreSQL (apt install postgresql), or set TEST_DATABASE_URL",
  },
  ...(onEmbeddedToo
    ? [apiSuite("the embedded database", { TEST_DATABASE_URL: "" })]
    : []),
  {
    name: "The app under the iOS and Android presets",
    command: `npx jest --maxWorkers=${availableParallelism()}`,
    folder: "app",
  },
  {
    name: "Browser journeys",
    command: nodeTests("e2e"),
    missing:
      !findChromium() &&
      "install Chromium (apt install chromium), or set CHROMIUM_PATH",
  },
];

const outcomes = suites.map(
  ({ name, command, folder, env = onPostgres, missing }) => {
    if (missing)
      return {
        text: `SKIPPED ${name}: ${missing}`,
        failed: Boolean(process.env.CI),
      };
    console.log(`\n== ${name}`);
    const started = Date.now();
    const failed = !run(command, folder, env);
    const seconds = Math.round((Date.now() - started) / 1000);
    return {
      text: `${failed ? "FAILED " : "passed "} ${name} (${seconds} s)`,
      failed,
    };
  },
);
await postgres?.stop?.();

console.log(`\n${outcomes.map(({ text }) => text).join("\n")}`);
process.exit(outcomes.some(({ failed }) => failed) ? 1 : 0);
