create table medications (
  id uuid primary key,
  "orgId" uuid not null references organisations,
  name text not null,
  barcode text not null,
  "otherBarcodes" text[] not null default '{}',
  strength text not null,
  "highAlert" boolean not null,
  "protocolId" uuid,
  ingredients text[] not null default '{}',
  classes text[] not null default '{}',
  "watchResults" text[] not null default '{}',
  version integer not null default 1
);
create index on medications ("orgId", name, id);

-- Each medication's barcodes as they compare. See productCodes in rules/packs.js.
create table "medicationCodes" (
  "orgId" uuid not null,
  code text not null,
  "medicationId" uuid not null references medications,
  constraint "medicationCodes: barcode" primary key ("orgId", code)
);
create index on "medicationCodes" ("medicationId");

create table "medOrders" (
  id uuid primary key,
  "orgId" uuid not null,
  "orderId" uuid not null unique references orders,
  "patientId" uuid not null references patients,
  "medicationId" uuid not null references medications,
  dose numeric not null,
  "doseUnit" text not null,
  route text not null,
  "frequencyHours" numeric not null,
  prn boolean not null,
  "startAt" timestamptz not null,
  "endAt" timestamptz,
  "dosesScheduled" integer not null default 0,
  -- When more doses are needed, or the order reaches its end.
  "topUpAt" timestamptz
);
create index on "medOrders" ("patientId");
create index on "medOrders" ("topUpAt") where "topUpAt" is not null;

-- A slot on the MAR. What happened to it is in "doseRecords"; "recordId" points at what stands.
create table doses (
  id uuid primary key,
  "orgId" uuid not null,
  "medOrderId" uuid not null references "medOrders",
  "patientId" uuid not null references patients,
  -- For a PRN, when it was given.
  "scheduledAt" timestamptz not null,
  status text not null default 'due'
    check (status in ('due', 'given', 'held', 'notGiven', 'cancelled')),
  "givenAt" timestamptz,
  "recordId" uuid,
  -- When to ask the giver of a PRN for its effect.
  "askEffectAt" timestamptz
);
create index on doses ("patientId", "scheduledAt") where status = 'due';
create index on doses ("patientId", "givenAt");
create index on doses ("medOrderId", "scheduledAt");
create index on doses ("askEffectAt") where "askEffectAt" is not null;

create table "doseRecords" (
  id uuid primary key,
  "orgId" uuid not null,
  "doseId" uuid not null references doses,
  "unitId" uuid not null,
  kind text not null check (kind in ('given', 'held', 'notGiven', 'inError', 'effect')),
  -- Null when cancelling the order closed the dose.
  "recordedBy" uuid,
  "recordedAt" timestamptz not null,
  "correctsId" uuid,
  reason text,
  note text,
  "givenAmount" numeric,
  site text,
  "cosignedBy" uuid,
  "scanOverride" boolean,
  -- [{lot, expiry}], one for each pack that was scanned.
  packs jsonb,
  "typedCodes" jsonb,
  cautions jsonb
);
create index on "doseRecords" ("doseId");
create index on "doseRecords" ("orgId", "recordedAt");
call make_append_only('doseRecords');

-- A dose with the record that stands, as the API's DoseEvent.
create view "doseEvents" as
select doses.id, doses."medOrderId", doses."patientId", doses."scheduledAt", doses.status,
       doses."givenAt", r."givenAmount", r.site, r.note, r.reason, r."cosignedBy",
       case when r.kind = 'given' then r."recordedBy" end as "givenBy",
       coalesce(r."scanOverride", false) as "scanOverride",
       r."recordedBy", r."recordedAt",
       (select "displayName" from users where id = r."recordedBy") as "recordedByName",
       r.packs -> 0 ->> 'lot' as lot, r.packs -> 0 ->> 'expiry' as expiry,
       coalesce(jsonb_array_length(r.packs), 0) as "packsScanned",
       coalesce(r."typedCodes", '[]') as "typedCodes",
       coalesce(jsonb_path_query_array(r.cautions, '$[*].caution'), '[]') as "acceptCautions"
from doses left join "doseRecords" r on r.id = doses."recordId";

-- The dose that a clinician has scanned and not yet recorded.
create table "openDoses" (
  "userId" uuid primary key references users,
  "patientId" uuid not null,
  "medOrderId" uuid not null,
  "doseId" uuid,
  "openedAt" timestamptz not null
);

create table "badgeGuesses" (
  "userId" uuid primary key references users,
  misses integer not null,
  since timestamptz not null
);
