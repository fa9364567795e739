import { z } from "zod";
import { id, problemsByField } from "@bedside/rules/forms/fields";
import { Refusal } from "@bedside/rules/refusals";
import { AHEAD_HEADER } from "@bedside/rules/signIn";
import { requireRole } from "../auth/access.js";
import { authenticate } from "../auth/sessions.js";
import { unknownId } from "../db/rows.js";
import { auditRow, storeTrail } from "../service/write.js";
import { findFirstAnswer, idempotencyClaim } from "./idempotency.js";
import { refusalShape, requireWellFormed } from "./refusalReplies.js";
import { PUBLIC } from "./roles.js";

const JSON_TYPE = "application/json; charset=utf-8";

const parse = (schema, input) => {
  if (!schema) return undefined;
  requireWellFormed(input);
  const { data, error } = schema.safeParse(input ?? {});
  if (!error) return data;
  const fields = problemsByField(error);
  const [field, problem] = Object.entries(fields)[0];
  throw new Refusal("input", `${field}: ${problem}`, { field, fields });
};

const parseIds = (params) =>
  Object.fromEntries(
    Object.entries(params).map(([name, value]) => {
      const { data } = id.safeParse(value);
      if (!data) throw unknownId(name);
      return [name, data];
    }),
  );

const handleRead = async (service, route, context) => {
  await route.scope.enter?.(context);
  const answer = await route.handler(context);
  if (route.auditRead) {
    // Tells the app filling its cache from a person opening a chart.
    const detail = context.request.headers[AHEAD_HEADER] && {
      fetchedAhead: true,
    };
    const row = auditRow(
      context,
      route.auditRead,
      "Patient",
      context.patient,
      detail,
    );
    await storeTrail(service.db, { audits: [row] });
  }
  return answer;
};

const handleWrite = async (service, route, context) => {
  const { reply, params, query, body, session } = context;
  const claim = idempotencyClaim(context);
  let answer;
  try {
    const prepared = await route.prepare?.(context);
    answer = await service.write(context, async (write) => {
      Object.assign(write, { service, session, params, query, body, prepared });
      await route.scope.enter?.(write);
      context.patient = write.patient;
      const record = await route.handler(write);
      if (write.trail.audits.length === 0) {
        write.audit(route.summary, "Route", subjectOf(context));
      }
      const text = JSON.stringify(record ?? {});
      if (claim)
        write.trail.keys.push({ ...claim, answer: text, at: write.now });
      return text;
    });
  } catch (error) {
    if (!claim || !(error instanceof Refusal)) throw error;
    answer = await findFirstAnswer(service.db, claim);
    if (!answer) throw error;
  }
  reply.type(JSON_TYPE);
  return answer;
};

const subjectOf = ({ params, patient, user }) => ({
  id: params?.id ?? patient?.id ?? user.id,
  patientId: patient?.id,
});

// Mistyped input and unknown ids say nothing about care or about access.
const UNAUDITED_CHECKS = ["input", "not-found", "rate-limit"];

const auditRefusal = (service, route, context, refusal) => {
  if (!context.user || UNAUDITED_CHECKS.includes(refusal.check)) return;
  const row = auditRow(context, "refused", "Route", subjectOf(context), {
    route: `${route.method} ${route.url}`,
    check: refusal.check,
    ...refusal.auditDetail,
  });
  return storeTrail(service.db, { audits: [row] });
};

const documentation = (route) => {
  const pathIds = route.url.match(/(?<=:)\w+/g) ?? [];
  const open = route.roles === PUBLIC;
  const callers = open ? "anyone" : route.roles.join(", ");
  return {
    summary: route.summary,
    description: `Roles: ${callers}. Scope: ${route.scope.name}.`,
    security: open ? [] : [{ bearer: [] }],
    params: z.object(Object.fromEntries(pathIds.map((name) => [name, id]))),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.multipart && { consumes: ["multipart/form-data"] }),
    response: {
      [route.status ?? 200]: route.answer ?? z.unknown(),
      "4xx": refusalShape,
    },
  };
};

/**
 * Registers a route, which must say who may call it and whose data it touches.
 * Any method but GET runs as a write, unless the route is public or says `readOnly`.
 */
export const registerEndpoint = (app, service, route) => {
  const { method, url, roles, scope } = route;
  if (!roles || !scope || !route.summary) {
    throw new Error(`${method} ${url} needs roles, a scope and a summary`);
  }
  const open = roles === PUBLIC;
  const handle =
    method === "GET" || route.readOnly || open ? handleRead : handleWrite;

  app.route({
    method,
    url,
    bodyLimit: route.bodyLimit,
    schema: documentation(route),
    config: { endpoint: route, ...route.config },
    // Before the body is read, so that a stranger cannot make us parse an upload.
    onRequest: async (request) => {
      if (!open) request.caller = await authenticate(service, request);
    },
    handler: async (request, reply) => {
      const context = {
        ...request.caller,
        orgId: request.caller?.organisation.id,
        db: service.db,
        now: service.clock.now(),
        service,
        request,
        reply,
      };
      try {
        if (!open) requireRole(context.user, roles);
        context.params = parseIds(request.params);
        context.query = parse(route.query, request.query) ?? {};
        context.body = parse(route.body, request.body);
        reply.code(route.status ?? 200);
        return await handle(service, route, context);
      } catch (error) {
        if (error instanceof Refusal) {
          await auditRefusal(service, route, context, error);
        }
        throw error;
      }
    },
  });
};
