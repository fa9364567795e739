import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import websocket from "@fastify/websocket";
import Fastify from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { Refusal } from "@bedside/rules/refusals";
import manifest from "../../package.json" with { type: "json" };
import { registerEndpoint } from "./endpoint.js";
import { LIMITS } from "./limits.js";
import { replyWithRefusal } from "./refusalReplies.js";
import { securityHeaders, serveWebApp } from "./webApp.js";

const openapi = {
  openapi: "3.1.0",
  info: { title: "Bedside Clinical Care", version: manifest.version },
  components: {
    securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
  },
};

/** An action such as acknowledge has no body, though many clients still declare JSON. */
const allowEmptyJson = (app) => {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser(
    "application/json",
    { parseAs: "string" },
    (request, text, done) =>
      text === "" ? done(null, {}) : parseJson(request, text, done),
  );
};

export const buildApp = async (service) => {
  const app = Fastify({
    loggerInstance: service.log,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: LIMITS.requestMs,
    trustProxy: service.settings.trustProxy ?? false,
    frameworkErrors: replyWithRefusal,
  });
  // Route schemas only document here: the endpoint parses input after checking the role.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  app.setErrorHandler(replyWithRefusal);
  app.setNotFoundHandler(() => {
    throw new Refusal("not-found", "There is no such route.");
  });
  app.decorateRequest("caller", null);
  app.addHook("onRequest", (request, reply, done) => {
    reply.header("cache-control", "no-store");
    // The app sets its clock by this.
    reply.header("bedside-time", service.clock.now().toISOString());
    done();
  });
  allowEmptyJson(app);
  service.settings.instrument?.(app, service);

  await app.register(helmet, securityHeaders);
  await app.register(rateLimit, {
    max: service.settings.requestsPerMinute ?? LIMITS.requestsPerMinute,
    timeWindow: "1 minute",
    keyGenerator: (request) => request.caller?.session.id ?? request.ip,
  });
  await app.register(multipart, {
    attachFieldsToBody: "keyValues",
    limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 10 },
  });
  await app.register(websocket, {
    options: { maxPayload: LIMITS.socketMessageBytes },
  });
  await app.register(swagger, { openapi, transform: jsonSchemaTransform });

  for (const feature of service.features) {
    if (feature.modes && !feature.modes.includes(service.settings.mode))
      continue;
    await feature.setUp?.(app, service);
    for (const route of feature.routes ?? []) {
      registerEndpoint(app, service, route);
    }
  }
  await serveWebApp(app);
  return app;
};
