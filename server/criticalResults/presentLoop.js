import { sql } from "kysely";
import { z } from "zod";
import { recipientsOf } from "../alerts/raiseAlerts.js";
import { idShape, recordShape, timeShape } from "../http/shapes.js";

export const loopShape = recordShape({
  resultId: idShape,
  patientId: idShape,
  status: z.enum(["open", "owned", "closed", "withdrawn"]),
  ownerId: idShape.nullable(),
  timeline: z.array(z.looseObject({ event: z.string(), at: timeShape })),
  recipients: z.array(
    z.looseObject({ userId: idShape, reachedAt: timeShape.nullable() }),
  ),
});

const storedEvents = async ({ db }, resultId) => {
  const { rows } = await sql`
    select event, at, detail, users.id as "userId", users."displayName" as "userName"
    from "criticalEvents" events
    left join users on users.id = coalesce((detail ->> 'ownerId')::uuid, events."userId")
    where "resultId" = ${resultId} order by at, events.id
  `.execute(db);
  return rows.map(({ detail, ...event }) => ({ ...detail, ...event }));
};

/** A loop with its timeline, and everyone whom it alerted. */
export const presentLoop = async (context, loop) => {
  const events = await storedEvents(context, loop.id);
  const recipients = await recipientsOf(context, loop.id, "critical");
  const reached = recipients.filter(({ reachedAt }) => reachedAt);
  if (reached.length > 0) {
    events.push({
      event: "reached",
      at: reached[0].reachedAt,
      count: reached.length,
      of: recipients.length,
    });
  }
  const last = (name) => events.findLast(({ event }) => event === name);
  const closing = last("closed");
  return {
    id: loop.id,
    resultId: loop.id,
    patientId: loop.patientId,
    status: loop.status,
    level: loop.level,
    raisedAt: loop.raisedAt,
    escalateAt: loop.escalateAt,
    reachBy: loop.reachBy,
    ownerId: loop.ownerId,
    ownerName: loop.ownerId && last("taken").userName,
    notified: closing?.notified,
    readBack: closing?.readBack,
    action: closing?.action,
    timeline: events.sort((a, b) => a.at - b.at),
    recipients,
  };
};
