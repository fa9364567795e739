import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { standIn } from "../../testing/standIn.js";
import { createWard, uniqueCode } from "../../testing/ward.js";

const server = await standIn();
const { admin, nurse, phlebotomist, unit, admit, hire } =
  await createWard(server);

const listedIds = async () =>
  (await nurse.get(`/patients?unitId=${unit.id}`)).items.map(({ id }) => id);
const setStatus = ({ id }, status) =>
  admin.patch(`/patients/${id}`, { status });
const task = (patient, text = "Weigh") => ({
  patientId: patient.id,
  kind: "task",
  text,
});
const openOrders = async ({ id }) =>
  (await nurse.get(`/patients/${id}`)).orders;

describe("patients", () => {
  test("a clinician sees a unit's patients once assigned to it", async () => {
    const patient = await admit();
    const clinician = await server.signIn("clinician");
    assert.deepEqual((await clinician.get("/patients")).items, []);
    await admin.patch(`/users/${clinician.id}`, { unitIds: [unit.id] });
    const [row] = (await clinician.get(`/patients?unitId=${unit.id}`)).items;
    assert.deepEqual(
      [row.id, row.dob, row.dueCount, row.hasCritical],
      [patient.id, "1954-03-14", 0, false],
    );
  });

  test("a discharged patient drops off the unit's list, and takes no orders", async () => {
    const patient = await admit();
    await setStatus(patient, "discharged");
    assert.ok(!(await listedIds()).includes(patient.id));
    assert.equal(
      (await admin.refused("POST", "/orders", task(patient))).check,
      "discharged",
    );
  });

  test("undoing a discharge keeps the orders, and a later readmission does not", async () => {
    const patient = await admit();
    await admin.post("/orders", task(patient));
    await setStatus(patient, "discharged");
    await setStatus(patient, "admitted");
    assert.equal((await openOrders(patient)).length, 1);
    await setStatus(patient, "discharged");
    await server.advance({ hours: 7 });
    await setStatus(patient, "admitted");
    assert.deepEqual(await openOrders(patient), []);
  });

  test("typed input is tidied, and an edit touches only its own fields", async () => {
    const code = uniqueCode("W");
    const patient = await admit({
      sex: " Male",
      resusStatus: "dnr",
      wristbandCode: `]C0${code}\r\n`,
      allergies: [" Latex "],
    });
    const edited = await admin.patch(`/patients/${patient.id}`, { bed: "9" });
    assert.deepEqual(
      [edited.sex, edited.resusStatus, edited.wristbandCode, edited.allergies],
      ["male", "DNR", code, ["Latex"]],
    );
    assert.deepEqual(
      await phlebotomist.post("/patients/by-wristband", {
        wristbandCode: code,
      }),
      { id: patient.id },
    );
  });

  test("a wristband code or MRN belongs to one patient", async () => {
    const [first, second] = [await admit(), await admit()];
    for (const field of ["wristbandCode", "mrn"]) {
      const refusal = await admin.refused("PATCH", `/patients/${second.id}`, {
        [field]: first[field],
      });
      assert.deepEqual([refusal.status, refusal.field], [409, field]);
    }
  });

  test("an edit of an old version is refused", async () => {
    const { id, version } = await admit();
    await admin.patch(`/patients/${id}`, { bed: "1", version });
    assert.equal(
      (await admin.refused("PATCH", `/patients/${id}`, { bed: "2", version }))
        .check,
      "stale",
    );
    assert.equal((await admin.get(`/patients/${id}`)).bed, "1");
  });

  test("search takes words in any order, and wildcards as text", async () => {
    const { id } = await admit({ name: "ZYLSTRA, Wim" });
    const found = async (text) =>
      (await admin.post("/patients/search", { text })).items.map(
        (row) => row.id,
      );
    assert.deepEqual(await found("wim, zyl"), [id]);
    assert.deepEqual(await found("%"), []);
    const lowerCase = await admit({ name: "de Zylva, Ana" });
    assert.deepEqual(await found("zyl"), [lowerCase.id, id]);
  });
});

describe("orders", () => {
  test("only a clinician acknowledges, and then completes", async () => {
    const { id, status } = await admin.post("/orders", task(await admit()));
    assert.equal(status, "new");
    for (const other of [admin, phlebotomist]) {
      assert.equal(
        (await other.refused("POST", `/orders/${id}/acknowledge`)).check,
        "access",
      );
    }
    assert.equal(
      (await nurse.refused("POST", `/orders/${id}/complete`)).check,
      "not-acknowledged",
    );
    const acknowledged = await nurse.post(`/orders/${id}/acknowledge`);
    assert.deepEqual(
      [acknowledged.status, acknowledged.acknowledgedBy],
      ["acknowledged", nurse.id],
    );
    assert.equal(
      (await nurse.post(`/orders/${id}/complete`)).status,
      "completed",
    );
    assert.equal(
      (await admin.refused("POST", `/orders/${id}/cancel`, { reason: "x" }))
        .check,
      "order-ended",
    );
  });

  test("a replacement needs acknowledging again", async () => {
    const patient = await admit();
    const { id } = await admin.post("/orders", task(patient));
    await nurse.post(`/orders/${id}/acknowledge`);
    await admin.post(`/orders/${id}/replace`, task(patient, "Weigh daily"));
    const orders = await openOrders(patient);
    assert.deepEqual(
      orders.map((order) => [order.status, order.replacesId]),
      [["new", id]],
    );
  });

  test("a medication order needs its details", async () => {
    const order = { ...task(await admit()), kind: "med" };
    assert.equal(
      (await admin.refused("POST", "/orders", order)).field,
      "medOrder",
    );
  });
});

describe("users", () => {
  test("a badge code is unique, and is never given back", async () => {
    const [first, second] = [await hire(), await hire()];
    const refusal = await admin.refused("PATCH", `/users/${second.id}`, {
      badgeCode: first.badgeCode,
    });
    assert.deepEqual(
      [refusal.check, refusal.field],
      ["duplicate", "badgeCode"],
    );
    const answers = JSON.stringify([
      await admin.get("/users"),
      await admin.get("/audit"),
      await first.get("/me"),
    ]);
    assert.ok(
      !answers.includes(first.badgeCode) && !answers.includes("badgeHash"),
    );
  });

  test("the last admin cannot be removed", async () => {
    for (const change of [{ active: false }, { role: "clinician" }]) {
      assert.equal(
        (await admin.refused("PATCH", `/users/${admin.id}`, change)).check,
        "last-admin",
      );
    }
  });
});
