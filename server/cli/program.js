import { Command } from "commander";
import manifest from "../../package.json" with { type: "json" };
import { loadFeatures } from "../service/features.js";
import { StartupError } from "./StartupError.js";
import { addServerCommands } from "./serverCommands.js";

const program = new Command("bedside")
  .description(manifest.description)
  .version(manifest.version);

addServerCommands(program);
for (const feature of await loadFeatures()) feature.addCommands?.(program);

try {
  await program.parseAsync();
} catch (error) {
  // The operator can act on these, and a system error already names its file or address.
  const plain = error instanceof StartupError || error.check || error.code;
  console.error(plain ? error.message || error.code : error);
  process.exit(1);
}
