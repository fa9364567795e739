import { sql } from "kysely";
import { forgetOldKeys } from "./idempotency.js";
import { PUBLIC } from "./roles.js";
import { organisationScope } from "./scopes.js";

const publicRoute = (url, summary, handler, status) => ({
  method: "GET",
  url,
  summary,
  roles: PUBLIC,
  scope: organisationScope,
  status,
  handler,
});

const checkHealth = async ({ db, reply }) => {
  try {
    await sql`select 1`.execute(db);
    return { status: "ok" };
  } catch {
    reply.code(503);
    return { status: "database unreachable" };
  }
};

export default {
  routes: [
    publicRoute("/health", "200 when the database answers", checkHealth),
    publicRoute("/ping", "204, for the app's connection check", () => "", 204),
    publicRoute("/openapi.json", "This document", ({ request }) =>
      request.server.swagger(),
    ),
  ],
  timers: [forgetOldKeys],
};
