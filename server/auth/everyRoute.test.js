import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { furnishWard, sampleRequest } from "../../testing/sampleRequests.js";
import { standIn } from "../../testing/standIn.js";
import { createWard } from "../../testing/ward.js";
import { PUBLIC } from "../http/roles.js";
import { initialise } from "./init.js";

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const server = await standIn();
const { db, features } = server.service;
// Timers would change rows while the tests compare them.
await server.service.timers.stop();
await initialise(server.service, { name: "Home", subject: "admin" });
await initialise(server.service, { name: "Away", subject: "away-admin" });

const home = await furnishWard(server);
const nextDoor = await createWard(server);
const away = await furnishWard({
  ...server,
  signIn: (subject) =>
    server.signIn(subject === "admin" ? "away-admin" : subject),
});

const routes = features.flatMap((feature) => feature.routes ?? []);
const guarded = routes.filter(({ roles }) => roles !== PUBLIC);
// Signing out would end the walk.
const walked = guarded.filter(({ url }) => url !== "/auth/sign-out");

const nameOf = ({ method, url }) => `${method} ${url}`;
const staffOf = ({ admin, nurse, phlebotomist }) => [
  admin,
  nurse,
  phlebotomist,
];
const mayCall = (route) => (client) => route.roles.includes(client.user.role);
const idsIn = (value) => JSON.stringify(value ?? "").match(UUID) ?? [];
const textOf = ({ body }) =>
  Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);

// What a route answers when it only looked among the caller's own rows, and found none.
const isEmpty = (answer) =>
  textOf(answer) === "{}" || answer.body.items?.length === 0;

/** Every row whose `column` has this value, as text, leaving out records of who asked for what. */
const rowsWith = async (column, value) => {
  const tables = await sql`
    select table_name as name from information_schema.columns
    where table_schema = current_schema and column_name = ${column}
      and table_name not in ('auditLog', 'sessions')`.execute(db);
  const found = [];
  for (const { name } of tables.rows) {
    const { rows } = await sql`
      select to_jsonb(stored)::text as text from ${sql.table(name)} stored
      where ${sql.ref(column)} = ${value}`.execute(db);
    found.push(...rows.map(({ text }) => `${name} ${text}`));
  }
  return found.sort();
};

/** Runs `visit(route, fault)` on each route, and reports all the faults together. */
const walk = async (list, visit) => {
  const faults = [];
  for (const route of list) {
    await visit(route, (fault) => faults.push(`${nameOf(route)}: ${fault}`));
  }
  assert.deepEqual(faults, []);
};

const withoutIds = (route, request) =>
  route.method === "GET" && request[1].includes("?")
    ? [["GET", request[1].split("?")[0]]]
    : [];

