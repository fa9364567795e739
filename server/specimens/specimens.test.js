import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { standIn } from "../../testing/standIn.js";
import { createWard, uniqueCode } from "../../testing/ward.js";
import { lockPatient } from "../patients/lockPatient.js";
import { placeOrder } from "../orders/orders.js";

const server = await standIn();
const ward = await createWard(server);
const { admin, nurse, phlebotomist, admit } = ward;

const order = async (patient, fields, on = ward) =>
  (await on.orderLab(patient, fields)).specimenOrder;

const pendingTube = async (fields, on = ward) => {
  const patient = await on.admit();
  return { patient, specimen: await order(patient, fields, on) };
};

const request = ({ patient, specimen }, changes) => [
  `/specimen-orders/${specimen.id}/collect`,
  {
    wristbandCode: patient.wristbandCode,
    labelCode: specimen.labelCode,
    tubeType: specimen.tubeType,
    volumeMl: specimen.volumeMl,
    ...changes,
  },
];

const collect = (tube, changes) => phlebotomist.post(...request(tube, changes));
const refusal = (tube, changes) =>
  phlebotomist.refused("POST", ...request(tube, changes));
const cautionsOf = async (tube, changes) =>
  (await refusal(tube, changes)).cautions.map(({ caution }) => caution);

const redrawPath = ({ id }) => `/specimen-orders/${id}/redraw`;
const orderStatus = async ({ orderId }) =>
  (await admin.get(`/orders/${orderId}`)).status;
const pendingOf = async ({ id }) =>
  (await phlebotomist.get(`/specimen-orders?status=pending&patientId=${id}`))
    .items;
const cardOf = async ({ id }) =>
  (await phlebotomist.get("/collections")).items.find((card) => card.id === id);
const alertsFor = async (user, patient) =>
  server.service.db
    .selectFrom("alerts")
    .select(["kind", "text"])
    .where("userId", "=", user.id)
    .where("patientId", "=", patient.id)
    .orderBy("id")
    .execute();

test("a wrong label is refused, and the right one collects at the server's time", async () => {
  const tube = await pendingTube();
  assert.match(tube.specimen.labelCode, /^\d{12}$/);
  assert.equal((await refusal(tube, { labelCode: "NOPE" })).check, "label");

  const before = await server.time();
  const saved = await collect(tube, { collectedAt: "2001-01-01T00:00:00Z" });
  assert.equal(saved.status, "collected");
  assert.equal(saved.collectedBy, phlebotomist.id);
  assert.ok(saved.collectedAt >= before);
  assert.equal(await orderStatus(saved), "completed");
  assert.deepEqual(await pendingOf(tube.patient), []);
});

test("failed checks come in the documented order", async () => {
  const tube = await pendingTube();
  await admin.post(`/orders/${tube.specimen.orderId}/cancel`, { reason: "x" });
  await admin.patch(`/patients/${tube.patient.id}`, { status: "discharged" });
  const { check, failures } = await refusal(tube, {
    wristbandCode: "X",
    labelCode: "Y",
    tubeType: "Gold",
    volumeMl: 0,
  });
  assert.equal(check, "patient");
  assert.deepEqual(
    failures.map((failed) => failed.check),
    ["patient", "label", "discharged", "order-ended", "tube", "volume"],
  );
});

test("a stale scan, a missing scan and an impossible volume are refused", async () => {
  const tube = await pendingTube();
  for (const [changes, check] of [
    [{ scanAgeSeconds: 601 }, "patient"],
    [{ wristbandCode: undefined }, "input"],
    [{ labelCode: " " }, "input"],
    [{ volumeMl: null }, "input"],
    [{ volumeMl: "" }, "input"],
    [{ volumeMl: -1 }, "volume"],
    [{ volumeMl: 40 }, "volume"],
    [{ tubeType: "pink" }, "tube"],
  ]) {
    assert.equal((await refusal(tube, changes)).check, check);
  }
  const saved = await collect(tube, {
    scanAgeSeconds: 600,
    labelCode: `]C0${tube.specimen.labelCode}\r\n`,
    tubeType: " edta ",
    volumeMl: "3,5",
  });
  assert.equal(saved.collectedVolumeMl, 3.5);
});

