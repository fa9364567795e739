create table results (
  id uuid primary key,
  "orgId" uuid not null,
  "patientId" uuid not null references patients,
  "orderId" uuid references orders,
  -- Shared by results that arrived together: the id of the first of them.
  "reportId" uuid,
  name text not null,
  value text not null,
  unit text not null,
  "refLow" numeric,
  "refHigh" numeric,
  "rangeText" text,
  notes text,
  flag text check (flag in ('low', 'high', 'abnormal')),
  critical boolean not null,
  status text not null default 'current' check (status in ('current', 'superseded', 'withdrawn')),
  "correctsId" uuid references results,
  "resultedAt" timestamptz not null,
  "enteredAt" timestamptz,
  "enteredBy" uuid,
  "withdrawnAt" timestamptz,
  "withdrawnReason" text
);
create index on results ("patientId", "resultedAt");
create index on results ("orgId", id);
create trigger keep_values before delete or truncate or update of
  "patientId", name, value, unit, critical, "resultedAt" on results
  for each statement execute function refuse_change();

-- The loop that follows a critical result until someone closes it. See rules/escalation.js.
create table "criticalResults" (
  -- The result's id.
  id uuid primary key references results,
  "orgId" uuid not null,
  "patientId" uuid not null references patients,
  -- Where the patient was when the result came.
  "unitId" uuid,
  -- What its alerts say.
  text text,
  "raisedAt" timestamptz,
  status text not null default 'open' check (status in ('open', 'owned', 'closed', 'withdrawn')),
  "ownerId" uuid,
  level integer,
  since timestamptz,
  "reachFrom" timestamptz,
  "reachBy" timestamptz,
  "remindAt" timestamptz,
  "escalateAt" timestamptz,
  -- The earliest of the three above.
  "dueAt" timestamptz
);
create index on "criticalResults" ("patientId") where status in ('open', 'owned');
create index on "criticalResults" ("dueAt") where "dueAt" is not null;
create index on "criticalResults" ("orgId", "raisedAt");

create table "criticalEvents" (
  id uuid primary key,
  "resultId" uuid not null,
  event text not null,
  "userId" uuid,
  detail jsonb,
  at timestamptz not null
);
create index on "criticalEvents" ("resultId");
call make_append_only('criticalEvents');

create table "escalationSettings" (
  "orgId" uuid primary key references organisations,
  times jsonb not null,
  "fallbackUserIds" uuid[] not null
);

-- No foreign keys and few indexes: one result writes a row for each clinician.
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
  "createdAt" timestamptz not null,
  -- When a phone first confirmed a push of it, and when one last did.
  "reachedAt" timestamptz,
  "confirmedAt" timestamptz
) with (fillfactor = 70);
create index on alerts ("userId", "createdAt");
create index on alerts ("refId");

create table "alertSettings" (
  "userId" uuid primary key references users,
  "quietKinds" text[] not null check (not 'critical' = any("quietKinds"))
);

create table "pushTokens" (
  "tokenHash" text primary key,
  "orgId" uuid not null,
  "userId" uuid not null references users,
  -- The session whose sign-out ends this. No foreign key: it outlives an idle session.
  "sessionId" uuid not null,
  -- By the database's clock. The process that holds the socket keeps moving it on.
  "connectedUntil" timestamptz not null default now()
);
create index on "pushTokens" ("userId");
