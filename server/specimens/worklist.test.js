import assert from "node:assert/strict";
import { test } from "node:test";
import { createSpecimenWard } from "../../testing/specimenWard.js";
import { standIn } from "../../testing/standIn.js";
import { createWard, uniqueCode } from "../../testing/ward.js";
import { placeOrder } from "../orders/orders.js";
import { lockPatient } from "../patients/lockPatient.js";

const server = await standIn();
const ward = await createSpecimenWard(server);
const { admin, nurse, phlebotomist, admit, order, pendingTube } = ward;
const {
  request,
  collect,
  cautionsOf,
  redrawPath,
  orderStatus,
  pendingOf,
  cardOf,
  alertsFor,
} = ward;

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
