import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import fc from "fast-check";
import { sql } from "kysely";
import { runCommand, scratchFolder } from "../../../testing/command.js";
import { feedWard } from "../../../testing/feed.js";
import {
  adt,
  message,
  obx,
  oml,
  oru,
  person,
  rde,
} from "../../../testing/hl7.js";
import { uniqueCode } from "../../../testing/ward.js";
import { ackFor } from "../hl7/ack.js";
import { MAX_MESSAGE_BYTES } from "../hl7/message.js";
import { receive } from "../receive.js";
import { connectFeed } from "./client.js";
import { framed } from "./frames.js";
import { listen } from "./listener.js";
import { senderRules } from "./senders.js";

const { server, port, feed, unitCode, stock, admitByFeed } = await feedWard();
const { service } = server;
const result = (header) => oru(person(), [obx()], { header });

test("each message gets one acknowledgement, in order, from joined frames", async () => {
  const sent = [
    [result({ 10: "A" }), "AA"],
    [result({ 10: "B", 15: "AL" }), "CA"],
    [result({ 10: "C", 15: "NE", 11: "T" }), "AA"],
    [message("SIU^S12", [], { 10: "D" }), "AR", /type "SIU\^S12"/],
    [result({ 10: "E", 12: "2.2" }), "AR", /Version "2.2"/],
    [`${result({ 10: "F" })}nonsense`, "AR", /Line 5/],
    [
      `${result({ 10: "G" })}NTE|1||${"x".repeat(5 * MAX_MESSAGE_BYTES)}`,
      "AR",
      /Too large/,
    ],
    [result({ 10: "H" }) + result(), "AR", /one message/],
    [result({ 10: "I", 12: "2.8.2" }), "AA"],
  ];
  const sender = await connectFeed({ port });
  sender.socket.write("noise\u000bMSH|abandoned");
  sender.socket.end(
    Buffer.concat(sent.map(([text]) => framed(Buffer.from(text)))),
  );
  for (const [at, [, code, cause = /^held/]] of sent.entries()) {
    const ack = await sender.nextAck();
    assert.deepEqual([ack.controlId, ack.code], ["ABCDEFGHI"[at], code]);
    assert.match(ack.text, cause);
  }
  await assert.rejects(sender.nextAck(), /hung up/);
});

test("serve refuses training and debug messages", async () => {
  const real = { ...service, settings: { mode: "serve" } };
  const answer = async (purpose) =>
    String(await receive(real, Buffer.from(result({ 11: purpose }))));
  assert.match(await answer("T"), /MSA\|AR.*training/);
  assert.match(await answer("D"), /MSA\|AR.*debug/);
  assert.match(await answer("P"), /MSA\|AA/);
});

const accept = async (frame) =>
  ackFor(frame, { status: "applied", outcome: "" }, new Date());

const tryListener = async (env, secure, answer = accept) => {
  const log = { warn: () => {}, error: () => {} };
  const listener = await listen(
    { host: "127.0.0.1", port: 0, env, log },
    answer,
  );
  try {
    const sender = await connectFeed({ port: listener.port, secure });
    return (await sender.send(result())).code;
  } catch {
    return "cut off";
  } finally {
    await listener.close();
  }
};

test("a message that cannot be stored gets no acknowledgement", async () => {
  assert.equal(
    await tryListener({}, null, () => Promise.reject(new Error("down"))),
    "cut off",
  );
});

test("beyond loopback it needs a list of senders or certificates", async () => {
  assert.throws(() => senderRules("0.0.0.0", {}), /BEDSIDE_MLLP_ALLOW/);
  assert.throws(
    () => senderRules("0.0.0.0", { BEDSIDE_MLLP_ALLOW: "lab" }),
    /not an IP/,
  );
  assert.throws(
    () => senderRules("0.0.0.0", { BEDSIDE_MLLP_CERT: "x" }),
    /CLIENT_CA/,
  );
  assert.ok(
    senderRules("::", { BEDSIDE_MLLP_ALLOW: "192.0.2.0/24" }).allows(
      "::ffff:192.0.2.7",
    ),
  );
  assert.equal(
    await tryListener({ BEDSIDE_MLLP_ALLOW: "192.0.2.1, 127.0.0.0/8" }),
    "AA",
  );
  assert.equal(
    await tryListener({ BEDSIDE_MLLP_ALLOW: "192.0.2.1" }),
    "cut off",
  );
});

const noOpenssl = spawnSync("openssl", ["version"]).error && "needs openssl";

