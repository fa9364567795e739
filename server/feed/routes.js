import { sql } from "kysely";
import { z } from "zod";
import { choice, id, reasonForm } from "@bedside/rules/forms/fields";
import { Refusal } from "@bedside/rules/refusals";
import { pageQuery, readPage, wholeList } from "../db/paging.js";
import { ownRows, requireRow } from "../db/rows.js";
import { ADMIN, ALL_STAFF, CHART_READERS } from "../http/roles.js";
import { organisationScope, patientInPath } from "../http/scopes.js";
import { auditRow, storeTrail } from "../service/write.js";
import { clearHoldAlerts } from "./announceHold.js";
import { heldForPatient, heldMessages } from "./heldMessages.js";
import { replay } from "./receive.js";

const REPLAYS_PER_REQUEST = 50;
const SHOWN = [
  ...[
    "id",
    "receivedAt",
    "type",
    "sender",
    "controlId",
    "identity",
    "patientId",
  ],
  ...["status", "cause", "problem", "missing", "criticalValues"],
  ...["settledAt", "dismissReason"],
];

const shown = (row) => Object.fromEntries(SHOWN.map((key) => [key, row[key]]));

const adminRoute = (route) => ({
  roles: ADMIN,
  scope: organisationScope,
  ...route,
});

const notHeld = () => new Refusal("state", "This message is no longer held.");

const readStatus = adminRoute({
  method: "GET",
  url: "/feed",
  summary: "When the HL7 feed last spoke, and how many messages are held",
  handler: async (context) => {
    const last = ownRows(context, "feedMessages")
      .select("receivedAt")
      .orderBy("id", "desc")
      .limit(1);
    const counts = await heldMessages(context)
      .select([
        last.as("lastHeardAt"),
        sql`count(*)`.as("heldCount"),
        sql`count(*) filter (where "criticalValues" <> '{}')`.as(
          "criticalCount",
        ),
      ])
      .executeTakeFirst();
    return { ...counts, port: context.service.feed?.port ?? null };
  },
});

const list = adminRoute({
  method: "GET",
  url: "/feed/messages",
  summary:
    "Held messages, oldest first; or those of another status, newest first",
  query: pageQuery.extend({
    status: choice(["held", "applied", "dismissed", "refused"]).default("held"),
  }),
  handler: (context) => {
    const { status } = context.query;
    const rows = ownRows(context, "feedMessages")
      .select(SHOWN)
      .where("status", "=", status);
    return readPage(rows, context.query, {
      table: "feedMessages",
      descending: status !== "held",
    });
  },
});

const wasAlerted = (context, row) =>
  ownRows(context, "alerts")
    .select("id")
    .where("refId", "=", row.id)
    .where("userId", "=", context.user.id)
    .where("kind", "=", "critical")
    .executeTakeFirst();

const read = {
  method: "GET",
  url: "/feed/messages/:id",
  summary:
    "A message, for an admin or for a contact alerted to its critical value",
  roles: ALL_STAFF,
  scope: organisationScope,
  handler: async (context) => {
    const row = await requireRow(context, "feedMessages", context.params.id);
    const isAdmin = context.user.role === "admin";
    if (!isAdmin && !(await wasAlerted(context, row)))
      throw new Refusal("access");
    const audits = [auditRow(context, "feed.open", "FeedMessage", row)];
    await storeTrail(context.db, { audits });
    return { ...shown(row), ...(isAdmin && { text: row.text }) };
  },
};

/** Each message is its own write, so these run before the request's, which only audits. */
const replayInOrder = async (context, held) => {
  const rows = await held
    .select("id")
    .orderBy("id")
    .limit(REPLAYS_PER_REQUEST + 1)
    .execute();
  const batch = rows.slice(0, REPLAYS_PER_REQUEST);
  const items = [];
  for (const { id: messageId } of batch) {
    const row = await requireRow(context, "feedMessages", messageId);
    const settled = await replay(context, row);
    if (settled) items.push({ id: messageId, ...settled });
  }
  return { items, next: rows.length > batch.length ? batch.at(-1).id : null };
};

const replayRoute = (url, summary, choose) =>
  adminRoute({
    method: "POST",
    url,
    summary,
    body: z.object({ cursor: id.optional() }),
    prepare: async (context) => {
      const { cursor } = context.body;
      const held = heldMessages(context).$if(Boolean(cursor), (query) =>
        query.where("id", ">", cursor),
      );
      return replayInOrder(context, held.where(await choose(context)));
    },
    handler: ({ prepared }) => prepared,
  });

const replayAll = replayRoute(
  "/feed/replay",
  "Replay held messages, oldest first",
  () => sql`true`,
);

const replayOne = replayRoute(
  "/feed/messages/:id/replay",
  "Replay a held message, after the earlier ones with its MRN",
  async (context) => {
    const row = await requireRow(context, "feedMessages", context.params.id);
    if (row.status !== "held") throw notHeld();
    return sql`mrn = ${row.mrn} and id <= ${row.id}`;
  },
);

const dismiss = adminRoute({
  method: "POST",
  url: "/feed/messages/:id/dismiss",
  summary: "Dismiss a held message",
  body: reasonForm,
  handler: async (write) => {
    const { id: messageId } = await requireRow(
      write,
      "feedMessages",
      write.params.id,
    );
    const row = await write.db
      .updateTable("feedMessages")
      .set({
        status: "dismissed",
        dismissReason: write.body.reason,
        settledBy: write.user.id,
        settledAt: write.now,
      })
      .where("id", "=", messageId)
      .where("status", "=", "held")
      .returningAll()
      .executeTakeFirst();
    if (!row) throw notHeld();
    write.audit("feed.dismiss", "FeedMessage", row, write.body);
    await clearHoldAlerts(write, row);
    return shown(row);
  },
});

const listForPatient = {
  method: "GET",
  url: "/patients/:id/held-messages",
  summary: "What the hospital's record has sent that is not on this chart",
  roles: CHART_READERS,
  scope: patientInPath,
  handler: async (context) =>
    wholeList(await heldForPatient(context, context.patient)),
};

export const feedRoutes = [
  readStatus,
  list,
  read,
  replayAll,
  replayOne,
  dismiss,
  listForPatient,
];
