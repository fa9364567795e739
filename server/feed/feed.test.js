import assert from "node:assert/strict";
import { test } from "node:test";
import { feedWard } from "../../testing/feed.js";
import { adt, message, obx, oru, person, pid, rde } from "../../testing/hl7.js";
import { uniqueCode } from "../../testing/ward.js";

const ward = await feedWard();
const { server, admin, nurse, unitCode } = ward;
const {
  send,
  chartOf,
  admitByFeed,
  applied,
  held,
  replay,
  alertsOf,
  missingFrom,
  medOrdersOf,
} = ward;
const drug = (await ward.stock()).barcode;

const currentResults = async (who) =>
  (await chartOf(who)).results.filter(({ status }) => status === "current");
const mapUnit = (code) =>
  admin.post("/units", { name: code, feedCodes: [code.toLowerCase()] });

test("a stay: admit, update, transfer, discharge and their cancellations", async () => {
  const who = await admitByFeed({}, ["AL1|1|DA|^Penicillin"]);
  const state = async (...fields) => {
    const chart = await chartOf(who);
    return fields.map((field) => chart[field]);
  };
  assert.deepEqual(
    await state("name", "dob", "sex", "bed", "wristbandCode", "resusStatus"),
    ["Varga, Ilse", "1961-04-09", "female", "12-A", who.mrn, null],
  );
  await applied(adt("A08", { ...who, name: "VÁRGA^Ilsa" }, unitCode));
  assert.deepEqual(await state("name", "bed", "allergies"), [
    "VÁRGA, Ilsa",
    "12-A",
    ["Penicillin"],
  ]);

  const other = await mapUnit(uniqueCode("ICU"));
  await applied(adt("A02", who, `${other.name}^3`));
  assert.deepEqual(await state("unitId", "bed"), [other.id, "3"]);
  await applied(adt("A12", who, `${unitCode}^12^A`));
  await applied(rde(who, { placer: "1", drug }));
  await admin.patch(`/patients/${who.id}`, { resusStatus: "DNR" });
  await applied(adt("A03", who, "HOME"));
  assert.deepEqual(await state("status"), ["discharged"]);
  await applied(adt("A13", who, ""));
  assert.deepEqual(await state("status", "resusStatus"), ["admitted", "DNR"]);
  assert.equal((await medOrdersOf(who)).length, 1);

  await applied(adt("A11", who, ""));
  await applied(adt("A04", who, unitCode));
  assert.deepEqual(await state("status", "resusStatus", "orders"), [
    "admitted",
    null,
    [],
  ]);
});

test("allergies are added, and removed only by name", async () => {
  const who = await admitByFeed({}, ["AL1|1||^No known allergies"]);
  await applied(
    adt("A60", who, "", ["IAM|1|DA|^Codeine|||A", "IAM|2|FA|^Peanut|||A"]),
  );
  await applied(adt("A08", who, "", ["AL1|1||^NKDA"]));
  await applied(adt("A60", who, "", ["IAM|1|FA|^PEANUT|||D"]));
  assert.deepEqual((await chartOf(who)).allergies, ["Codeine"]);
});

test("a merge, and the end of another visit, wait for a person", async () => {
  const who = person();
  await applied(adt("A01", who, unitCode, [], "STAY"));
  await held(adt("A03", who, unitCode, [], "CLINIC"), /visit/);
  await held(message("ADT^A40", [pid(who), "MRG|OLD1"]), /merges/);
  assert.equal((await chartOf(who)).status, "admitted");
  assert.deepEqual(await missingFrom(who), ["Merge with another record"]);
});

test("held messages replay in order, and never undo a later one", async () => {
  const [who, code] = [person(), uniqueCode("NEW")];
  await held(adt("A01", who, `${code}^1`), /No unit has the feed code/);
  const move = await held(adt("A02", who, `${unitCode}^2`), /No patient/);
  await mapUnit(code);
  assert.deepEqual(
    (await replay(move)).map(({ outcome }) => outcome),
    ["Admitted", "Transferred"],
  );
  assert.equal(
    (await admin.refused("POST", `/feed/messages/${move.id}/replay`)).check,
    "state",
  );

  const stale = await held(
    adt("A02", who, `X${code}^3`, ["AL1|1||^Latex"]),
    /No unit/,
  );
  assert.deepEqual(await missingFrom(who), ["Allergy: Latex"]);
  assert.equal((await alertsOf(nurse, stale, "task")).length, 1);
  await applied(adt("A02", who, `${unitCode}^4`));
  await mapUnit(`X${code}`);
  await replay(stale);
  const { bed, allergies, heldMessages } = await chartOf(who);
  assert.deepEqual([bed, allergies, heldMessages], ["4", ["Latex"], []]);
});

test("a resend changes nothing, but a reused control id is a new message", async () => {
  const who = await admitByFeed();
  const [first, second] = ["4.1", "4.2"].map((value) =>
    oru(who, [obx({ 5: value })], { header: { 10: "SAME" } }),
  );
  await applied(first);
  assert.match(await send(first.replaceAll("\r", "\r\n")), /^resent/);
  await applied(second);
  assert.equal((await currentResults(who)).length, 2);
});

