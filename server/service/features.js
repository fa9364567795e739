import fs from "node:fs";

const SERVER_FOLDER = new URL("../", import.meta.url);

/** Every `server/<name>/feature.js`, in alphabetical order. */
export const loadFeatures = () =>
  Promise.all(
    fs
      .readdirSync(SERVER_FOLDER, { withFileTypes: true })
      .filter((entry) => entry.isDirectory())
      .map(({ name }) => new URL(`${name}/feature.js`, SERVER_FOLDER))
      .filter((file) => fs.existsSync(file))
      .map(async (file) => (await import(file)).default),
  );
