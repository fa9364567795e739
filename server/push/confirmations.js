import { sql } from "kysely";

const BATCH_MS = 50;
const MAX_WAITING = 20_000;

/** One push stands for all the alerts of its kind that the same write gave that person. */
const store = async ({ db, events }, batch) => {
  const column = (name) => batch.map((confirmation) => confirmation[name]);
  const { rows } = await sql`
    with confirmed as (
      select alerts.id, heard.first, heard.at
      from unnest(${column("id")}::uuid[], ${column("userId")}::uuid[], 
        ${column("first")}::timestamptz[], ${column("at")}::timestamptz[]) as heard (id, "userId", first, at)
      join alerts pushed on pushed.id = heard.id and pushed."userId" = heard."userId"
      join alerts on (alerts."userId", alerts."createdAt", alerts.kind)
                   = (pushed."userId", pushed."createdAt", pushed.kind)
      order by alerts.id for no key update of alerts
    ), saved as (
      update alerts set "reachedAt" = coalesce("reachedAt", first), "confirmedAt" = at
      from confirmed where confirmed.id = alerts.id
      returning "orgId", "patientId", kind, opens, "reachedAt" = first as news
    )
    select distinct coalesce(patients."unitId", saved."orgId") as "scopeId"
    from saved left join patients on patients.id = "patientId"
    where news and (kind = 'critical' or opens = 'none')
  `.execute(db);
  for (const { scopeId } of rows) {
    events.hint({ scopeId, topic: "results" });
    events.hint({ scopeId, topic: "coverage" });
  }
};

/** Gathers phones' confirmations into one statement. A lost one only makes a result escalate. */
export const createConfirmations = (service) => {
  const waiting = new Map();
  let timer = null;
  let storing = Promise.resolve();

  const flush = () => {
    clearTimeout(timer);
    timer = null;
    const batch = [...waiting.values()];
    waiting.clear();
    if (batch.length === 0) return storing;
    storing = storing
      .then(() => store(service, batch))
      .catch((err) => service.log.warn({ err }, "confirmations lost"));
    return storing;
  };

  const add = (userId, id) => {
    if (waiting.size >= MAX_WAITING) return;
    const at = service.clock.now().toISOString();
    const first = waiting.get(userId + id)?.first ?? at;
    waiting.set(userId + id, { userId, id, first, at });
    timer ??= setTimeout(flush, BATCH_MS);
  };

  return { add, flush };
};
