import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { gunzipSync } from "node:zlib";
import sharp from "sharp";
import { runCommand, scratchFolder } from "../../testing/command.js";
import { createTestDatabase, testPostgresUrl } from "../../testing/database.js";
import { startTestServer } from "../../testing/server.js";
import { standIn } from "../../testing/standIn.js";
import { createWard } from "../../testing/ward.js";

const folder = scratchFolder();
const inFolder = (name) => path.join(folder, name);

const newPostgres = async (context) => {
  const { url, drop } = await createTestDatabase();
  context.after(drop);
  return url;
};

const server = await startTestServer({
  dataDirectory: inFolder("first"),
  metricsToken: "scraper",
});
let running = true;
after(() => running && server.stop());
const ward = await createWard(server);
const patient = await ward.admit({ name: 'TAB\t"QUOTE", Zoë 陳\u2028x' });

test("metrics need their token, and give the age of an unowned critical result", async () => {
  assert.equal((await server.send("GET", "/metrics")).status, 401);
  assert.equal((await ward.admin.send("GET", "/metrics")).status, 401);
  await ward.enterResult(patient);
  await server.advance({ minutes: 2 });
  const text = String(
    (await server.send("GET", "/metrics", { token: "scraper" })).body,
  );
  assert.ok(
    Number(/^bedside_oldest_unowned_critical_seconds (\S+)/m.exec(text)[1]) >=
      120,
  );
  assert.match(text, /route="POST \/results"/);
  assert.ok(!text.includes(patient.id));
});

test("a backup restores whole, on the other engine where there is one", async (context) => {
  const medication = await ward.stock({ highAlert: true });
  const { medOrder } = await ward.prescribe(patient, medication, {
    dose: 0.125,
  });
  const picture = await sharp({
    create: { width: 9, height: 9, channels: 3, background: "red" },
  })
    .jpeg()
    .toBuffer();
  const upload = new FormData();
  upload.append("caption", "Heel");
  upload.append("file", new Blob([picture]), "heel.jpg");
  await ward.nurse.post(`/patients/${patient.id}/images`, upload);
  await server.stop();
  running = false;

  const databaseUrl = testPostgresUrl && (await newPostgres(context));
  const target = (...args) =>
    runCommand(
      [...args, "--data", inFolder("second")],
      databaseUrl && { DATABASE_URL: databaseUrl },
    );
  await runCommand(["backup", inFolder("one.gz"), "--data", inFolder("first")]);
  const whole = fs.readFileSync(inFolder("one.gz"));
  fs.writeFileSync(inFolder("cut.gz"), whole.subarray(0, -20));

  assert.match(
    (await target("restore", inFolder("cut.gz"))).stderr,
    /not a whole Bedside backup/,
  );
  assert.match(
    (await target("restore", inFolder("one.gz"))).stdout,
    /^Restored \d+ rows/,
  );
  assert.match(
    (await target("restore", inFolder("one.gz"))).stderr,
    /already holds records/,
  );
  await target("backup", inFolder("two.gz"));
  const [one, two] = ["one.gz", "two.gz"].map((name) =>
    String(gunzipSync(fs.readFileSync(inFolder(name))))
      .split("\n")
      .sort(),
  );
  assert.deepEqual(two, one);
  assert.ok(
    one.some((line) => line.includes("\\\\xffd8")),
    "the image's bytes",
  );

  const restored = await startTestServer({
    databaseUrl,
    dataDirectory: inFolder("second"),
  });
  try {
    const nurse = await restored.signIn(ward.nurse.subject);
    const [due] = (await nurse.get(`/patients/${patient.id}/mar`)).items;
    const given = await nurse.post(`/med-orders/${medOrder.id}/administer`, {
      doseId: due.id,
      wristbandCode: patient.wristbandCode,
      barcode: medication.barcode,
      givenAmount: 0.125,
      cosignBadgeCode: ward.cosigner.badgeCode,
    });
    assert.equal(given.cosignedBy, ward.cosigner.id);
  } finally {
    await restored.stop();
  }
});

if (testPostgresUrl) {
  test("processes that start together migrate once, and fail /health without their database", async () => {
    const { url, drop } = await createTestDatabase();
    const settings = { databaseUrl: url, logDestination: { write: () => {} } };
    const servers = await Promise.all([1, 2, 3].map(() => standIn(settings)));
    const health = () =>
      Promise.all(
        servers.map(async (one) => (await one.send("GET", "/health")).status),
      );
    assert.deepEqual(await health(), [200, 200, 200]);
    assert.equal(
      (await (await servers[0].signIn("admin")).get("/users")).items.length,
      4,
    );
    await drop();
    assert.deepEqual(await health(), [503, 503, 503]);
  });
}
