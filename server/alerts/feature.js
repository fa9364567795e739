import { sql } from "kysely";
import { z } from "zod";
import { flag } from "@bedside/rules/forms/fields";
import { ALERT_KINDS, alertSettingsForm } from "@bedside/rules/forms/result";
import { DAY, later } from "@bedside/rules/time";
import { pageOf, pageQuery, readPage } from "../db/paging.js";
import { unknownId } from "../db/rows.js";
import { ALL_STAFF } from "../http/roles.js";
import { callerScope } from "../http/scopes.js";
import { idShape, recordShape, timeShape } from "../http/shapes.js";

const BADGE_DAYS = 30;

const alertShape = recordShape({
  userId: idShape,
  patientId: idShape.nullable(),
  kind: z.enum(ALERT_KINDS),
  refId: idShape,
  opens: z.string(),
  text: z.string(),
  read: z.boolean(),
  createdAt: timeShape,
});

const ownRoute = (route) => ({
  roles: ALL_STAFF,
  scope: callerScope,
  ...route,
});

/** An old alert stops saying who and where its patient is once they are out of the reader's care. */
const mayNamePatient = ({ user, now }) => sql`(
  ${user.role === "admin"} or patients."unitId" = any(${user.workingUnitIds}::uuid[])
  or loop.status in ('open', 'owned')
  or (alerts.opens in ('criticalResult', 'result') and alerts."createdAt" > ${later(now, -DAY)})
)`;

const feedRows = (context) =>
  context.db
    .selectFrom("alerts")
    .leftJoin("criticalResults as loop", (join) =>
      join.on(sql`loop.id = alerts."refId" and alerts.kind = 'critical'`),
    )
    .leftJoin("users as owner", "owner.id", "loop.ownerId")
    .leftJoin("results", "results.id", "alerts.refId")
    .leftJoin("patients", (join) =>
      join
        .onRef("patients.id", "=", "alerts.patientId")
        .on(mayNamePatient(context)),
    )
    .selectAll("alerts")
    .select([
      "patients.name as patientName",
      "patients.bed",
      "results.status as resultStatus",
      "loop.status",
      "loop.level",
      "loop.raisedAt",
      "loop.ownerId",
      "owner.displayName as ownerName",
    ])
    .where("alerts.userId", "=", context.user.id);

const listAlerts = ownRoute({
  method: "GET",
  url: "/alerts",
  summary: "The caller's alerts, newest first",
  query: pageQuery,
  answer: pageOf(alertShape),
  handler: (context) =>
    readPage(feedRows(context), context.query, {
      table: "alerts",
      by: ["createdAt"],
      descending: true,
    }),
});

const unclosedIds = ({ orgId }) => sql`(
  select id from "criticalResults" where "orgId" = ${orgId} and status in ('open', 'owned')
)`;

const readSummary = ownRoute({
  method: "GET",
  url: "/alerts/summary",
  summary: "The unread count, and the critical alerts that still need someone",
  answer: z.object({ unread: z.int(), pinned: z.array(alertShape) }),
  handler: async (context) => {
    const criticals = feedRows(context).where("alerts.kind", "=", "critical");
    const unread = sql`not alerts.read and alerts."createdAt" > ${later(context.now, -BADGE_DAYS * DAY)}`;
    const [{ count }, pinned] = await Promise.all([
      context.db
        .selectFrom("alerts")
        .select(sql`count(*)`.as("count"))
        .where("userId", "=", context.user.id)
        .where(unread)
        .executeTakeFirst(),
      criticals
        .where("alerts.refId", "in", unclosedIds(context))
        .unionAll(criticals.where("loop.id", "is", null).where(unread))
        .orderBy("id")
        .execute(),
    ]);
    return { unread: count, pinned };
  },
});

const callersAlerts = (write, read) => {
  write.changed("alerts", write.user.id);
  return write.db
    .updateTable("alerts")
    .set({ read })
    .where("userId", "=", write.user.id);
};

const markAlert = ownRoute({
  method: "PATCH",
  url: "/alerts/:id",
  summary: "Mark an alert read",
  body: z.object({ read: flag }),
  answer: alertShape,
  handler: async (write) => {
    const alert = await callersAlerts(write, write.body.read)
      .where("id", "=", write.params.id)
      .returningAll()
      .executeTakeFirst();
    if (!alert) throw unknownId("id");
    write.audit("alert.mark", "Alert", alert, write.body);
    return alert;
  },
});

const markAllRead = ownRoute({
  method: "POST",
  url: "/alerts/read-all",
  summary: "Mark every alert read, except critical ones that need someone",
  handler: async (write) => {
    await callersAlerts(write, true)
      .where(
        sql`not read and (kind <> 'critical' or "refId" in (
          select id from "criticalResults" loop
          where loop.id = alerts."refId" and status in ('closed', 'withdrawn')))`,
      )
      .execute();
  },
});

const readSettings = ownRoute({
  method: "GET",
  url: "/alert-settings",
  summary: "The kinds of alert that the caller has quieted",
  handler: async ({ db, user }) =>
    (await db
      .selectFrom("alertSettings")
      .select("quietKinds")
      .where("userId", "=", user.id)
      .executeTakeFirst()) ?? { quietKinds: [] },
});

const saveSettings = ownRoute({
  method: "PUT",
  url: "/alert-settings",
  summary: "Quiet any kinds of alert but critical",
  body: alertSettingsForm,
  handler: async (write) => {
    const { user, body } = write;
    await write.db
      .insertInto("alertSettings")
      .values({ userId: user.id, ...body })
      .onConflict((conflict) => conflict.column("userId").doUpdateSet(body))
      .execute();
    write.audit("alerts.quiet", "User", user, body);
    write.publish({ type: "quietKinds", userId: user.id, ...body });
    return body;
  },
});

export default {
  routes: [
    listAlerts,
    readSummary,
    markAlert,
    markAllRead,
    readSettings,
    saveSettings,
  ],
};
