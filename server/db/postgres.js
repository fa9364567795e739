import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { columnParsers } from "./columnParsers.js";
import { AHEAD_MARK } from "./rows.js";

const POOL_SIZE = 16;
const MAX_PREPARED_STATEMENTS = 1000;
const CONNECT_TIMEOUT_MS = 5000;
const RELISTEN_DELAY_MS = 250;

const types = new pg.TypeOverrides();
for (const [oid, parse] of Object.entries(columnParsers)) {
  types.setTypeParser(Number(oid), parse);
}

const statementNames = new Map();

/** A named statement is parsed and planned once per connection, not once per call. */
const prepared = (text, values) => {
  if (values.length === 0) return text;
  if (
    !statementNames.has(text) &&
    statementNames.size < MAX_PREPARED_STATEMENTS
  ) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return { name: statementNames.get(text), text, values };
};

/**
 * Round trips cost more than our statements do. So `begin`, and whatever `sendAhead` marked,
 * leave in one packet with the next statement, which then also fails for them.
 */
const pipelined = (client) => {
  const { stream } = client.connection;
  let ahead = [];
  const query = async (text, values) => {
    if (ahead.length === 0) stream.cork();
    const result = client.query(prepared(text, values));
    if (text === "begin" || text.startsWith(AHEAD_MARK)) {
      ahead.push(
        result.then(
          () => null,
          (error) => error,
        ),
      );
      return { rows: [] };
    }
    stream.uncork();
    const earlier = ahead;
    ahead = [];
    return result.finally(async () => {
      const error = (await Promise.all(earlier)).find(Boolean);
      if (error && text !== "rollback") throw error;
    });
  };
  return { query, release: () => client.release() };
};

export const openPostgres = async (url, log) => {
  const settings = {
    connectionString: url,
    types,
    options: "-c TimeZone=UTC -c jit=off",
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
  const report = (error) =>
    log.warn({ err: error }, "database connection lost");
  const pool = new pg.Pool({ ...settings, max: POOL_SIZE, pipeline: true });
  // Without listeners, a dropped connection would end the process.
  pool.on("connect", (client) => client.on("error", report));
  pool.on("error", () => {});

  let listener;
  let closed = false;

  const listen = async (channel, onPayload, onGap) => {
    listener = new pg.Client(settings);
    listener.on("error", report);
    listener.on("notification", ({ payload }) => onPayload(payload));
    await listener.connect();
    await listener.query(`listen ${channel}`);
    listener.once("end", async () => {
      while (!closed) {
        try {
          await listen(channel, onPayload, onGap);
          return onGap();
        } catch {
          await sleep(RELISTEN_DELAY_MS);
        }
      }
    });
  };

  return {
    listen,
    pool: {
      connect: async () => pipelined(await pool.connect()),
      end: async () => {
        closed = true;
        await Promise.all([listener?.end(), pool.end()]);
      },
    },
  };
};
