import assert from "node:assert/strict";
import { test } from "node:test";
import { orderedDose } from "../../testing/doses.js";
import { standIn } from "../../testing/standIn.js";
import { createWard } from "../../testing/ward.js";

const server = await standIn();
const ward = await createWard(server);
const { admin, nurse, cosigner } = ward;
const ordered = (fields) => orderedDose(ward, fields);
const HIGH_ALERT = {
  medication: { name: "Insulin glargine", highAlert: true },
};

test("a high-alert dose needs another active co-signer", async () => {
  const { give, refused } = await ordered(HIGH_ALERT);
  const gone = await ward.hire({ canCosign: true });
  await admin.patch(`/users/${gone.id}`, { active: false });
  for (const cosignBadgeCode of [
    undefined,
    "UNKNOWN",
    gone.badgeCode,
    (await ward.hire()).badgeCode,
    cosigner.badgeCode.toLowerCase(),
  ]) {
    assert.equal((await refused({ cosignBadgeCode })).check, "cosign");
  }
  assert.equal(
    (await refused({ cosignBadgeCode: cosigner.badgeCode }, cosigner)).check,
    "cosign",
  );
  assert.equal(
    (await give({ cosignBadgeCode: `]C0${cosigner.badgeCode}\r` })).cosignedBy,
    cosigner.id,
  );
});

test("a co-signer may sign in inline, and the giver stays signed in", async () => {
  const { give, refused } = await ordered(HIGH_ALERT);
  for (const standIn of ["nobody", nurse.subject]) {
    assert.equal(
      (await refused({ cosignIdentity: { standIn } })).check,
      "cosign",
    );
  }
  const { token } = nurse;
  assert.equal(
    (await give({ cosignIdentity: { standIn: cosigner.subject } })).cosignedBy,
    cosigner.id,
  );
  assert.equal(nurse.token, token);
});

test("a typed badge tells its owner, and its code is never returned", async () => {
  const { give, mar, dose } = await ordered(HIGH_ALERT);
  const typedCodes = [{ field: "cosignBadgeCode", reason: "Badge is worn" }];
  const given = await give({ cosignBadgeCode: cosigner.badgeCode, typedCodes });
  const alerts = await cosigner.get("/alerts");
  assert.match(
    alerts.items.find(({ refId }) => refId === dose.id).text,
    /Nora Nurse typed your badge/,
  );
  const audit = await admin.get(`/audit?entityId=${dose.id}`);
  assert.deepEqual(audit.items[0].detail.typedCodes, typedCodes);
  assert.ok(
    !JSON.stringify([given, audit, alerts, await mar()]).includes(
      cosigner.badgeCode,
    ),
  );
});

test("unknown badges are limited, even when sent together", async () => {
  const staff = await ward.hire();
  const { give, refused } = await ordered(HIGH_ALERT);
  const answers = await Promise.all(
    [..."12345678"].map((cosignBadgeCode) =>
      refused({ cosignBadgeCode }, staff),
    ),
  );
  assert.equal(answers.filter(({ status }) => status === 429).length, 3);
  const right = { cosignBadgeCode: cosigner.badgeCode };
  assert.equal(
    (await staff.refused("POST", "/cosigners/check", right)).status,
    429,
  );
  await server.advance({ minutes: 6 });
  assert.equal((await give(right, staff)).status, "given");
});
