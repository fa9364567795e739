create table tubes (
  id uuid primary key,
  "orgId" uuid not null references organisations,
  name text not null,
  aliases text[] not null,
  "capColour" text not null,
  additive text not null,
  "volumeMl" numeric not null,
  "maxVolumeMl" numeric not null,
  "minFillPercent" integer not null,
  inversions integer not null,
  "drawOrder" integer not null,
  version integer not null default 1
);
create index on tubes ("orgId");

-- One row a test. Rows that share a label are one tube, and are recorded together.
create table "specimenOrders" (
  id uuid primary key,
  "orgId" uuid not null,
  "orderId" uuid not null references orders,
  "patientId" uuid not null references patients,
  test text not null,
  "tubeType" text not null,
  "volumeMl" numeric not null,
  "dueAt" timestamptz not null,
  priority text not null check (priority in ('routine', 'stat', 'timed')),
  "beforeMedOrderId" uuid references "medOrders",
  "labelCode" text not null,
  -- True for every test but the first on a shared label.
  "joinedTube" boolean not null default false,
  "createdAt" timestamptz not null,
  "createdBy" uuid references users,
  "redrawOfId" uuid unique references "specimenOrders",
  "redrawReason" text,
  status text not null default 'pending'
    check (status in ('pending', 'collected', 'notCollected', 'cancelled')),

  -- The outcome, written once. The unit is where the patient was at the time.
  "recordedBy" uuid references users,
  "recordedAt" timestamptz,
  "unitId" uuid,
  "collectedBy" uuid references users,
  "collectedAt" timestamptz,
  "collectedVolumeMl" numeric,
  reason text,
  note text,
  "acceptCautions" text[] not null default '{}',
  "typedCodes" jsonb not null default '[]',

  -- The notes as they stand now. The audit log keeps each earlier set.
  "drawNotes" text[] not null default '{}',
  -- Set by a redraw, after which the label is dead.
  "replacedAt" timestamptz
);
create unique index "specimenOrders: specimenOrder.labelCode"
  on "specimenOrders" ("orgId", "labelCode") where not "joinedTube";
create index on "specimenOrders" ("orderId");
create index on "specimenOrders" ("patientId", "labelCode");
create index on "specimenOrders" ("orgId", "dueAt", id) where status = 'pending';
create index on "specimenOrders" ("patientId")
  where status in ('pending', 'notCollected') and "replacedAt" is null;
create index on "specimenOrders" using brin ("createdAt");
create index on "specimenOrders" ("orgId", "recordedAt") where "recordedAt" is not null;

-- Who is drawing at which bedside right now. Not a clinical record.
create table "bedsideVisits" (
  "userId" uuid primary key references users,
  "orgId" uuid not null,
  "patientId" uuid not null references patients,
  until timestamptz not null
);
