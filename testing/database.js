import { randomUUID } from "node:crypto";
import pg from "pg";

/** A PostgreSQL server on which tests may create databases. Without it they use PGlite. */
export const testPostgresUrl = process.env.TEST_DATABASE_URL;

const administer = async (serverUrl, statement) => {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** A new, empty PostgreSQL database, as `{url, drop}`. */
export const createTestDatabase = async (serverUrl = testPostgresUrl) => {
  const name = `bedside_${randomUUID().replaceAll("-", "")}`;
  await administer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
};
