import fs from "node:fs";
import { parsePort } from "../../cli/options.js";

const MLLP_PORT = 2575;

const send = async (paths, { host, port, mllpPort, cert, key, ca }) => {
  const { sendFiles } = await import("./sendFiles.js");
  const secure = (cert || key || ca) && { cert, key, ca };
  const accepted = await sendFiles(paths, {
    host,
    port: mllpPort ?? port,
    secure,
  });
  if (!accepted) process.exitCode = 1;
};

const tryOut = async (paths, options) => {
  const { tryFiles } = await import("./tryFiles.js");
  if (!(await tryFiles(paths, options))) process.exitCode = 1;
};

const contents = (file) => fs.readFileSync(file);

export const addCommands = (program) => {
  const hl7 = program.command("hl7").description("work with HL7 v2 messages");
  hl7
    .command("send <files...>")
    .description("send files or folders to a feed, and print each outcome")
    .option("--host <host>", "address of the feed", "127.0.0.1")
    .option("--port <port>", "its MLLP port", parsePort, MLLP_PORT)
    .option("--mllp-port <port>", "the same as --port", parsePort)
    .option("--cert <file>", "client certificate, for TLS", contents)
    .option("--key <file>", "its private key", contents)
    .option(
      "--ca <file>",
      "authority that signed the feed's certificate",
      contents,
    )
    .action(send);
  hl7
    .command("try <files...>")
    .description(
      "run files or folders through a stand-in, and print each outcome",
    )
    .option(
      "--empty",
      "do not set up the units, patients and tests that they name",
    )
    .option("--chart", "then print the patients, results and orders")
    .action(tryOut);
};
