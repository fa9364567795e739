import { startServer } from "../server/start.js";
import { connect } from "./client.js";
import { createTestDatabase, testPostgresUrl } from "./database.js";

/** Fails any request whose answer contradicts the OpenAPI document. */
const checkAnswers = (app, service) => {
  app.addHook("onSend", async (request, reply, payload) => {
    const shape = request.routeOptions.config.endpoint?.answer;
    if (!shape || reply.statusCode >= 300) return payload;
    const { error } = shape.safeParse(JSON.parse(payload));
    if (error) throw error;
    return payload;
  });
  // The product's log leaves messages out, but a failing test needs them.
  app.addHook("onError", async (request, reply, error) => {
    const expected = error.check || error.statusCode < 500;
    if (!expected && !service.settings.logDestination) console.error(error);
  });
};

/** The real server in this process, on PostgreSQL if there is one and else in memory. */
export const startTestServer = async (settings = {}) => {
  const database =
    testPostgresUrl && !settings.databaseUrl && !settings.dataDirectory
      ? await createTestDatabase()
      : null;
  const server = await startServer({
    mode: "stand-in",
    host: "127.0.0.1",
    port: 0,
    databaseUrl: database?.url,
    instrument: checkAnswers,
    ...settings,
  });
  const url = `http://127.0.0.1:${server.port}`;
  return {
    ...connect(url, { secret: settings.localSecret }),
    app: server.app,
    service: server.service,
    stop: async () => {
      await server.stop(0);
      await database?.drop();
    },
  };
};
