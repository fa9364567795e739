import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { sql } from "kysely";
import { standIn } from "../../testing/standIn.js";
import { createWard, uniqueCode } from "../../testing/ward.js";
import { registerEndpoint } from "./endpoint.js";

const server = await standIn();
const { admin, nurse, admit, unit } = await createWard(server);

const auditOf = async ({ id }) =>
  (await admin.get(`/audit?entityId=${id}`)).items;

const sendRaw = async (body, type = "application/json") => {
  const response = await fetch(`${server.url}/units`, {
    method: "POST",
    headers: { authorization: `Bearer ${admin.token}`, "content-type": type },
    body,
  });
  return { status: response.status, ...(await response.json()) };
};

test("a write is audited with its author and the values it replaced", async () => {
  const patient = await admit({ bed: "1" });
  await admin.patch(`/patients/${patient.id}`, { bed: "2" });
  const [change, admission] = await auditOf(patient);
  assert.equal(admission.action, "patient.admit");
  assert.equal(change.userId, admin.id);
  assert.equal((await auditOf(unit))[0].entityName, unit.name);
  assert.deepEqual(change.detail, { bed: { from: "1", to: "2" } });
});

test("a refusal of access is audited", async () => {
  const stranger = await (await createWard(server)).admit();
  await nurse.refused("GET", `/patients/${stranger.id}`);
  const [refusal] = await auditOf(stranger);
  assert.deepEqual(
    [refusal.action, refusal.userId, refusal.detail.check],
    ["refused", nurse.id, "access"],
  );
});

test("the database refuses to change or delete audit rows", async () => {
  for (const statement of [
    sql`update "auditLog" set action = 'x'`,
    sql`delete from "auditLog"`,
    sql`truncate "auditLog"`,
  ]) {
    await assert.rejects(statement.execute(server.service.db), /append-only/);
  }
});

test("repeats of a keyed write, even at once, get the first answer and change nothing", async () => {
  const patient = await admit();
  const order = { patientId: patient.id, kind: "task", text: "Weigh" };
  const key = { "idempotency-key": randomUUID() };
  const answers = await Promise.all(
    [1, 2, 3, 4].map(() => admin.post("/orders", order, key)),
  );
  answers.push(await admin.post("/orders", order, key));
  assert.equal(new Set(answers.map(({ id }) => id)).size, 1);
  assert.equal((await admin.get(`/patients/${patient.id}`)).orders.length, 1);
  assert.equal((await auditOf(answers[0])).length, 1);

  const other = { ...order, text: "Measure" };
  const refusal = await admin.refused("POST", "/orders", other, key);
  assert.equal(refusal.check, "idempotency");
});

test("a refusal does not use up a key", async () => {
  const key = { "idempotency-key": randomUUID() };
  const taken = await admin.refused("POST", "/units", { name: unit.name }, key);
  assert.deepEqual([taken.check, taken.field], ["duplicate", "name"]);
  assert.ok((await admin.post("/units", { name: uniqueCode("U") }, key)).id);
});

test("bad input is refused with its field", async () => {
  const { id, ...patient } = await admit();
  const cases = [
    [{ dob: "2023-02-29" }, "dob", 400],
    [{ dob: "0000-01-01" }, "dob", 400],
    [{ dob: "2150-01-01" }, "dob", 400],
    [{ name: 7 }, "name", 400],
    [{ name: "a\0b" }, "name", 400],
    [{ name: "\ud800" }, "name", 400],
    [{ name: "x".repeat(201) }, "name", 400],
    [{ allergies: "Penicillin" }, "allergies", 400],
    [{ resusStatus: null }, "resusStatus", 400],
    [{ unitId: "nope" }, "unitId", 400],
    [{ unitId: randomUUID() }, "unitId", 404],
  ];
  for (const [fields, field, status] of cases) {
    for (const request of [
      ["POST", "/patients", { ...patient, ...fields }],
      ["PATCH", `/patients/${id}`, fields],
    ]) {
      const refusal = await admin.refused(...request);
      assert.deepEqual([refusal.field, refusal.status], [field, status]);
      assert.ok(refusal.message.startsWith(field));
    }
  }
});

test("a body that is malformed, too deep or too large is refused", async () => {
  const deep = `{"name":${"[".repeat(5000)}${"]".repeat(5000)}}`;
  for (const body of ["{", "[]", "7", '{"__proto__":{}}', deep]) {
    assert.equal((await sendRaw(body)).check, "input", body.slice(0, 20));
  }
  assert.equal((await sendRaw("<a/>", "text/xml")).check, "input");
  const large = JSON.stringify({ name: "x".repeat(300_000) });
  assert.equal((await sendRaw(large)).check, "too-large");
});

test("an unknown id or route is not found", async () => {
  const demoOnly = "/demo/codes.json";
  for (const path of [
    "/patients/nope",
    `/patients/${randomUUID()}`,
    "/nope",
    demoOnly,
  ]) {
    assert.equal((await admin.refused("GET", path)).check, "not-found");
  }
});

test("paging visits every row once", async () => {
  await Promise.all([1, 2, 3].map(() => admit()));
  const all = await admin.get("/patients?limit=200");
  const seen = [];
  for (let next = ""; next !== null;) {
    const page = await admin.get(
      `/patients?limit=2${next && `&cursor=${next}`}`,
    );
    seen.push(...page.items);
    next = page.next;
  }
  assert.deepEqual(seen, all.items);
  assert.equal((await admin.refused("GET", "/units?limit=201")).field, "limit");
});

test("a route cannot be registered without saying who may call it", () => {
  const route = { method: "GET", url: "/x", summary: "x" };
  assert.throws(() => registerEndpoint(null, null, route), /needs roles/);
});

test("the OpenAPI document describes requests and answers", async () => {
  const { body } = await server.send("GET", "/openapi.json");
  const { requestBody, responses } = body.paths["/patients"].post;
  assert.ok(
    requestBody.content["application/json"].schema.required.includes("dob"),
  );
  assert.ok(responses[201].content["application/json"].schema.properties.mrn);
});

test("the stand-in delays, refuses and drops requests until cleared", async () => {
  const refusal = { status: 422, check: "time", message: "Staged" };
  await server.setConditions({ refusal });
  assert.deepEqual(await admin.refused("GET", "/units"), refusal);
  await server.setConditions({ offline: true });
  await assert.rejects(admin.get("/units"), /fetch failed/);
  await server.setConditions({ delayMs: 60_000 });
  const signal = AbortSignal.timeout(50);
  await assert.rejects(fetch(`${server.url}/health`, { signal }), /timeout/);
  await server.setConditions({});
  assert.equal((await server.send("GET", "/health")).status, 200);
});