test("a label is told apart as another patient's or another tube's", async () => {
  const tube = await pendingTube();
  const stranger = await admit({ name: "LINDQVIST, Anders" });
  const theirs = await refusal(tube, {
    labelCode: (await order(stranger)).labelCode,
  });
  assert.match(theirs.message, /another patient/);
  assert.doesNotMatch(JSON.stringify(theirs), /LINDQVIST|[0-9a-f-]{36}/);

  const sibling = await order(tube.patient, { tubeType: "Gold" });
  const mine = await refusal(tube, { labelCode: sibling.labelCode });
  assert.deepEqual([mine.check, mine.otherSpecimenId], ["label", sibling.id]);
});

test("two people submitting at once make one record", async () => {
  const tube = await pendingTube();
  const answers = await Promise.all(
    [phlebotomist, nurse].map((user) => user.send("POST", ...request(tube))),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  const { body } = answers.find(({ status }) => status === 409);
  assert.equal(body.check, "already-recorded");
  assert.match(body.message, /collected by (Pia|Nora) \w+, \d\d:\d\d/);
});

test("a retry with the same key gets the first answer", async () => {
  const tube = await pendingTube();
  const headers = { "idempotency-key": randomUUID() };
  const first = await phlebotomist.post(...request(tube), headers);
  assert.deepEqual(await phlebotomist.post(...request(tube), headers), first);
});

test("a short draw needs its caution accepted, with a note", async () => {
  const tube = await pendingTube({ tubeType: "citrate", volumeMl: 2.7 });
  const short = { volumeMl: 2.42, acceptCautions: ["short-draw"] };
  assert.deepEqual(await cautionsOf(tube, short), ["short-draw"]);
  const saved = await collect(tube, { ...short, note: "Vein collapsed" });
  assert.deepEqual(
    [saved.acceptCautions, saved.note],
    [["short-draw"], "Vein collapsed"],
  );
});

test("only a timed draw is cautioned for being early", async () => {
  const dueAt = await server.time(45);
  const timed = await pendingTube({ priority: "timed", dueAt });
  assert.deepEqual(await cautionsOf(timed), ["early-draw"]);
  assert.equal(
    (await collect(await pendingTube({ dueAt }))).status,
    "collected",
  );
});

test("not collected needs a listed reason, alerts clinicians and stays on the worklist", async () => {
  const { patient, specimen } = await pendingTube();
  const path = `/specimen-orders/${specimen.id}/collect`;
  for (const body of [{}, { reason: "busy" }, { reason: "other", note: " " }]) {
    assert.equal((await phlebotomist.refused("POST", path, body)).status, 400);
  }
  const saved = await phlebotomist.post(path, { reason: "Patient Away" });
  assert.deepEqual(
    [saved.status, saved.reason, saved.collectedAt],
    ["notCollected", "patient away", null],
  );
  assert.deepEqual((await alertsFor(nurse, patient)).at(-1), {
    kind: "task",
    text: "Not collected (patient away): Blood count",
  });
  assert.equal((await cardOf(patient)).specimens[0].status, "notCollected");

  await admin.post(`/orders/${specimen.orderId}/cancel`, { reason: "x" });
  assert.equal(await cardOf(patient), undefined);
  const late = await nurse.refused("POST", redrawPath(specimen), {
    reason: "x",
  });
  assert.equal(late.check, "order-ended");
});

test("several tubes are missed together or not at all", async () => {
  const tube = await pendingTube();
  const { patient } = tube;
  const ids = [(await order(patient)).id, (await order(patient)).id];
  await collect(tube);
  const path = `/patients/${patient.id}/specimens/not-collected`;
  const strangers = (await pendingTube()).specimen;
  for (const [id, check] of [
    [tube.specimen.id, "already-recorded"],
    [strangers.id, "not-found"],
  ]) {
    const body = { specimenIds: [...ids, id], reason: "refused" };
    assert.equal((await nurse.refused("POST", path, body)).check, check);
  }
  assert.equal((await pendingOf(patient)).length, 2);
  await nurse.post(path, { specimenIds: ids, reason: "refused" });
  assert.deepEqual(await pendingOf(patient), []);
  const alerts = await alertsFor(nurse, patient);
  assert.equal(alerts.filter(({ kind }) => kind === "task").length, 1);
});

test("a redraw reopens the order under a new label, and the old label is dead", async () => {
  const old = await pendingTube();
  const { patient } = old;
  const redraw = ["POST", redrawPath(old.specimen), { reason: "Haemolysed" }];
  assert.equal((await admin.refused(...redraw)).check, "state");
  await collect(old);
  const specimen = await admin.post(...redraw.slice(1));
  assert.equal(specimen.redrawOfId, old.specimen.id);
  assert.equal(await orderStatus(specimen), "active");
  assert.equal((await admin.refused(...redraw)).check, "already-recorded");

  const { labelCode } = old.specimen;
  const dead = await refusal({ patient, specimen }, { labelCode });
  assert.match(dead.message, /replaced by a redraw/);
  await collect({ patient, specimen });
  assert.equal(await orderStatus(specimen), "completed");

  const { specimens } = await nurse.get(`/patients/${patient.id}/specimens`);
  assert.deepEqual(
    specimens.map(({ events }) => events.map((e) => e.reason ?? e.check)),
    [["Haemolysed"], ["label"]],
  );
});

test("draw notes can be corrected, and each set is kept", async () => {
  const tube = await pendingTube();
  const path = `/patients/${tube.patient.id}/specimens`;
  const note = (drawNotes) => [
    `${path}/notes`,
    { specimenIds: [tube.specimen.id], drawNotes },
  ];
  assert.equal((await nurse.refused("POST", ...note([]))).check, "state");
  await collect(tube);
  const twoSites = note(["left arm", "right arm"]);
  assert.equal((await nurse.refused("POST", ...twoSites)).check, "input");
  await phlebotomist.post(...note(["left arm"]));
  await phlebotomist.post(...note(["right arm", "line draw"]));
  const [saved] = (await nurse.get(path)).specimens;
  assert.deepEqual(saved.drawNotes, ["right arm", "line draw"]);
  assert.deepEqual(saved.events[0].drawNotes, ["left arm"]);
});

test("a STAT order alerts the unit's phlebotomists, and follows a transfer", async () => {
  const { patient } = await pendingTube();
  assert.deepEqual(await alertsFor(phlebotomist, patient), []);
  await order(patient, { test: "Troponin", priority: "stat" });
  const alert = [{ kind: "order", text: "STAT draw: Troponin" }];
  assert.deepEqual(await alertsFor(phlebotomist, patient), alert);
  const next = await createWard(server);
  await admin.patch(`/patients/${patient.id}`, { unitId: next.unit.id });
  assert.deepEqual(await alertsFor(next.phlebotomist, patient), alert);
});

test("the list pages by due time, without discharged patients or other units", async () => {
  const own = await createWard(server);
  const patient = await own.admit();
  const ids = [];
  for (const minutes of [30, -30, 0]) {
    ids.push((await order(patient, { dueAt: await server.time(minutes) })).id);
  }
  const gone = await pendingTube({}, own);
  await admin.patch(`/patients/${gone.patient.id}`, { status: "discharged" });
  const path = "/specimen-orders?status=pending&limit=2";
  const first = await own.phlebotomist.get(path);
  const second = await own.phlebotomist.get(`${path}&cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    [ids[1], ids[2], ids[0]],
  );
  assert.equal(second.next, null);
});

test("the worklist warns of a namesake who has no tubes", async () => {
  const patient = await admit({ name: "TRAN, Minh" });
  await order(patient);
  assert.equal((await cardOf(patient)).similarName, false);
  await admit({ name: "Trần, Linh" });
  assert.equal((await cardOf(patient)).similarName, true);
});

test("admins and other units' staff cannot collect", async () => {
  const tube = await pendingTube();
  const outsider = (await createWard(server)).phlebotomist;
  for (const user of [admin, outsider]) {
    assert.equal((await user.refused("POST", ...request(tube))).status, 403);
  }
  const path = `/patients/${tube.patient.id}/specimens`;
  assert.equal((await outsider.refused("GET", path)).status, 403);
});

test("an order cannot reuse a label, or use the wristband as one", async () => {
  const { patient, specimen } = await pendingTube();
  await assert.rejects(
    order(patient, { labelCode: specimen.labelCode, shareLabel: true }),
    /409.*duplicate/,
  );
  await assert.rejects(
    order(patient, { labelCode: patient.wristbandCode }),
    /400.*differ from the wristband/,
  );
});

test("tests that share the lab's label are one tube", async () => {
  const patient = await admit();
  const labelCode = uniqueCode("LAB");
  const organisation = { id: patient.orgId };
  const share = (name, tubeType = "SST") =>
    server.service.write({ organisation }, async (write) => {
      const placed = await placeOrder(
        write,
        await lockPatient(write, patient.id),
        {
          kind: "lab",
          text: name,
          specimenOrder: {
            ...{ test: name, tubeType, volumeMl: 5, dueAt: write.now },
            ...{ priority: "routine", labelCode, shareLabel: true },
          },
        },
      );
      return placed.specimenOrder;
    });
  const dropped = await share("Lipids");
  const sodium = await share("Sodium", "gold");
  const urea = await share("Urea");
  await assert.rejects(share("INR", "citrate"), /another type of tube/);
  await admin.post(`/orders/${dropped.orderId}/cancel`, { reason: "x" });

  const { collectedAt } = await collect({ patient, specimen: urea });
  assert.equal(await orderStatus(sodium), "completed");
  assert.equal(await orderStatus(dropped), "cancelled");
  const addOn = await share("Magnesium");
  assert.equal(addOn.collectedAt.toISOString(), collectedAt);

  await nurse.post(redrawPath(sodium), { reason: "Clotted" });
  const redrawn = await pendingOf(patient);
  assert.deepEqual(
    redrawn.map((specimen) => specimen.test),
    ["Sodium", "Urea", "Magnesium"],
  );
  assert.equal(new Set(redrawn.map((tube) => tube.labelCode)).size, 1);
});

test("others see who is at a bedside, until they leave", async () => {
  const patient = await admit();
  const path = `/patients/${patient.id}/bedside-visit`;
  const seen = async () =>
    (await nurse.get("/bedside-visits")).items.map((v) => v.displayName);
  const wrong = await phlebotomist.refused("POST", path, {
    wristbandCode: "X",
  });
  assert.equal(wrong.check, "patient");
  assert.deepEqual(await seen(), []);
  await phlebotomist.post(path, { wristbandCode: patient.wristbandCode });
  assert.deepEqual(await seen(), ["Pia Phlebotomist"]);
  await phlebotomist.delete(path);
  assert.deepEqual(await seen(), []);
});

test("an admin's catalogue edit applies to pending tubes, and names stay unambiguous", async () => {
  const name = uniqueCode("Trace ");
  const fields = {
    ...{ name, capColour: "royal blue", additive: "None" },
    ...{ volumeMl: 6, maxVolumeMl: 7, inversions: 0 },
  };
  const clash = { ...fields, aliases: ["Purple top"] };
  assert.match(
    (await admin.refused("POST", "/tubes", clash)).message,
    /Lavender/,
  );
  const { id } = await admin.post("/tubes", fields);
  const tube = await pendingTube({ tubeType: name, volumeMl: 6 });
  const renamed = uniqueCode("Metals ");
  await admin.patch(`/tubes/${id}`, { name: renamed, minFillPercent: 80 });
  const entry = { tubeType: renamed, volumeMl: 4 };
  assert.deepEqual(await cautionsOf(tube, entry), ["short-draw"]);
  const { items } = await phlebotomist.get("/tubes");
  assert.deepEqual([items[0].name, items.at(-1).id], ["Blood culture", id]);
});

test("the report counts each unit's draws, misses, redraws and near misses", async () => {
  const own = await createWard(server);
  const user = own.phlebotomist;
  const onTime = await pendingTube({}, own);
  const late = await pendingTube({ dueAt: await server.time(-61) }, own);
  const missed = await pendingTube({}, own);
  await user.refused("POST", `/specimen-orders/${late.specimen.id}/check`, {
    labelCode: "X",
  });
  await user.refused("POST", ...request(late, { tubeType: "red" }));
  await user.refused("POST", ...request(late, { volumeMl: 1 }));
  await user.post(...request(late));
  const typedCodes = [{ field: "labelCode", reason: "Smudged" }];
  await user.post(...request(onTime, { typedCodes }));
  await user.post(request(missed)[0], { reason: "no access" });
  await user.post(redrawPath(missed.specimen), { reason: "Try again" });

  const { rows } = await admin.get("/reports/specimens");
  assert.deepEqual(
    rows.find(({ unit }) => unit === own.unit.name),
    {
      ...{ unit: own.unit.name, collected: 2, onTime: 1, onTimePercent: 50 },
      ...{ notCollected: 1, refused: 0, noAccess: 1, patientAway: 0, other: 0 },
      ...{ redraws: 1, nearMisses: 2, typedCodes: 1 },
    },
  );
  const csv = String(await admin.get("/reports/specimens?format=csv"));
  assert.ok(csv.includes(`${own.unit.name},2,1,50,1,0,1,0,0,1,2,1`));
});
