create table results (
  id uuid primary key,
  "orgId" uuid not null,
  "patientId" uuid not null references patients,
  "orderId" uuid references orders,
  name text not null,
  value text not null,
  unit text not null,
  "refLow" numeric,
  "refHigh" numeric,
  critical boolean not null,
  status text not null default 'current' check (status in ('current', 'superseded', 'withdrawn')),
  "resultedAt" timestamptz not null
);
create index on results ("patientId", "resultedAt");

create table "criticalResults" (
  -- The result's id.
  id uuid primary key references results,
  "orgId" uuid not null,
  "patientId" uuid not null references patients,
  status text not null default 'open'
);
create index on "criticalResults" ("patientId") where status in ('open', 'owned');

create table alerts (
  id uuid primary key,
  "orgId" uuid not null,
  "userId" uuid not null,
  "patientId" uuid,
  kind text not null check (kind in ('critical', 'result', 'order', 'med', 'task')),
  "refId" uuid not null,
  -- The screen that the alert opens.
  opens text not null,
  text text not null,
  read boolean not null default false,
  "createdAt" timestamptz not null
);
create index on alerts ("userId", id);