test("only these routes need no token", () => {
  assert.deepEqual(
    routes
      .filter((route) => !guarded.includes(route))
      .filter(({ url }) => !/^\/(demo|stand-in)\//.test(url))
      .map(nameOf)
      .sort(),
    [
      "GET /auth/callback",
      "GET /auth/options",
      "GET /health",
      "GET /openapi.json",
      "GET /ping",
      "POST /auth/attempts",
      "POST /auth/sso",
    ],
  );
});

test("every other route refuses no token, and each role that it does not name", () =>
  walk(guarded, async (route, fault) => {
    const [method, path, body] = sampleRequest(route, home);
    const { status } = await server.send(method, path, { body });
    if (status !== 401) fault(`${status} without a token`);
    for (const client of staffOf(home)) {
      if (mayCall(route)(client)) continue;
      const answer = await client.send(method, path, body);
      if (answer.status !== 403)
        fault(`${answer.status} to a ${client.user.role}`);
    }
  }));

test("staff of another unit can neither read nor change a patient", async () => {
  const patientRows = () => rowsWith("patientId", home.ids.patients);
  const before = await patientRows();
  const aboutPatient = ({ scope }) => scope.name.startsWith("patient");
  // Cover is the audited way in.
  const list = walked.filter(({ url }) => url !== "/me/cover");
  await walk(list, async (route, fault) => {
    const request = sampleRequest(route, home);
    for (const client of [nextDoor.nurse, nextDoor.phlebotomist].filter(
      mayCall(route),
    )) {
      for (const sent of [request, ...withoutIds(route, request)]) {
        const answer = await client.send(...sent);
        const refused = [403, 404].includes(answer.status);
        if (answer.status >= 500 || (aboutPatient(route) && !refused)) {
          fault(`${answer.status} to a ${client.user.role}`);
        }
        if (
          [home.patientName, home.secret].some((text) =>
            textOf(answer).includes(text),
          )
        ) {
          fault(`shows the patient to a ${client.user.role}`);
        }
      }
    }
  });
  assert.deepEqual(await patientRows(), before);
});

/** The route's requests about `away`, with one id at a time taken from `home`. */
const crossings = (route, homeIds) =>
  [
    ...Object.entries(home.values).map(([field, value]) => ({
      ids: away.ids,
      values: { ...away.values, [field]: value },
    })),
    { ids: home.ids, values: away.values },
  ]
    .map((ward) => sampleRequest(route, ward))
    .filter((request) => idsIn(request).some((id) => homeIds.has(id)));

test("nothing crosses organisations, by a path, a query or a body", async () => {
  const homeRows = () => rowsWith("orgId", home.admin.user.orgId);
  const before = await homeRows();
  const homeIds = new Set(idsIn(before));
  await walk(walked, async (route, fault) => {
    const whole = sampleRequest(route, home);
    const readsOnly = route.method === "GET" || route.readOnly;
    const requests = [
      ...crossings(route, homeIds),
      ...(readsOnly ? [whole, ...withoutIds(route, whole)] : []),
    ];
    for (const client of staffOf(away).filter(mayCall(route))) {
      for (const request of requests) {
        const answer = await client.send(...request);
        const sent = idsIn(request);
        const shown = idsIn(textOf(answer)).filter((id) => !sent.includes(id));
        if (
          shown.some((id) => homeIds.has(id)) ||
          textOf(answer).includes(home.patientName)
        ) {
          fault(`shows a record to a ${client.user.role}`);
        }
        const foreignPath = idsIn(request[1].split("?")[0]).some((id) =>
          homeIds.has(id),
        );
        const opened = foreignPath && answer.status < 300 && !isEmpty(answer);
        if (opened || answer.status >= 500)
          fault(`${answer.status} to a ${client.user.role}`);
      }
    }
  });
  assert.deepEqual(await homeRows(), before);
  const awayRows = await rowsWith("orgId", away.admin.user.orgId);
  assert.deepEqual(
    awayRows.filter((row) => idsIn(row).some((id) => homeIds.has(id))),
    [],
  );
});

test("a phlebotomist sees no results, notes or problems", () =>
  walk(walked, async (route, fault) => {
    if (route.method !== "GET" || !mayCall(route)(home.phlebotomist)) return;
    const answer = await home.phlebotomist.send(...sampleRequest(route, home));
    if (textOf(answer).includes(home.secret)) fault("shows the chart");
  }));

// Without this, a sample with a wrong id would make every refusal above meaningless.
test("the same requests reach their records for the ward's own staff, and are never cached", () =>
  walk(
    // Deletions go last, a record's parts before the record.
    [
      ...walked.filter(({ method }) => method !== "DELETE"),
      ...walked.filter(({ method }) => method === "DELETE").reverse(),
    ],
    async (route, fault) => {
      const first =
        route.scope.name === "organisation" ? home.admin : home.nurse;
      const client = [first, ...staffOf(home)].find(mayCall(route));
      const { status, body, headers } = await client.send(
        ...sampleRequest(route, home),
      );
      const lost = status === 404 && body.field === "id";
      if (lost || [401, 403].includes(status) || status >= 500)
        fault(`${status} ${body.message}`);
      if (headers.get("cache-control") !== "no-store") fault("may be cached");
    },
  ));
