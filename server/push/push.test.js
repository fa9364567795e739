import assert from "node:assert/strict";
import { test } from "node:test";
import { scratchFolder, spawnServer } from "../../testing/command.js";
import { createTestDatabase, testPostgresUrl } from "../../testing/database.js";
import {
  connectPhone,
  newPushToken,
  openPushSocket,
} from "../../testing/pushClient.js";
import { startTestServer } from "../../testing/server.js";
import { standIn } from "../../testing/standIn.js";
import { createWard } from "../../testing/ward.js";
import { NOT_REGISTERED } from "./switchboard.js";

const server = await standIn();

const setUp = async (on = server, options) => {
  const ward = await createWard(on);
  const patient = await ward.admit();
  const phone = await connectPhone(on, ward.nurse, options);
  const enter = (fields) => ward.enterResult(patient, fields);
  return { ...ward, patient, phone, enter };
};

const isRejected = async (token) =>
  (await (await openPushSocket(server, token)).closed) === NOT_REGISTERED;

const pushesTo = async (phone) => {
  await phone.sync();
  return phone.messages.filter(({ type }) => type === "alert");
};

test("a push carries only an id and a kind, and only its own user can confirm it", async () => {
  const { admin, nurse, cosigner, phone, enter } = await setUp(server, {
    confirm: false,
  });
  const result = await enter();
  const [{ id }] = (await nurse.get("/alerts")).items;
  assert.deepEqual(await phone.next("alert"), {
    type: "alert",
    id,
    kind: "critical",
  });
  const confirmFrom = async (from) => {
    for (const noise of ["", "null", '{"type":"received","id":7}'])
      from.socket.send(noise);
    from.socket.send(JSON.stringify({ type: "received", id }));
    await from.sync();
    const { recipients } = await admin.get(`/critical-results/${result.id}`);
    return recipients
      .filter(({ reachedAt }) => reachedAt)
      .map(({ userId }) => userId);
  };
  const other = await connectPhone(server, cosigner, { confirm: false });
  assert.deepEqual(await confirmFrom(other), []);
  assert.deepEqual(await confirmFrom(phone), [nurse.id]);
});

test("a push token opens only the socket, and a session token does not", async () => {
  const { nurse, phone } = await setUp();
  assert.equal(
    (await server.send("GET", "/alerts", { token: phone.token })).status,
    401,
  );
  assert.ok(await isRejected(nurse.token));
  assert.equal(
    (await nurse.refused("POST", "/push-tokens", { token: "short" })).field,
    "token",
  );
});

test("a registration outlives the idle lock and a second session", async () => {
  const { nurse, phone, enter } = await setUp();
  await server.advance({ minutes: 16 });
  assert.equal((await nurse.send("GET", "/alerts")).status, 401);
  await enter();
  await phone.next("alert");
  await nurse.post("/push-tokens", { token: phone.token });
  await enter();
  await phone.next("alert");
  await nurse.post("/auth/sign-out");
  assert.equal(await phone.closed, NOT_REGISTERED);
});

for (const [ending, end] of Object.entries({
  "signing out": ({ nurse }) => nurse.post("/auth/sign-out"),
  "signing out while locked": ({ phone }) =>
    phone.socket.send('{"type":"unregister"}'),
  deactivation: ({ admin, nurse }) =>
    admin.patch(`/users/${nurse.id}`, { active: false }),
  "the phone's next user": ({ cosigner, phone }) =>
    cosigner.post("/push-tokens", {
      token: newPushToken(),
      replaces: phone.token,
    }),
})) {
  test(`${ending} ends a registration`, async () => {
    const ward = await setUp();
    await end(ward);
    assert.equal(await ward.phone.closed, NOT_REGISTERED);
    assert.ok(await isRejected(ward.phone.token));
  });
}

test("a token that passes to another user stops hearing the first one's alerts", async () => {
  const { phone, phlebotomist, enter } = await setUp();
  const shared = await connectPhone(server, phlebotomist, {
    token: phone.token,
  });
  await phone.closed;
  await enter();
  assert.deepEqual(await pushesTo(shared), []);
});

test("a phone that was away hears what still matters, criticals first", async () => {
  const { nurse, cosigner, phone, enter } = await setUp();
  phone.socket.close();
  await phone.closed;
  const waiting = await enter();
  await cosigner.post(`/critical-results/${(await enter()).id}/own`);
  await enter({ critical: false });
  const back = await openPushSocket(server, phone.token);
  const { items } = await nurse.get("/alerts");
  assert.equal(
    (await back.next("alert")).id,
    items.find(({ refId }) => refId === waiting.id).id,
  );
  assert.equal((await back.next("alert")).kind, "result");
  assert.deepEqual(await pushesTo(back), []);
});

