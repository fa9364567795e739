import { sql } from "kysely";
import { Refusal } from "@bedside/rules/refusals";
import { hashToken } from "../auth/sessions.js";

const DURATION_BUCKETS = [0.002, 0.005, 0.01, 0.025, 0.1, 0.5, 2.5];

const buildRegistry = async (app, { db, clock }) => {
  const { Gauge, Histogram, Registry, collectDefaultMetrics } =
    await import("prom-client");
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const gauge = (name, help, read) =>
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });
  gauge(
    "bedside_oldest_unowned_critical_seconds",
    "Age of the oldest critical result that nobody has taken, or 0",
    async () => {
      const { rows } = await sql`
        select min("raisedAt") as oldest from "criticalResults" where status = 'open'
      `.execute(db);
      return rows[0].oldest ? (clock.now() - rows[0].oldest) / 1000 : 0;
    },
  );
  gauge(
    "bedside_push_sockets",
    "Phones connected to this process",
    () => app.websocketServer.clients.size,
  );

  const durations = new Histogram({
    name: "bedside_request_seconds",
    help: "Time to answer, by route",
    labelNames: ["route", "status"],
    buckets: DURATION_BUCKETS,
    registers,
  });
  app.addHook("onResponse", (request, reply, done) => {
    const { method, url = "unknown" } = request.routeOptions;
    durations.observe(
      { route: `${method} ${url}`, status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });
  return register;
};

export default {
  /** `/metrics` exists only with BEDSIDE_METRICS_TOKEN, which is its bearer token. */
  setUp: async (app, service) => {
    const { metricsToken } = service.settings;
    if (!metricsToken) return;
    const register = await buildRegistry(app, service);
    const expected = hashToken(`Bearer ${metricsToken}`);
    app.get("/metrics", { schema: { hide: true } }, (request, reply) => {
      if (hashToken(request.headers.authorization ?? "") !== expected) {
        throw new Refusal("session", "Metrics need their bearer token.");
      }
      reply.type(register.contentType);
      return register.metrics();
    });
  },
};
