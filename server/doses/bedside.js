import { sql } from "kysely";
import { z } from "zod";
import { checkCosigner } from "@bedside/rules/doseChecks";
import { nearMissForm } from "@bedside/rules/forms/dose";
import { id, optional, scan, scanEvidence } from "@bedside/rules/forms/fields";
import { refuseFailures } from "@bedside/rules/refusals";
import { SCAN_LIFETIME_SECONDS } from "@bedside/rules/scannedText";
import { SECOND, later } from "@bedside/rules/time";
import { CLINICIAN } from "../http/roles.js";
import { callerScope, patientInPath, patientOf } from "../http/scopes.js";
import { findMedicationByCode } from "../medications/medications.js";
import { findCosigner } from "./cosigners.js";

/** The steps of the administer flow that come before the dose is recorded. */

const openDose = {
  url: "/med-orders/:id/open",
  summary: "Say that a dose is in hand, and learn who else has it",
  scope: patientOf("medOrders"),
  body: z.object({ doseId: optional(id) }),
  answer: z.object({ openBy: z.array(z.string()) }),
  handler: async (write) => {
    const { user, patient, params, now } = write;
    const doseId = write.body.doseId ?? null;
    const { rows } = await sql`
      with mine as (
        insert into "openDoses" values (${user.id}, ${patient.id}, ${params.id}, ${doseId}, ${now})
        on conflict ("userId") do update set ("patientId", "medOrderId", "doseId", "openedAt") =
          (excluded."patientId", excluded."medOrderId", excluded."doseId", excluded."openedAt")
      )
      select "displayName" from "openDoses" open join users on users.id = "userId"
      where "medOrderId" = ${params.id} and "doseId" is not distinct from ${doseId}
        and "userId" <> ${user.id} and "openedAt" > ${later(now, -SCAN_LIFETIME_SECONDS * SECOND)}
        and not exists (
          select from doses where "medOrderId" = ${params.id} and "givenAt" >= open."openedAt"
        )
    `.execute(write.db);
    write.audit(
      "dose.open",
      "MedOrder",
      { id: params.id, patientId: patient.id },
      { doseId },
    );
    return { openBy: rows.map(({ displayName }) => displayName) };
  },
};

const closeDose = {
  url: "/med-orders/:id/close",
  summary: "Say that a dose is no longer in hand",
  scope: callerScope,
  handler: async ({ db, user, params }) => {
    await db
      .deleteFrom("openDoses")
      .where("userId", "=", user.id)
      .where("medOrderId", "=", params.id)
      .execute();
  },
};

const checkBadge = {
  url: "/cosigners/check",
  summary: "Check that a badge can co-sign for the caller",
  scope: callerScope,
  body: z.object({
    cosignBadgeCode: scan,
    typedCodes: scanEvidence.typedCodes,
  }),
  answer: z.object({ displayName: z.string() }),
  prepare: findCosigner,
  handler: (write) => {
    const { prepared: cosigner, user, body } = write;
    refuseFailures([checkCosigner(cosigner, user.id)].filter(Boolean));
    write.audit("badge.check", "User", cosigner, {
      typedCodes: body.typedCodes,
    });
    return { displayName: cosigner.displayName };
  },
};

export const nearMiss = {
  method: "POST",
  url: "/patients/:id/near-misses",
  summary: "Report a dose that the app blocked, and learn what was scanned",
  roles: CLINICIAN,
  scope: patientInPath,
  body: nearMissForm,
  answer: z.object({
    scanned: z.object({ name: z.string(), strength: z.string() }).nullable(),
  }),
  handler: async (write) => {
    const { barcode, ...detail } = write.body;
    const medication = barcode && (await findMedicationByCode(write, barcode));
    write.audit("refused", "Patient", write.patient, {
      ...detail,
      route: `POST ${nearMiss.url}`,
      scannedMedicationId: medication?.id,
    });
    return {
      scanned: medication
        ? { name: medication.name, strength: medication.strength }
        : null,
    };
  },
};

export const bedsideRoutes = [openDose, closeDose, checkBadge, nearMiss].map(
  (route) => ({
    method: "POST",
    roles: CLINICIAN,
    ...route,
  }),
);
