import fs from "node:fs";
import { gzipSync } from "node:zlib";
import { filesUnder, inRoot, run } from "./run.js";

console.log("Building the web app…");
if (!run("npx expo export --platform web", "app")) process.exit(1);

// The server sends these to browsers that take them.
for (const file of filesUnder("app/dist")) {
  if (/\.(m?js|wasm|ttf)$/.test(file)) {
    fs.writeFileSync(
      inRoot(`${file}.gz`),
      gzipSync(fs.readFileSync(inRoot(file))),
    );
  }
}
