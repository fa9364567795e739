import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { test } from "node:test";
import { sql } from "kysely";
import { IDLE_HEADER } from "@bedside/rules/signIn";
import { standIn } from "../../testing/standIn.js";
import { createWard } from "../../testing/ward.js";
import { localSubject } from "./localSignIn.js";
import { prepareSignIn } from "./prepareSignIn.js";

const server = await standIn();
const { db } = server.service;
const { admin, unit, hire, admit, enterResult } = await createWard(server);
const patient = await admit();
const chart = `/patients/${patient.id}`;

const statusOf = async (client, path = "/me", headers) =>
  (await client.send("GET", path, undefined, headers)).status;

const signIn = (body) => server.send("POST", "/auth/sso", { body });

const auditOf = async ({ id }, action) =>
  (await admin.get(`/audit?entityId=${id}`)).items.filter(
    (row) => row.action === action,
  );

test("the local stand-in answers only a direct caller on this machine", async () => {
  const statusWith = async (headers) => {
    const request = http.request(`${server.url}/auth/sso`, {
      method: "POST",
      headers: { "content-type": "application/json", ...headers },
    });
    const [response] = await once(
      request.end('{"standIn":"admin"}'),
      "response",
    );
    return response.resume().statusCode;
  };
  assert.equal(await statusWith({ host: "localhost:4000" }), 200);
  for (const headers of [
    { host: "bedside.test" },
    { host: "localhost.bedside.test" },
    { "x-forwarded-for": "127.0.0.1" },
    { forwarded: "for=127.0.0.1" },
    { via: "1.1 proxy" },
  ]) {
    assert.equal(await statusWith(headers), 403, JSON.stringify(headers));
  }

  const request = {
    socket: { remoteAddress: "192.0.2.7" },
    headers: { host: "localhost" },
  };
  const fromNetwork = (mode) =>
    localSubject(
      { db, request, service: { settings: { mode } } },
      { standIn: "admin" },
    );
  await assert.rejects(fromNetwork("stand-in"), /own machine/);
  assert.equal(await fromNetwork("demo"), "admin");
  await assert.rejects(
    prepareSignIn({ db, settings: { mode: "stand-in", host: "0.0.0.0" } }),
    /Refusing --host/,
  );
});

test("failed sign-ins are limited, and the rest of the ward still signs in", async () => {
  await server.advance({ minutes: 2 });
  const statuses = [];
  for (let guess = 0; guess < 11; guess += 1) {
    statuses.push((await signIn({ standIn: `guess${guess}` })).status);
  }
  assert.deepEqual(statuses, [...Array(10).fill(403), 429]);
  assert.equal((await signIn({ standIn: "clinician" })).status, 200);
  await server.advance({ minutes: 2 });
  const { body } = await signIn({ standIn: "guess0" });
  assert.equal(body.message, "Ask your IT department for access.");
});

test("a token is stored only as a hash, and sign-out ends only its own session", async () => {
  const nurse = await hire();
  const otherPhone = await server.signIn(nurse.subject);
  const stored = await db.selectFrom("sessions").selectAll().execute();
  assert.ok(!JSON.stringify(stored).includes(nurse.token));
  await nurse.post("/auth/sign-out");
  assert.equal(await statusOf(nurse), 401);
  assert.equal(await statusOf(otherPhone), 200);
  await admin.post(`/users/${nurse.id}/sign-out`);
  assert.equal(await statusOf(otherPhone), 401);
});

test("a session idles out after 15 minutes, which background calls do not put off", async () => {
  const [script, phone] = [await hire(), await hire()];
  await server.advance({ minutes: 14 });
  assert.equal(await statusOf(script), 200);
  assert.equal(await statusOf(phone, "/me", { [IDLE_HEADER]: "840" }), 200);
  await server.advance({ minutes: 2 });
  assert.equal(await statusOf(script), 200);
  assert.equal(await statusOf(phone, "/me", { [IDLE_HEADER]: "0" }), 401);
  assert.equal(await statusOf(script, "/me", { [IDLE_HEADER]: "-1e9" }), 200);
  await server.advance({ minutes: 15 });
  assert.equal(await statusOf(script), 401);
});

