import { sql } from "kysely";
import { z } from "zod";
import { scan, scanEvidence } from "@bedside/rules/forms/fields";
import { failure, refuseFailures } from "@bedside/rules/refusals";
import { SCAN_LIFETIME_SECONDS } from "@bedside/rules/scannedText";
import { SECOND, later } from "@bedside/rules/time";
import { checkWristband } from "@bedside/rules/wristband";
import { wholeList } from "../db/paging.js";
import { ALL_STAFF, COLLECTORS } from "../http/roles.js";
import { callerScope, patientInPath, unitsScope } from "../http/scopes.js";
import { onUnits } from "./worklist.js";

const endVisit = async (write, userId, patientId = null) => {
  const { rows } = await sql`
    delete from "bedsideVisits" visit using patients
    where visit."userId" = ${userId} and patients.id = visit."patientId"
      and patients.id = coalesce(${patientId}::uuid, patients.id)
    returning patients."unitId"
  `.execute(write.db);
  for (const { unitId } of rows) write.changed("bedsides", unitId);
};

export const endVisitOnSignOut = (write, { user }) => endVisit(write, user.id);

const arrive = {
  method: "POST",
  url: "/patients/:id/bedside-visit",
  summary:
    "Check a wristband before a draw, and show others that the caller is at this bedside",
  roles: COLLECTORS,
  scope: patientInPath,
  body: z.object({ wristbandCode: scan, ...scanEvidence }),
  handler: async (write) => {
    const { patient, user, body, now } = write;
    refuseFailures(
      [
        checkWristband(patient, body),
        patient.status === "discharged" && failure("discharged"),
      ].filter(Boolean),
    );
    const visit = {
      patientId: patient.id,
      until: later(now, SCAN_LIFETIME_SECONDS * SECOND),
    };
    await write.db
      .insertInto("bedsideVisits")
      .values({ ...visit, userId: user.id, orgId: write.orgId })
      .onConflict((conflict) => conflict.column("userId").doUpdateSet(visit))
      .execute();
    write.audit("bedside.arrive", "Patient", patient, {
      typedCodes: body.typedCodes,
    });
    write.changed("bedsides", patient.unitId);
    return visit;
  },
};

const leave = {
  method: "DELETE",
  url: "/patients/:id/bedside-visit",
  summary: "Leave a bedside",
  roles: COLLECTORS,
  scope: callerScope,
  handler: (write) => endVisit(write, write.user.id, write.params.id),
};

const list = {
  method: "GET",
  url: "/bedside-visits",
  summary: "Who is drawing at which bedside",
  roles: ALL_STAFF,
  scope: unitsScope,
  handler: async (context) => {
    const { rows } = await sql`
      select visit."userId", visit."patientId", visit.until, users."displayName"
      from "bedsideVisits" visit
      join patients on patients.id = visit."patientId"
      join users on users.id = visit."userId"
      where visit.until > ${context.now} and ${onUnits(context)}
    `.execute(context.db);
    return wholeList(rows);
  },
};

export const visitRoutes = [arrive, leave, list];
