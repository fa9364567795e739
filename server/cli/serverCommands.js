import { randomBytes } from "node:crypto";
import { startServer } from "../start.js";
import { dataOption, parsePort, storageSettings } from "./options.js";

const addressOf = (host, port) => {
  const shown = { "0.0.0.0": "127.0.0.1", "::": "::1" }[host] ?? host;
  return `http://${shown.includes(":") ? `[${shown}]` : shown}:${port}/`;
};

const run = async (settings, describe) => {
  const server = await startServer(settings);
  const { feed } = server.service;
  if (feed?.port) console.log(`The HL7 feed is on port ${feed.port}.`);
  console.log(describe(addressOf(settings.host, server.port)));
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => server.stop().then(() => process.exit(0)));
  }
};

const serve = (options) => {
  const chosenSecret = process.env.BEDSIDE_LOCAL_SECRET;
  const localSecret = chosenSecret || randomBytes(24).toString("base64url");
  const singleSignOn = Boolean(process.env.OIDC_ISSUER);
  // A fragment is never sent to a server, so the secret reaches no access log.
  const fragment = `#secret=${encodeURIComponent(localSecret)}`;
  return run(
    {
      ...options,
      ...storageSettings(options),
      mode: "serve",
      localSecret,
      trustProxy: process.env.BEDSIDE_TRUST_PROXY,
      metricsToken: process.env.BEDSIDE_METRICS_TOKEN,
    },
    (address) =>
      `Bedside is ready. Open ${address}${singleSignOn ? "" : fragment}`,
  );
};

const demo = async (options) => {
  const { seedDemo } = await import("../demo/seed.js");
  console.log("Setting up an invented ward…");
  return run(
    { ...options, mode: "demo", seed: seedDemo },
    (address) =>
      `The Bedside demo is ready. Open ${address}\nBarcodes to scan: ${address}demo/codes`,
  );
};

const standIn = (options) =>
  run(
    { ...options, mode: "stand-in" },
    (address) => `The Bedside stand-in is ready at ${address}`,
  );

export const addServerCommands = (program) => {
  const add = (name, description) =>
    program
      .command(name)
      .description(description)
      .option("--port <port>", "HTTP port", parsePort, 4000)
      .option("--host <host>", "address to listen on", "127.0.0.1")
      .option("--mllp-port <port>", "port of the HL7 v2 feed", parsePort);

  add("serve", "serve the API and the web app on real data")
    .addOption(dataOption())
    .action(serve);
  add("demo", "serve an invented ward, kept in memory").action(demo);
  add(
    "stand-in",
    "serve an empty in-memory database, with test controls",
  ).action(standIn);
};
