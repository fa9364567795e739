import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { standIn } from "../../testing/standIn.js";
import { createWard, uniqueCode } from "../../testing/ward.js";

const server = await standIn();
const { admin, nurse, cosigner, admit } = await createWard(server);
const elsewhere = await createWard(server);

describe("custom lists", () => {
  const listOf = async (patients) => {
    const { id } = await nurse.post("/patient-lists", {
      name: uniqueCode("Round "),
    });
    const path = `/patient-lists/${id}/patients`;
    await Promise.all(
      patients.map((patient) => nurse.post(path, { patientId: patient.id })),
    );
    return path;
  };
  const rowsAt = async (path) =>
    (await nurse.get(path)).items.map(({ id, status }) => [id, status]);

  test("patients are added once and removed, and a discharged one stays, marked", async () => {
    const [first, second] = [await admit(), await admit()];
    const path = await listOf([second, first, first]);
    await admin.patch(`/patients/${second.id}`, { status: "discharged" });
    assert.deepEqual(await rowsAt(path), [
      [first.id, "admitted"],
      [second.id, "discharged"],
    ]);
    await nurse.delete(`${path}/${second.id}`);
    assert.deepEqual(await rowsAt(path), [[first.id, "admitted"]]);
  });

  test("a list neither takes nor shows a patient out of the owner's reach", async () => {
    const patient = await admit();
    const path = await listOf([patient]);
    await admin.patch(`/patients/${patient.id}`, { unitId: elsewhere.unit.id });
    assert.deepEqual(await rowsAt(path), []);
    assert.equal(
      (await nurse.refused("POST", path, { patientId: patient.id })).check,
      "access",
    );
  });

  test("a list is its owner's alone", async () => {
    const { id } = await nurse.post("/patient-lists", { name: "Nights" });
    const path = `/patient-lists/${id}`;
    assert.equal(
      (await nurse.refused("POST", "/patient-lists", { name: "nights " }))
        .field,
      "name",
    );
    assert.deepEqual((await cosigner.get("/patient-lists")).items, []);
    assert.equal(
      (await cosigner.refused("GET", `${path}/patients`)).status,
      404,
    );
    assert.equal((await cosigner.refused("DELETE", path)).status, 404);
    assert.equal((await nurse.patch(path, { name: "Days" })).name, "Days");
    await nurse.delete(path);
    assert.equal((await nurse.refused("GET", `${path}/patients`)).status, 404);
  });
});

describe("the summary", () => {
  test("shows the latest of each vital, skipping one entered in error", async () => {
    const path = `/patients/${(await admit()).id}`;
    const latest = async () =>
      (await nurse.get(path)).vitals.map(
        ({ type, value, unit }) => `${type} ${value} ${unit}`,
      );
    await nurse.post(`${path}/vitals`, {
      Pain: 0,
      Temp: "37,2",
      BP: " 120 / 80",
      HR: "72",
      RR: "",
    });
    const { items } = await nurse.post(`${path}/vitals`, { Temp: "101.3" });
    assert.deepEqual(await latest(), [
      "HR 72 /min",
      "BP 120/80 mmHg",
      "Temp 101.3 °F",
      "Pain 0 /10",
    ]);
    await nurse.post(`/vitals/${items[0].id}/withdraw`, {
      reason: "Wrong patient",
    });
    assert.equal((await latest())[2], "Temp 37.2 °C");
  });

  test("an impossible vital is refused, with the rest of its set", async () => {
    const path = `/patients/${(await admit()).id}`;
    for (const wrong of [
      { BP: "80/120" },
      { BP: "120" },
      { Temp: "372" },
      { SpO2: "101" },
      { Pain: "2.5" },
    ]) {
      const { field } = await nurse.refused("POST", `${path}/vitals`, {
        HR: "70",
        ...wrong,
      });
      assert.equal(field, Object.keys(wrong)[0]);
    }
    assert.match(
      (await nurse.refused("POST", `${path}/vitals`, {})).message,
      /at least one/,
    );
    assert.deepEqual((await nurse.get(path)).vitals, []);
  });

  test("a resolved problem stays, below the active ones", async () => {
    const path = `/patients/${(await admit()).id}`;
    await nurse.post(`${path}/problems`, {
      text: "Heart failure",
      onset: "2019-02-28",
    });
    const { id } = await nurse.post(`${path}/problems`, { text: "Delirium" });
    await cosigner.patch(`/problems/${id}`, { active: false });
    assert.deepEqual(
      (await nurse.get(path)).problems.map(({ text, onset, active }) => [
        text,
        onset,
        active,
      ]),
      [
        ["Heart failure", "2019-02-28", true],
        ["Delirium", null, false],
      ],
    );
    const future = { text: "Gout", onset: "2190-01-01" };
    assert.equal(
      (await nurse.refused("POST", `${path}/problems`, future)).field,
      "onset",
    );
  });
});