test(
  "with certificates, only a trusted sender is heard",
  { skip: noOpenssl },
  async () => {
    const folder = scratchFolder();
    const [ours, strangers] = ["ours", "strangers"].map((name) => {
      const [cert, key] = ["crt", "key"].map((kind) =>
        path.join(folder, `${name}.${kind}`),
      );
      const request = `req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -subj /CN=${name} -addext subjectAltName=IP:127.0.0.1`;
      execFileSync(
        "openssl",
        [...request.split(" "), "-out", cert, "-keyout", key],
        { stdio: "ignore" },
      );
      return { cert, key };
    });
    const env = {
      BEDSIDE_MLLP_CERT: ours.cert,
      BEDSIDE_MLLP_KEY: ours.key,
      BEDSIDE_MLLP_CLIENT_CA: ours.cert,
    };
    const ca = fs.readFileSync(ours.cert);
    const as = ({ cert, key }) => ({
      ca,
      cert: fs.readFileSync(cert),
      key: fs.readFileSync(key),
    });
    assert.equal(await tryListener(env, as(ours)), "AA");
    assert.equal(await tryListener(env, as(strangers)), "cut off");
    assert.equal(await tryListener(env, { ca }), "cut off");
  },
);

test("the commands print what became of each message in a folder", async () => {
  const folder = scratchFolder();
  const who = person();
  const batch = adt("A01", who, unitCode) + oru(who, [obx({ 8: "HH" })]);
  fs.writeFileSync(
    path.join(folder, "1.hl7"),
    `\ufeff${batch.replaceAll("\r", "\r\n")}`,
  );
  fs.writeFileSync(path.join(folder, "2.hl7"), rde(who, { drug: "999" }));
  const [sent, tried] = await Promise.all([
    runCommand(["hl7", "send", "--port", String(port), folder]),
    runCommand(["hl7", "try", folder]),
  ]);
  for (const { stdout, exitCode } of [sent, tried]) {
    assert.match(stdout, /1\.hl7#1\tADT\^A01\tAA\tapplied: Admitted\n/);
    assert.match(stdout, /3 sent: 2 applied, 1 held/);
    assert.equal(exitCode, 0);
  }
  assert.match(tried.stdout, /critical alerts: 1/);
});

test("mutated messages never crash, hang or half-apply", async () => {
  const drug = (await stock()).barcode;
  const who = await admitByFeed();
  const seeds = [
    () => adt("A01", person(), unitCode, ["AL1|1||^Latex"]),
    () =>
      oru(who, [
        obx({ 8: "HH" }),
        obx({ 2: "SN", 3: "T", 5: "<^2", 14: "202601050800" }),
        "NTE|1||a\\.br\\b",
      ]),
    () =>
      oml(
        who,
        { placer: uniqueCode("P"), timing: { 7: "202601050800" } },
        { test: "CBC" },
      ),
    () =>
      rde(
        who,
        { placer: uniqueCode("P"), drug },
        { drug, timing: { 6: "3^d" } },
      ),
  ];
  const noise = fc.oneof(
    fc.constantFrom(
      "",
      "|",
      "^",
      "~",
      "\\",
      "&",
      "\r",
      "\0",
      '""',
      "-1",
      "1e999",
      "\\X00\\",
      "\\XD800\\",
      "\rPID|",
      "\rOBR|",
      "\rSPM|",
      "\rORC|NW|",
    ),
    fc.constantFrom("9", "é", "ab ").map((unit) => unit.repeat(3000)),
    fc.string({ unit: "grapheme", maxLength: 4 }),
  );
  const edits = fc.array(fc.tuple(fc.nat(1000), fc.nat(6), noise), {
    minLength: 1,
    maxLength: 3,
  });
  const charted = async () => {
    const { rows } = await sql`
      select (select count(*) from results) + (select count(*) from orders)
           + (select count(*) from "specimenOrders") + (select count(*) from "medOrders")
           + (select sum(version) from patients) as records,
        (select count(*) from "feedMessages" where status = 'applied') as applied,
        (select count(*) from "feedMessages" where cause = 'error') as errors
    `.execute(service.db);
    return rows[0];
  };
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...seeds),
      edits,
      async (seed, changes) => {
        let text = seed();
        for (const [place, cut, insert] of changes) {
          const at = Math.floor((text.length * place) / 1000);
          text = text.slice(0, at) + insert + text.slice(at + cut);
        }
        const before = await charted();
        const ack = await feed.send(text);
        const after = await charted();
        seen.add(ack.text.split(":")[0]);
        assert.equal(after.errors, 0);
        if (after.applied === before.applied)
          assert.equal(after.records, before.records);
        if (ack.text.startsWith("applied"))
          assert.ok(after.applied > before.applied);
      },
    ),
    {
      seed: 8,
      numRuns: Number(process.env.FEED_MUTATIONS ?? 250),
      unbiased: true,
      endOnFailure: true,
    },
  );
  assert.ok(["applied", "held", "refused"].every((status) => seen.has(status)));
});
