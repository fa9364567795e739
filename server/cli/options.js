import { InvalidArgumentError, Option } from "commander";

export const parsePort = (text) => {
  if (/^\d{1,5}$/.test(text) && Number(text) <= 65535) return Number(text);
  throw new InvalidArgumentError("A port is a number from 0 to 65535.");
};

export const dataOption = () =>
  new Option("--data <dir>", "folder of the embedded database").default("data");

/** Where real records live: PostgreSQL when DATABASE_URL is set, else the `--data` folder. */
export const storageSettings = ({ data }) => ({
  databaseUrl: process.env.DATABASE_URL,
  dataDirectory: data,
});
