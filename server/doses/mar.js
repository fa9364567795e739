import { sql } from "kysely";
import { MAR_HORIZON } from "@bedside/rules/schedule";
import { DAY, later } from "@bedside/rules/time";

const listOf = (rows) =>
  sql`(select coalesce(json_agg(item), '[]') from (${rows}) item)`;

const ordersOf = (patient, condition) =>
  listOf(sql`
  select m.*, orders.status, orders.text, orders."orderedAt", orders."acknowledgedAt", orders."cancelReason",
         (select "displayName" from users where id = orders."acknowledgedBy") as "acknowledgedByName",
         to_json(medications) as medication
  from "medOrders" m
  join orders on orders.id = m."orderId"
  join medications on medications.id = m."medicationId"
  where m."patientId" = ${patient.id} and ${condition}
  order by m.id`);

// Latest first, as the rules expect.
const latestResults = (patient) =>
  listOf(sql`
  select * from (
    select distinct on (lower(name)) id, name, value, unit, flag, critical, "resultedAt"
    from results where "patientId" = ${patient.id} and status = 'current'
    order by lower(name), "resultedAt" desc, id desc
  ) latest order by "resultedAt" desc, id desc`);

// A redraw is a later specimen of the same order, so only the last one counts.
const pendingLevels = (patient) =>
  listOf(sql`
  select s."beforeMedOrderId" as "medOrderId", s.test, s."dueAt"
  from orders cross join lateral (
    select * from "specimenOrders" where "orderId" = orders.id order by id desc limit 1
  ) s
  where orders."patientId" = ${patient.id} and orders.kind = 'lab' and orders.status <> 'cancelled'
    and s."beforeMedOrderId" is not null and s.status in ('pending', 'notCollected')`);

const readFacts = async ({ db, patient }, orders, items) => {
  const { rows } = await sql`
    select ${ordersOf(patient, orders)} as orders, ${listOf(items)} as items,
           ${latestResults(patient)} as results, ${pendingLevels(patient)} as "pendingLevels"
  `.execute(db);
  return { patient, ...rows[0] };
};

const history = listOf(sql`
  select r.*, (select "displayName" from users where id = r."recordedBy") as "recordedByName",
         (select "displayName" from users where id = r."cosignedBy") as "cosignedByName"
  from "doseRecords" r where r."doseId" = e.id order by r."recordedAt", r.id`);

/** The whole MAR, with all that the app needs to run the dose checks itself. */
export const readMar = async (context) => {
  const { patient, now } = context;
  const mar = await readFacts(
    context,
    sql`true`,
    sql`
      select e.*, ${history} as history
      from "doseEvents" e join "medOrders" m on m.id = e."medOrderId"
      where e."patientId" = ${patient.id} and e.status <> 'cancelled'
        and (e."scheduledAt" <= greatest(${later(now, MAR_HORIZON)}, m."startAt") or e.status <> 'due')
      order by e."scheduledAt", e.id`,
  );
  return { ...mar, items: mar.items.map(withUtcTimes), next: null };
};

// PostgreSQL writes times inside JSON its own way. A DoseEvent's read alike on every route.
const withUtcTimes = (dose) => {
  const times = ["scheduledAt", "givenAt", "recordedAt"].filter(
    (field) => dose[field],
  );
  return {
    ...dose,
    ...Object.fromEntries(times.map((field) => [field, new Date(dose[field])])),
  };
};

/** The part of the MAR that bears on one dose, in one round trip. */
export const readMarForDose = (context, medOrderId, doseId) => {
  const recent = sql`"patientId" = ${context.patient.id} and "givenAt" > ${later(context.now, -DAY)}`;
  return readFacts(
    context,
    sql`(m.id = ${medOrderId} or m.id in (select "medOrderId" from doses where ${recent}))`,
    sql`
      select * from "doseEvents" where id = any(array(
        select id from doses where ${recent}
        union all select ${doseId ?? null}::uuid
        union all (select id from doses where "medOrderId" = ${medOrderId} and status = 'given'
                   order by "scheduledAt" desc limit 1)
      )) and "patientId" = ${context.patient.id}`,
  );
};
