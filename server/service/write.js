import { sql } from "kysely";
import { Refusal } from "@bedside/rules/refusals";
import { json, newId, sendAhead } from "../db/rows.js";
import { EVENT_CHANNEL } from "./events.js";

const UNIQUE_VIOLATION = "23505";

const asRefusal = (error) => {
  const field =
    error.code === UNIQUE_VIOLATION && error.constraint?.split(": ")[1];
  return field
    ? Refusal.ofField(field, "Another record already has this.", "duplicate")
    : error;
};

export const auditRow = (context, action, entity, record, detail) => ({
  id: newId(),
  orgId: context.orgId,
  userId: context.user?.id,
  action,
  entity,
  entityId: record.id,
  patientId: entity === "Patient" ? record.id : record.patientId,
  unitId: record.unitId ?? context.patient?.unitId,
  detail,
  at: context.now,
});

/** Stores audit rows, idempotency records and notifications in one round trip. */
export const storeTrail = (db, { audits, keys = [], events = [] }) =>
  sendAhead(
    db,
    sql`
    with audited as (
      insert into "auditLog"
      select * from jsonb_populate_recordset(null::"auditLog", ${json(audits)})
    ), remembered as (
      insert into "idempotencyKeys"
      select * from jsonb_populate_recordset(null::"idempotencyKeys", ${json(keys)})
    )
    select pg_notify(${EVENT_CHANNEL}, event) from unnest(${events}::text[]) as event
  `,
  );

/**
 * The one write path: a transaction holding the change, its audit rows, its idempotency
 * record and its notifications. `work` gets the write; see docs/architecture.md.
 */
export const runWrite = async (service, { organisation, user }, work) => {
  const trail = { audits: [], keys: [], events: [] };
  const hints = [];
  const write = {
    organisation,
    orgId: organisation.id,
    user: user ?? null,
    now: service.clock.now(),
    trail,
    audit: (action, entity, record, detail) => {
      trail.audits.push(auditRow(write, action, entity, record, detail));
    },
    publish: (event) => {
      trail.events.push(JSON.stringify(event));
    },
    changed: (topic, scopeId = organisation.id) => {
      hints.push({ scopeId, topic });
    },
    emit: async (event, payload) => {
      for (const { reactions } of service.features) {
        await reactions?.[event]?.(write, payload);
      }
    },
  };
  try {
    const outcome = await service.db.transaction().execute(async (db) => {
      write.db = db;
      const result = await work(write);
      await storeTrail(db, trail);
      return result;
    });
    hints.forEach(service.events.hint);
    return outcome;
  } catch (error) {
    throw asRefusal(error);
  }
};
