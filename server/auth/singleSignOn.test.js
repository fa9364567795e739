import assert from "node:assert/strict";
import { sign } from "node:crypto";
import { after, afterEach, test } from "node:test";
import { PHONE_CALLBACK } from "@bedside/rules/signIn";
import { MINUTE } from "@bedside/rules/time";
import {
  runCommand,
  scratchFolder,
  spawnServer,
} from "../../testing/command.js";
import {
  logIn,
  newSigningKey,
  startIdentityProvider,
} from "../../testing/identityProvider.js";
import { standIn } from "../../testing/standIn.js";
import { createWard } from "../../testing/ward.js";
import { initialise } from "./init.js";

const provider = await startIdentityProvider();
after(provider.stop);
const server = await standIn({
  oidc: provider.settings,
  logDestination: { write: () => {} },
});
await initialise(server.service, { name: "St Brigid's", subject: "e1001" });

afterEach(() => {
  provider.rewriteIdToken = null;
  // Lets the count of failed sign-ins lapse.
  server.service.clock.advance(2 * MINUTE);
});

const begin = async (on = server) => {
  const body = { redirectUri: PHONE_CALLBACK };
  return (await on.send("POST", "/auth/attempts", { body })).body;
};

const prove = async (subject, { on, cookies } = {}) => {
  const { url, verifier } = await begin(on);
  return { verifier, result: await logIn(url, subject, cookies) };
};

const redeem = (body, on = server) => on.send("POST", "/auth/sso", { body });

const rewriteClaims = (change, key = provider.signingKey) => {
  provider.rewriteIdToken = (token) => {
    const [header, payload] = token.split(".");
    const claims = JSON.parse(Buffer.from(payload, "base64url"));
    const changed = JSON.stringify({ ...claims, ...change });
    const signed = `${header}.${Buffer.from(changed).toString("base64url")}`;
    return `${signed}.${sign("sha256", Buffer.from(signed), key).toString("base64url")}`;
  };
};

test("a member signs in, and the result works only once", async () => {
  const proof = await prove("e1001");
  const answers = await Promise.all([redeem(proof), redeem(proof)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 401]);
  const { token, user } = answers.find(({ body }) => body.token).body;
  assert.equal(user.role, "admin");
  const me = await server.send("GET", "/me", { token });
  assert.equal(me.body.organisation.name, "St Brigid's");
});

test("a co-signer signs in inline, once, and the giver's session goes on", async () => {
  const ward = await createWard({
    ...server,
    signIn: (subject) =>
      server.signInWith(() => prove(subject === "admin" ? "e1001" : subject)),
  });
  const patient = await ward.admit();
  const cosignIdentity = await prove(ward.cosigner.subject);
  const give = async (name) => {
    const medication = await ward.stock({ name, highAlert: true });
    const { medOrder } = await ward.prescribe(patient, medication, {
      prn: true,
    });
    return ward.nurse.send("POST", `/med-orders/${medOrder.id}/administer`, {
      wristbandCode: patient.wristbandCode,
      barcode: medication.barcode,
      givenAmount: 50,
      cosignIdentity,
    });
  };
  const { body } = await give("Morphine");
  assert.deepEqual(
    [body.givenBy, body.cosignedBy],
    [ward.nurse.id, ward.cosigner.id],
  );
  assert.equal((await give("Heparin")).body.check, "cosign");
});

test("someone whom the provider knows and the organisation does not is sent to IT", async () => {
  const { status, body } = await redeem(await prove("visitor"));
  assert.equal(status, 403);
  assert.equal(body.message, "Ask your IT department for access.");
});

test("a result is no use without its own verifier, or after ten minutes", async () => {
  const [mine, other] = [await prove("e1001"), await begin()];
  const crossed = await redeem({ ...mine, verifier: other.verifier });
  assert.equal(crossed.status, 401);
  server.service.clock.advance(11 * MINUTE);
  assert.equal((await redeem(mine)).status, 401);
});

test("an ID token with anything wrong is refused", async () => {
  const anHourAgo = Math.floor(Date.now() / 1000) - 3600;
  rewriteClaims({});
  assert.equal((await redeem(await prove("e1001"))).status, 200);
  for (const [fault, change, key] of [
    ["issuer", { iss: "https://other.test" }],
    ["audience", { aud: "another-app" }],
    ["expiry", { exp: anHourAgo }],
    ["nonce", { nonce: "another" }],
    ["signature", {}, newSigningKey()],
    ["an earlier login", { auth_time: anHourAgo }],
    ["no login time", { auth_time: undefined }],
  ]) {
    rewriteClaims(change, key);
    assert.equal((await redeem(await prove("e1001"))).status, 401, fault);
  }
});

test("the provider's cookie does not let the next person in", async () => {
  const cookies = new Map();
  await prove("e1001", { cookies });
  await assert.rejects(prove(null, { cookies }), /Staff number/);
});

test("a provider that is down is named, and tried again", async () => {
  const { settings } = server.service;
  server.service.identityProvider = null;
  settings.oidc = { ...provider.settings, issuer: `${server.url}/gone` };
  assert.match((await begin()).message, /sign-in service did not answer/);
  settings.oidc = provider.settings;
  assert.ok((await begin()).url);
});

test("init again restores an administrator, and keeps organisations apart", async () => {
  const again = { name: "st brigid's", subject: "e1002" };
  assert.equal((await initialise(server.service, again)).created, false);
  await assert.rejects(
    initialise(server.service, { name: "Elsewhere", subject: "e1002" }),
    /belongs to another organisation/,
  );
});

test("a database that began with local sign-in moves to single sign-on for ever", async () => {
  const data = ["--data", scratchFolder()];
  const local = await spawnServer(["serve", ...data]);
  const wrongSecret = await redeem({ standIn: "admin", secret: "no" }, local);
  assert.match(wrongSecret.body.message, /Open the link/);
  const localAdmin = await local.signIn("admin");
  await localAdmin.post("/units", { name: "4 West" });
  await local.stop();

  const init = ["init", ...data, "--organisation", "Mercy", "--admin", "e7"];
  const refused = await runCommand([...init, "--time-zone", "Mars"]);
  assert.match(refused.stderr, /^--time-zone: Must be a time zone/);
  const done = await runCommand([...init, "--time-zone", "Europe/Dublin"]);
  assert.match(done.stdout, /Kept the records of Mercy \(Europe\/Dublin\)/);

  const on = await spawnServer(["serve", ...data], {
    OIDC_ISSUER: provider.settings.issuer,
    OIDC_CLIENT_ID: provider.settings.clientId,
  });
  const { token } = (await redeem(await prove("e7", { on }), on)).body;
  const me = await on.send("GET", "/me", { token });
  assert.equal(me.body.units[0].name, "4 West");
  const stale = await on.send("GET", "/me", { token: localAdmin.token });
  assert.equal(stale.status, 401);
  await assert.rejects(on.signIn("e7"), /single sign-on/);
  const namesake = await redeem(await prove("admin", { on }), on);
  assert.equal(namesake.status, 403);
  await on.stop();

  const without = await runCommand(["serve", "--port", "0", ...data]);
  assert.equal(without.exitCode, 1);
  assert.match(without.stderr, /local sign-in is refused/);
});
