import { sql } from "kysely";
import { z } from "zod";
import { id } from "@bedside/rules/forms/fields";
import { raiseAlerts, recipientsOf } from "../alerts/raiseAlerts.js";
import { escalationPlan, fallbackContactIds } from "../criticalResults/plan.js";
import { wholeList } from "../db/paging.js";
import { newId, ownRows, requireRow } from "../db/rows.js";
import { ADMIN } from "../http/roles.js";
import { organisationScope } from "../http/scopes.js";
import { workingUnitIds } from "../users/staff.js";
import { isReachable } from "./registrations.js";

const readCoverage = {
  method: "GET",
  url: "/coverage",
  summary: "Who can be reached right now: by unit, as fallback, and in all",
  roles: ADMIN,
  scope: organisationScope,
  handler: async (context) => {
    const [units, users, fallbackIds] = await Promise.all([
      ownRows(context, "units")
        .select(["id", "name", "escalationUserIds"])
        .select(
          sql`(select count(*) from patients where "unitId" = units.id and status = 'admitted')`.as(
            "patientCount",
          ),
        )
        .orderBy("name")
        .execute(),
      ownRows(context, "users")
        .select(["id", "displayName", "role"])
        .select(["unitIds", "coverUnitId", "coverUntil"])
        .select(isReachable.as("reachable"))
        .where("active", "=", true)
        .orderBy("reachable", "desc")
        .orderBy("displayName")
        .execute(),
      fallbackContactIds(context),
    ]);
    const people = (test) =>
      users.filter(test).map(({ id, displayName, reachable }) => ({
        id,
        displayName,
        reachable,
      }));
    const isClinician = ({ role }) => role === "clinician";
    const coverageOf = ({ escalationUserIds, ...unit }) => {
      const clinicians = people(
        (user) =>
          isClinician(user) &&
          workingUnitIds(user, context.now).includes(unit.id),
      );
      return {
        ...unit,
        covered: clinicians.some(({ reachable }) => reachable),
        clinicians,
        contacts: people((user) => escalationUserIds.includes(user.id)),
      };
    };
    return {
      ...wholeList(units.map(coverageOf)),
      fallback: people((user) => fallbackIds.includes(user.id)),
      clinicians: people(isClinician),
    };
  },
};

const sendTest = {
  method: "POST",
  url: "/test-alerts",
  summary: "Send a test alert to a unit's clinicians and escalation contacts",
  roles: ADMIN,
  scope: organisationScope,
  body: z.object({ unitId: id }),
  handler: async (write) => {
    const unit = await requireRow(write, "units", write.body.unitId, "unitId");
    const [clinicians, contacts] = (await escalationPlan(write, unit.id))
      .people;
    const test = { id: newId(), unitId: unit.id };
    await raiseAlerts(write, [...clinicians, ...contacts], {
      kind: "task",
      opens: "none",
      refId: test.id,
      text: `Test alert for ${unit.name}. There is nothing to do.`,
      urgent: true,
    });
    write.audit("alert.test", "Unit", unit, { testId: test.id });
    return test;
  },
};

const readTest = {
  method: "GET",
  url: "/test-alerts/:id",
  summary: "Whose phones answered a test alert",
  roles: ADMIN,
  scope: organisationScope,
  handler: async (context) => {
    await context.service.confirmations.flush();
    return wholeList(await recipientsOf(context, context.params.id, "task"));
  },
};

export const coverageRoutes = [readCoverage, sendTest, readTest];
