import assert from "node:assert/strict";
import { after, afterEach } from "node:test";
import { initialise } from "../server/auth/init.js";
import { startIdentityProvider } from "../testing/identityProvider.js";
import { standIn } from "../testing/standIn.js";
import { createWard } from "../testing/ward.js";
import { journey } from "./support/journey.js";

process.env.LOG_LEVEL = "trace";
let log = "";
const logDestination = { write: (line) => (log += line) };

const provider = await startIdentityProvider();
after(provider.stop);
const [server, hospital] = await Promise.all([
  standIn({ logDestination }),
  standIn({ oidc: provider.settings, logDestination }),
]);
await initialise(hospital.service, { name: "St Brigid's", subject: "e1001" });

const NAME = "OKAFOR, Ruth";
const ward = await createWard(server);
const { admin, nurse, cosigner } = ward;
const patient = await ward.admit({ allergies: ["Penicillin"] });
await ward.prescribe(patient, await ward.stock());
const template = await admin.post("/templates", {
  kind: "intervention",
  name: "Turn and reposition",
  fields: [{ key: "skin", label: "Skin", type: "text", required: true }],
});
await nurse.post(`/patients/${patient.id}/interventions`, {
  templateId: template.id,
});

afterEach(() => server.setConditions({}));

const entries = async () =>
  (await nurse.get(`/patients/${patient.id}/entries`)).items;

const startNote = async (phone, note) => {
  await phone.tap(NAME);
  await phone.tap("Interventions");
  await phone.tap(/^Document/);
  await phone.type("Skin", note);
};

const signInHere = async (phone, { subject }) => {
  await phone.type("User name", subject);
  await phone.tap(/^Sign in$/);
};

const logInAtProvider = async (phone, subject) => {
  const opening = phone.context.waitForEvent("page");
  await phone.tap("Sign in with your organisation");
  const popup = await opening;
  await popup.getByLabel("Staff number").fill(subject);
  await Promise.all([
    popup.waitForEvent("close"),
    popup.getByRole("button").click({ noWaitAfter: true }),
  ]);
};

/** All that a browser keeps for the app, with hexadecimal also decoded. */
const browserStorage = async ({ page, context }) => {
  const stored = JSON.stringify([
    await context.cookies(),
    await page.evaluate(async () => [
      { ...localStorage },
      { ...sessionStorage },
      await caches.keys(),
    ]),
  ]);
  const decoded = stored
    .match(/[\da-f]{24,}/g)
    .map((hex) => Buffer.from(hex, "hex"));
  return stored + decoded.join();
};

journey(
  "single sign-on asks afresh each time, and turns away a non-member",
  async (openPhone) => {
    const phone = await openPhone(hospital);
    await phone.see("Sign in with your organisation");
    await phone.shot("sign-in");
    await logInAtProvider(phone, "visitor");
    await phone.see("Ask your IT department for access.");
    await phone.shot("no-membership");

    await logInAtProvider(phone, "e1001");
    await phone.tap("Profile", "tab");
    await phone.see("St Brigid's");
    await phone.tap(/^Lock$/);
    await phone.see("Locked");
    await logInAtProvider(phone, "e1001");
    await phone.see("St Brigid's");
  },
);

journey(
  "acceptance 10: offline, the MAR is cached and giving is disabled",
  async (openPhone) => {
    const phone = await openPhone(server);
    await phone.see("User name");
    await phone.shot("local-sign-in");
    const fetchedAhead = phone.page.waitForResponse(/patients.*interventions$/);
    await phone.signIn(nurse.subject);
    await fetchedAhead;
    await phone.context.setOffline(true);
    await phone.tap(NAME);
    await phone.tap(/^Medications/);
    await phone.see("Metoprolol");
    await phone.see(/^Last updated \d\d:\d\d$/);
    await phone.see("Connection needed to record.");
    assert.ok(await phone.control("Scan to administer").isDisabled());
    await phone.shot("offline-mar");
    await phone.context.setOffline(false);
    await phone.gone("Connection needed to record.");
  },
);

journey(
  "the idle lock hides the patient, and gives back a half-filled form",
  async (openPhone) => {
    const phone = await openPhone(server);
    await phone.page.clock.install();
    await phone.signIn(nurse.subject);
    await startNote(phone, "Heel is red");
    await phone.page.clock.fastForward("15:01");
    await phone.see("Locked");
    assert.doesNotMatch(
      await phone.page.innerText("body"),
      /OKAFOR|Penicillin/,
    );
    const result = await ward.enterResult(patient);
    await phone.see("Sign in to see it");
    assert.doesNotMatch(await phone.page.innerText("body"), /OKAFOR|Potassium/);
    await phone.shot("locked");
    await admin.post(`/results/${result.id}/withdraw`, {
      reason: "Haemolysed",
    });
    await signInHere(phone, nurse);
    assert.equal(await phone.field("Skin").inputValue(), "Heel is red");

    // The server keeps its own count, and its refusal outlives a reload.
    await server.advance({ minutes: 16 });
    await phone.page.clock.fastForward("00:31");
    await phone.see("Locked");
    await phone.page.reload();
    await phone.see("Locked");
  },
);

journey(
  "a draft waits for its author through someone else's turn, and a shift leaks nothing",
  async (openPhone) => {
    const phone = await openPhone(server);
    const tokens = new Set();
    phone.page.on("request", (request) =>
      tokens.add(request.headers().authorization?.split(" ")[1]),
    );
    await phone.signIn(nurse.subject);
    await startNote(phone, "Sacrum is broken");
    await server.setConditions({ offline: true });
    await phone.tap(/^Save$/);
    await phone.tap("1 unsent draft");
    await phone.see("Waiting to send");
    await phone.shot("unsent-drafts");
    await phone.page.reload();
    await phone.see("Last updated");
    let stored = await browserStorage(phone);
    await phone.tap("Profile", "tab");
    await phone.shot("profile");
    await phone.tap("Sign out");
    await phone.see("This phone holds 1 unsent draft");
    await server.setConditions({});

    await phone.signIn(cosigner.subject);
    await phone.see(NAME);
    assert.equal(await phone.text(/unsent draft/).count(), 0);
    await phone.tap("Profile", "tab");
    await phone.tap("Sign out");
    assert.deepEqual(await entries(), []);

    const sent = phone.page.waitForResponse(/entries$/);
    await phone.signIn(nurse.subject);
    await sent;
    const [entry, ...repeats] = await entries();
    assert.deepEqual(repeats, []);
    assert.equal(entry.enteredBy, nurse.id);
    assert.equal(entry.values.skin, "Sacrum is broken");

    stored += await browserStorage(phone);
    tokens.delete(undefined);
    assert.equal(tokens.size, 3);
    assert.match(log, /patients/);
    const personal = ["OKAFOR", patient.mrn, patient.wristbandCode, "Sacrum"];
    for (const text of [
      ...personal,
      cosigner.badgeCode,
      nurse.token,
      ...tokens,
    ]) {
      assert.ok(!stored.includes(text), `the browser holds ${text}`);
      assert.ok(!log.includes(text), `the log holds ${text}`);
    }
  },
);

journey("a floated clinician covers a unit from Profile", async (openPhone) => {
  const phone = await openPhone(server, await ward.hire({ unitIds: [] }));
  await phone.tap("Profile", "tab");
  await phone.tap("Cover another unit");
  await phone.choose("Unit", ward.unit.name);
  await phone.tap("Floated for the shift", "radio");
  await phone.shot("cover");
  await phone.tap("Start covering");
  await phone.see(`${ward.unit.name} until`);
  await phone.tap("Patients", "tab");
  await phone.see(NAME);
});
