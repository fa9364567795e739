import assert from "node:assert/strict";
import { Readable } from "node:stream";
import { test } from "node:test";
import fc from "fast-check";
import {
  labOrder,
  message,
  obx,
  oru,
  person,
  pid,
  segment,
} from "../../../testing/hl7.js";
import { framed, framesFrom } from "../mllp/frames.js";
import { Unreadable } from "./Unreadable.js";
import { ackFor, readAck } from "./ack.js";
import { identityDoubt, identityIn } from "./identity.js";
import { parseMessage, readMessage } from "./message.js";
import { readRange, reportsIn } from "./observations.js";
import { ordersIn } from "./orders.js";
import { readInstant } from "./time.js";
import { intervalHours } from "./timing.js";

const SEEDED = { seed: 8, numRuns: 300 };
const who = person();
const observed = (...segments) =>
  reportsIn(parseMessage(oru(who, segments)).segments)[0].observations;

test("any segment ending, a byte-order mark and a batch wrapper read alike", () => {
  const text = oru(who, [obx()]);
  const variants = [
    text.replaceAll("\r", "\n"),
    text.replaceAll("\r", " \r\n\r\n"),
    `\ufeff${text}\u001a`,
    `FHS|^~\\&\rBHS|^~\\&\r${text}BTS|1\rFTS|1`,
    Buffer.from(`\ufeff${text}`, "utf16le"),
  ];
  for (const variant of variants) {
    assert.equal(readMessage(Buffer.from(variant)).text, text.trim());
  }
});

test("bytes are decoded by MSH-18", () => {
  const familyIn = (characterSet, bytes) => {
    const [head, tail] = message("ADT^A01", [pid({ name: "@" })], {
      18: characterSet,
    }).split("@");
    const frame = Buffer.concat(
      [head, bytes, tail].map((part) => Buffer.from(part)),
    );
    return identityIn(readMessage(frame).segments).family;
  };
  assert.equal(familyIn("8859/1", [0xd8, 0x73]), "Øs");
  assert.equal(familyIn("8859/2", [0xa3, 0x61]), "Ła");
  assert.equal(familyIn("8859/1", "\\XD8\\s"), "Øs");
  assert.equal(familyIn("UNICODE UTF-8", "Øs"), "Øs");
  assert.equal(familyIn("", [0xd8, 0x73]), "Øs");
  assert.throws(
    () => familyIn("UNICODE UTF-8", [0xd8, 0x73]),
    /not valid utf-8/,
  );
  assert.throws(() => familyIn("EBCDIC", "A"), /not supported/);
});

test("values are kept as reported", () => {
  const cases = [
    [{ 5: "98.00" }, "98.00"],
    [{ 2: "SN", 5: "<^0.06" }, "<0.06"],
    [{ 2: "SN", 5: "^1^:^128" }, "1:128"],
    [{ 2: "CWE", 5: "260373001^Detected^SCT" }, "Detected"],
    [
      { 2: "FT", 5: "a\\F\\b\\.br\\\\H\\c\\N\\ \\E\\T\\E\\ C:\\x" },
      "a|b\nc \\T\\ C:\\x",
    ],
    [{ 2: "TX", 5: "A & E^one~two" }, "A & E^one\ntwo"],
    [{ 2: "TX", 5: "one\ntwo" }, "one\ntwo"],
  ];
  for (const [fields, value] of cases) {
    assert.equal(observed(obx(fields))[0].value, value);
  }
  assert.equal(observed(obx({ 6: "10^9/L" }))[0].unit, "10^9/L");
  assert.deepEqual(
    observed(...["one", "two"].map((line) => obx({ 2: "TX", 5: line }))).map(
      ({ value }) => value,
    ),
    ["one\ntwo"],
  );
});

test("escaped text survives the trip", () => {
  const names = { "|": "F", "^": "S", "~": "R", "\\": "E", "&": "T" };
  const text = fc.string({ unit: fc.constantFrom(..."|^~\\&FSé.br") });
  fc.assert(
    fc.property(text, (sent) => {
      const escaped = sent.replace(/[|^~\\&]/g, (mark) => `\\${names[mark]}\\`);
      assert.equal(observed(obx({ 2: "ST", 5: escaped }))[0].value, sent);
    }),
    SEEDED,
  );
});

test("panic flags are critical, and off-scale ones unless wholly in range", () => {
  const cases = [
    ["HH", "6.4", "3.5-5.1", true],
    ["ll^Low^HL70078", "4", "3.5-5.1", true],
    ["A~AA", "Detected", "", true],
    ["H", "5.6", "3.5-5.1", false],
    [">", ">10", "3.5-5.1", true],
    [">", "Detected", "", true],
    ["<", "<0.01", "0-0.04", false],
    ["<", "<0,01", "<0,04", false],
    ["<", "0.01", "0.00 to 0.04", false],
    [">", ">90", ">=60", false],
    ["<", "<4", "3.5-5.1", true],
    ["<", "<0.01", "", true],
  ];
  for (const [flag, value, range, critical] of cases) {
    const [result] = observed(obx({ 5: value, 7: range, 8: flag }));
    assert.equal(result.critical, critical, `${flag} ${value} in ${range}`);
  }
  assert.deepEqual(readRange("-2 - 2"), { refLow: -2, refHigh: 2 });
  assert.deepEqual(readRange("Desirable <200; high >240"), {});
  assert.deepEqual(readRange("1,000-4,000"), {});
});

