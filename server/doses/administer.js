import { doseCautions } from "@bedside/rules/doseCautions";
import { doseFailures, isOffTime, packsOf } from "@bedside/rules/doseChecks";
import { administerForm } from "@bedside/rules/forms/dose";
import { optional } from "@bedside/rules/forms/fields";
import {
  Refusal,
  refuseCautions,
  refuseFailures,
} from "@bedside/rules/refusals";
import { EFFECT_AFTER } from "@bedside/rules/schedule";
import { later } from "@bedside/rules/time";
import { identityProof } from "../auth/identify.js";
import { insertRow, unknownId } from "../db/rows.js";
import { CLINICIAN } from "../http/roles.js";
import { patientOf } from "../http/scopes.js";
import { findCosigner, tellOfTypedBadge } from "./cosigners.js";
import { appendRecords, readDoseEvent } from "./doseRecords.js";
import { settleOrder } from "./lifecycle.js";
import { readMarForDose } from "./mar.js";
import { doseEventShape } from "./shapes.js";

const readGiving = async (write) => {
  const { params, body, now, organisation } = write;
  const mar = await readMarForDose(write, params.id, body.doseId);
  const order = mar.orders.find(({ id }) => id === params.id);
  const dose = mar.items.find(
    ({ id, medOrderId }) => id === body.doseId && medOrderId === order.id,
  );
  if (order.prn && body.doseId)
    throw Refusal.ofField("doseId", "A PRN order takes none.");
  if (!order.prn && !body.doseId)
    throw Refusal.ofField("doseId", "A scheduled order needs this.");
  if (!order.prn && !dose) throw unknownId("doseId");
  return { mar, order, dose, now, timeZone: organisation.timeZone };
};

/** Returns the cautions that were accepted. */
const requireSafe = (giving, attempt) => {
  try {
    refuseFailures(doseFailures(giving, attempt));
    const cautions = doseCautions(giving);
    refuseCautions(cautions, attempt);
    return cautions;
  } catch (refusal) {
    const { typedCodes } = attempt;
    const { needsNote, scanExpired } = refusal.body ?? {};
    refusal.auditDetail = { typedCodes, needsNote, scanExpired };
    throw refusal;
  }
};

const addPrnDose = (write, order) =>
  insertRow(write, "doses", {
    medOrderId: order.id,
    patientId: order.patientId,
    scheduledAt: write.now,
    askEffectAt: later(write.now, EFFECT_AFTER),
  });

const giveDose = async (write) => {
  const { body, patient, user, prepared: cosigner } = write;
  const giving = await readGiving(write);
  const cautions = requireSafe(giving, { ...body, giverId: user.id, cosigner });
  const dose = giving.dose ?? (await addPrnDose(write, giving.order));
  const evidence = {
    givenAmount: body.givenAmount,
    cosignedBy: cosigner?.id,
    scanOverride: isOffTime(giving),
    typedCodes: body.typedCodes,
    cautions,
  };
  await appendRecords(write, patient, [dose], "given", {
    ...evidence,
    kind: "given",
    site: body.site,
    note: body.note,
    reason: body.prnReason,
    packs: packsOf(giving, body).map(({ lot, date }) => ({
      lot,
      expiry: date,
    })),
  });
  write.audit("dose.give", "DoseEvent", dose, evidence);
  const wasBadgeTyped = body.typedCodes?.some(({ field }) =>
    /badge/i.test(field),
  );
  if (cosigner && wasBadgeTyped) await tellOfTypedBadge(write, cosigner, dose);
  await settleOrder(write, giving.order, { given: true });
  return readDoseEvent(write, dose.id);
};

export const administer = {
  method: "POST",
  url: "/med-orders/:id/administer",
  summary: "Check a scanned dose and record it as given",
  roles: CLINICIAN,
  scope: patientOf("medOrders"),
  body: administerForm.extend({ cosignIdentity: optional(identityProof) }),
  answer: doseEventShape,
  prepare: findCosigner,
  handler: giveDose,
};