test("every kind but critical can be quieted, and the badge still follows", async () => {
  const { nurse, phone, enter } = await setUp();
  await nurse.refused("PUT", "/alert-settings", { quietKinds: ["critical"] });
  await nurse.put("/alert-settings", { quietKinds: ["result"] });
  await enter({ critical: false });
  await enter();
  assert.equal((await phone.next("alert")).kind, "critical");
  await phone.next("changed", ({ topics }) => topics.includes("alerts"));
});

test("a phone hears of changes on its own units only, also after a move", async () => {
  const { admin, nurse, phone } = await setUp();
  const other = await setUp();
  const hearsPatients = ({ topics }) => topics.includes("patients");
  await admin.patch(`/users/${nurse.id}`, { unitIds: [] });
  await phone.next("changed", ({ topics }) => topics.includes("me"));
  phone.messages.length = 0;
  await other.admit();
  other.phone.messages.length = 0;
  await other.phone.next("changed", hearsPatients);
  await phone.sync();
  assert.ok(!phone.messages.some(hearsPatients));
  await admin.patch(`/users/${nurse.id}`, { unitIds: [other.unit.id] });
  await other.admit();
  await phone.next("changed", hearsPatients);
});

test("coverage and a test alert show whose phone is there", async () => {
  const { admin, nurse, unit, phone } = await setUp();
  const { items } = await admin.get("/coverage");
  const { covered, clinicians } = items.find(({ id }) => id === unit.id);
  assert.deepEqual(
    [covered, ...clinicians.map(({ reachable }) => reachable)],
    [true, true, false],
  );
  await nurse.put("/alert-settings", { quietKinds: ["task"] });
  const { id } = await admin.post("/test-alerts", { unitId: unit.id });
  await phone.next("alert");
  await phone.sync();
  const answers = (await admin.get(`/test-alerts/${id}`)).items;
  assert.deepEqual(
    answers.map(({ reachedAt }) => Boolean(reachedAt)),
    [true, false],
  );
});

test("a ward too large for one notification is alerted whole", async () => {
  const { admin, unit, hire, enter } = await setUp();
  for (let count = 0; count < 100; count += 1) {
    await admin.post("/users", {
      authSubject: `crowd${count}`,
      displayName: "Test Clinician",
      role: "clinician",
      unitIds: [unit.id],
    });
  }
  const last = await connectPhone(server, await hire());
  const { id } = await enter();
  await last.next("alert");
  assert.equal(
    (await admin.get(`/critical-results/${id}`)).recipients.length,
    103,
  );
});

test("a server killed before any phone heard still pushes, and still escalates", async (t) => {
  const dataDirectory = scratchFolder();
  const doomed = await spawnServer(["serve", "--data", dataDirectory]);
  t.after(() => doomed.stop());
  const { phone, enter } = await setUp(doomed, { confirm: false });
  // Whatever the server sends from here on is never read.
  phone.socket.pause();
  const result = await enter();
  await doomed.stop("SIGKILL");
  phone.socket.terminate();

  const restarted = await standIn({ dataDirectory });
  await restarted.advance({ seconds: 31 });
  const admin = await restarted.signIn("admin");
  assert.equal((await admin.get("/alerts")).items[0].refId, result.id);
  const back = await openPushSocket(restarted, phone.token);
  assert.equal((await back.next("alert")).kind, "critical");
});

test(
  "a phone on one process hears a result from another, and it escalates once",
  { skip: !testPostgresUrl && "needs TEST_DATABASE_URL" },
  async (t) => {
    const { url: databaseUrl, drop } = await createTestDatabase();
    const one = await startTestServer({ databaseUrl });
    const two = await startTestServer({ databaseUrl });
    t.after(() => Promise.all([one.stop(), two.stop()]).then(drop));
    const ward = await createWard(one);
    const phone = await connectPhone(two, ward.nurse);
    const { id } = await ward.enterResult(await ward.admit());
    await phone.next("alert");
    await Promise.all([one, two].map((each) => each.advance({ minutes: 5 })));
    const { timeline } = await ward.admin.get(`/critical-results/${id}`);
    assert.equal(
      timeline.filter(({ event }) => event === "escalated").length,
      1,
    );
    await ward.admin.patch(`/users/${ward.nurse.id}`, { active: false });
    assert.equal(await phone.closed, NOT_REGISTERED);
  },
);