test("an OBX under a specimen is not a result, and one under the next OBR is", () => {
  const segments = [
    obx(),
    "SPM|1",
    obx({ 3: "Volume" }),
    "OBR|2",
    obx({ 3: "Sodium" }),
  ];
  const names = reportsIn(parseMessage(oru(who, segments)).segments).flatMap(
    ({ observations }) => observations.map(({ name }) => name),
  );
  assert.deepEqual(names, ["Potassium", "Sodium"]);
});

test("times with no offset are on the ward's clock", () => {
  const read = (text) => readInstant(text, "America/New_York")?.toISOString();
  assert.equal(read("202607010830"), "2026-07-01T12:30:00.000Z");
  assert.equal(read("20260101083015.25+0215"), "2026-01-01T06:15:15.000Z");
  assert.equal(read("202603080230"), "2026-03-08T07:30:00.000Z");
  for (const bad of ["20260230", "202601012560", "2026", "soon"]) {
    assert.equal(read(bad), undefined);
  }
});

test("only a fixed number of hours is a plain interval", () => {
  const patterns = [
    "Q6H",
    "Q30M",
    "Q1D",
    "ONCE",
    "PRNQ4H",
    "BID",
    "QAM",
    "Q4-6H",
    "Q1J2",
    "PRN",
  ];
  assert.deepEqual(patterns.map(intervalHours), [
    6,
    0.5,
    24,
    0,
    4,
    ...Array(5).fill(undefined),
  ]);
});

test("identity needs the MRN, and a birth date and family name that agree", () => {
  const sent = (fields) =>
    identityIn(
      parseMessage(message("ORU^R01", [segment("PID", fields)])).segments,
    );
  assert.equal(sent({ 3: "999^^^USA^SS~0042^^^H^MR" }).mrn, "0042");
  assert.equal(sent({ 3: "999^^^USA^SS" }).mrn, "");
  assert.equal(
    sent({ 5: "Roe^^^^^^M~Pena^^^^^^D~Other^^^^^^L" }).family,
    "Pena",
  );
  const ours = { name: "DE LA PEÑA, Inés", dob: "1961-04-09" };
  assert.equal(
    identityDoubt(sent({ 5: "de la Pena", 7: "196104092330-0800" }), ours),
    null,
  );
  assert.match(
    identityDoubt(sent({ 5: "Pen", 7: "19610409" }), ours),
    /family name/,
  );
  assert.match(
    identityDoubt(sent({ 5: "Pena", 7: "19610904" }), ours),
    /birth date/,
  );
  assert.match(identityDoubt(sent({}), ours), /no name or birth date/);
});

test("a specimen that comes before its orders labels them all", () => {
  const segments = [
    "SPM|1|^A",
    labOrder({}),
    labOrder({}),
    "SPM|2|^B",
    labOrder({}),
  ];
  const orders = ordersIn(
    parseMessage(message("OML^O33", [pid(who), ...segments])),
  );
  assert.deepEqual(
    orders.flatMap(({ terms }) => terms.labels),
    ["A", "A", "B"],
  );
});

test("frames come out whole however they are split", async () => {
  const bodies = fc.array(fc.string({ minLength: 1 }), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(
      bodies,
      fc.integer({ min: 1, max: 40 }),
      async (sent, size) => {
        const wire = Buffer.concat(
          sent.map((body) => framed(Buffer.from(body))),
        );
        const chunks = [];
        for (let at = 0; at < wire.length; at += size)
          chunks.push(wire.subarray(at, at + size));
        const received = [];
        for await (const frame of framesFrom(Readable.from(chunks)))
          received.push(String(frame));
        assert.deepEqual(received, sent);
      },
    ),
    SEEDED,
  );
});

test("any bytes are read or called unreadable, and can be answered", () => {
  const start = fc.constantFrom(
    "",
    "MSH|",
    "MSH|^~\\&|",
    "MSH#*!#",
    oru(who, [obx()]),
  );
  fc.assert(
    fc.property(start, fc.uint8Array({ maxLength: 200 }), (head, tail) => {
      const frame = Buffer.concat([Buffer.from(head), tail]);
      try {
        reportsIn(readMessage(frame).segments);
      } catch (error) {
        assert.ok(error instanceof Unreadable, error);
      }
      const ack = ackFor(
        frame,
        { status: "refused", outcome: "a|b" },
        new Date(0),
      );
      assert.equal(readAck(ack).text, "refused: a|b");
    }),
    SEEDED,
  );
});
