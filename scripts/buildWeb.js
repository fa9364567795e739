import { run } from "./run.js";

console.log("Building the web app…");
if (!run("npx expo export --platform web", "app")) process.exit(1);