test("preliminary then final alerts once; a correction and a withdrawal follow it", async () => {
  const who = await admitByFeed();
  const report = (fields, ...notes) =>
    applied(
      oru(who, [obx({ 5: "6.40", 8: "HH", ...fields }), ...notes], {
        filler: "F1",
      }),
    );
  await report({ 11: "P" });
  await report({ 11: "F" }, "NTE|1||Not haemolysed");
  const [result, ...others] = await currentResults(who);
  assert.deepEqual(
    [
      result.value,
      result.unit,
      result.refHigh,
      result.critical,
      result.notes,
      others,
    ],
    ["6.40", "mmol/L", 5.1, true, "Not haemolysed", []],
  );
  assert.equal((await alertsOf(nurse, who, "critical")).length, 1);
  assert.equal(
    (await nurse.get(`/critical-results/${result.id}`)).status,
    "open",
  );

  await report({ 5: "6.9", 11: "C" });
  const [correction] = await currentResults(who);
  assert.equal(correction.correctsId, result.id);
  await report({ 5: '""', 11: "W" });
  assert.deepEqual(await currentResults(who), []);
  assert.equal(
    (await nurse.get(`/critical-results/${correction.id}`)).status,
    "withdrawn",
  );
});

test("samples from different times stand side by side, and pending ones are left out", async () => {
  const who = await admitByFeed();
  const at = (time, value) => obx({ 5: value, 14: `20260105${time}` });
  await applied(
    oru(
      who,
      [at("0800", "5"), at("0900", "9"), obx({ 3: "NA", 5: "", 11: "I" })],
      { filler: "G" },
    ),
  );
  await applied(oru(who, [at("1000", "7")], { filler: "G" }));
  const { items } = await admin.get(`/audit?patientId=${who.id}`);
  assert.equal(
    items.filter(({ action }) => action === "result.record").length,
    3,
  );
  assert.ok(!items.some(({ action }) => action === "result.supersede"));
});

test("each patient in one message gets their own results", async () => {
  const [a, b] = [await admitByFeed(), await admitByFeed()];
  await applied(
    oru(a, [obx({ 5: "4.0" }), pid(b), "OBR|1||F9|BMP", obx({ 5: "5.0" })]),
  );
  const values = async (who) =>
    (await currentResults(who)).map(({ value }) => value);
  assert.deepEqual([await values(a), await values(b)], [["4.0"], ["5.0"]]);
});

test("a critical value for a doubtful patient goes on no chart, and alerts the fallback", async () => {
  const who = await admitByFeed();
  const critical = [obx({ 5: "7.1", 8: "HH" })];
  const wrongDob = await held(
    oru({ ...who, dob: "19610410" }, critical),
    /birth date/,
  );
  await held(oru({ ...who, name: "Vargas^Ilse" }, critical), /family name/);
  assert.deepEqual(await currentResults(who), []);
  assert.match(
    (await missingFrom(who))[0],
    /^A result came with this MRN, but another name/,
  );
  const [alert] = await alertsOf(admin, wrongDob, "critical");
  assert.match(alert.text, /Potassium 7.1 mmol\/L/);
  assert.equal(
    (await nurse.refused("GET", `/feed/messages/${wrongDob.id}`)).status,
    403,
  );

  await admin.patch(`/patients/${who.id}`, { dob: "1961-04-10" });
  await replay(wrongDob);
  assert.equal((await alertsOf(nurse, who, "critical")).length, 1);
});

test("a critical value in a type that we refuse is still alerted", async () => {
  const text = oru(person(), [obx({ 8: "LL" })], { header: { 9: "OUL^R22" } });
  assert.match(await send(text), /^refused/);
  const kept = (await admin.get("/feed/messages?limit=200")).items.at(-1);
  assert.equal((await alertsOf(admin, kept, "critical")).length, 1);
});

test("a critical value under a specimen is no result, but is not lost", async () => {
  const who = await admitByFeed();
  const row = await held(oru(who, ["SPM|1", obx({ 8: "HH" })]), /not a result/);
  assert.deepEqual(await currentResults(who), []);
  assert.equal((await alertsOf(admin, row, "critical")).length, 1);
});

test(
  "a held critical value sounds again until a contact opens it",
  { timeout: 30_000 },
  async () => {
    const row = await held(oru(person(), [obx({ 8: "HH" })]), /No patient/);
    const [alert] = await alertsOf(admin, row, "critical");
    const pushed = new Promise((resolve) =>
      server.service.events.on("alerts", ({ pairs }) => {
        if (pairs.some(([, id]) => id === alert.id)) resolve();
      }),
    );
    await server.advance({ minutes: 2 });
    await pushed;
    await admin.patch(`/alerts/${alert.id}`, { read: true });
    await server.advance({ minutes: 2 });
    const { remindAt } = await server.service.db
      .selectFrom("feedMessages")
      .select("remindAt")
      .where("id", "=", row.id)
      .executeTakeFirst();
    assert.equal(remindAt, null);
  },
);