test("a change of unit, role or status applies at the next request", async () => {
  const nurse = await hire();
  const after = async (changes) => {
    await admin.patch(`/users/${nurse.id}`, changes);
    return statusOf(nurse, chart);
  };
  assert.equal(await after({ unitIds: [] }), 403);
  assert.equal(await after({ unitIds: [unit.id] }), 200);
  assert.equal(await after({ role: "phlebotomist" }), 403);
  assert.equal(await after({ role: "clinician", active: false }), 401);
  assert.equal(await after({ active: true }), 401);
});

test("opening a chart is audited, and the database refuses to change the audit", async () => {
  const nurse = await hire();
  await nurse.get(chart);
  const opens = await auditOf(patient, "chart.open");
  assert.ok(opens.some(({ userId }) => userId === nurse.id));
  for (const statement of [
    sql`update "auditLog" set action = 'x'`,
    sql`delete from "auditLog"`,
    sql`truncate "auditLog"`,
  ]) {
    await assert.rejects(statement.execute(db), /append-only/);
  }
});

test("a floated clinician covers a unit for up to 12 hours, with a reason", async () => {
  const floater = await hire({ unitIds: [], displayName: "Flo Floater" });
  const result = await enterResult(await admit());
  const cover = { unitId: unit.id, reason: "Floated for the night" };
  const fieldOf = async (changes) =>
    (await floater.refused("POST", "/me/cover", { ...cover, ...changes }))
      .field;
  assert.equal(await fieldOf({ reason: " " }), "reason");
  assert.equal(await fieldOf({ hours: 12.5 }), "hours");
  assert.equal(await statusOf(floater, chart), 403);

  await floater.post("/me/cover", cover);
  assert.equal(await statusOf(floater, chart), 200);
  const [started] = await auditOf(floater, "cover.start");
  assert.equal(started.detail.reason, cover.reason);
  const told = (await admin.get("/alerts")).items;
  assert.ok(told.some(({ text }) => /^Flo Floater is covering/.test(text)));
  const own = (await floater.get("/alerts")).items;
  assert.ok(own.some(({ refId }) => refId === result.id));
  await admin.post(`/results/${result.id}/withdraw`, { reason: "Haemolysed" });

  await server.advance({ hours: 12 });
  assert.equal((await floater.refused("GET", chart)).status, 403);
  assert.equal((await auditOf(floater, "cover.end")).length, 1);
});

test("a cover ends when its holder says so, or stops being a clinician", async () => {
  const floater = await hire({ unitIds: [] });
  const cover = { unitId: unit.id, reason: "Break relief", hours: "0,5" };
  await floater.post("/me/cover", cover);
  await floater.post("/me/cover/end");
  assert.equal(await statusOf(floater, chart), 403);
  await floater.post("/me/cover", cover);
  await admin.patch(`/users/${floater.id}`, { role: "phlebotomist" });
  assert.deepEqual((await floater.get("/me")).units, []);
});

test("a critical alert opens its own patient, and no other, to someone off the unit", async () => {
  const elsewhere = await admin.post("/units", { name: "Unstaffed" });
  const contact = await hire({ unitIds: [] });
  await admin.patch(`/units/${elsewhere.id}`, {
    escalationUserIds: [contact.id],
  });
  const [ill, well] = [
    await admit({ unitId: elsewhere.id }),
    await admit({ unitId: elsewhere.id }),
  ];
  await enterResult(ill);
  assert.equal(await statusOf(contact, `/patients/${ill.id}`), 200);
  assert.equal(await statusOf(contact, `/patients/${well.id}`), 403);
});
