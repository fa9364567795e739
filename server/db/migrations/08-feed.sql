-- Everything that the hospital's feed has sent. Ids give the order of arrival.
create table "feedMessages" (
  id uuid primary key,
  "orgId" uuid not null references organisations,
  -- Of the text, since senders reuse control ids. Null when refused, so a resend is judged anew.
  hash text,
  "receivedAt" timestamptz not null,
  type text not null,
  sender text not null,
  "controlId" text not null,
  text text,
  -- Whom the message names. "patientId" is set only when that is beyond doubt.
  mrn text,
  identity jsonb,
  visit text,
  "patientId" uuid references patients,
  status text not null check (status in ('applied', 'held', 'dismissed', 'refused')),
  cause text,
  problem text,
  -- While it is held: what the chart lacks, and the critical values that nobody has on a chart.
  missing jsonb not null default '[]',
  "criticalValues" text[] not null default '{}',
  "remindAt" timestamptz,
  "settledBy" uuid references users,
  "settledAt" timestamptz,
  "dismissReason" text,
  unique ("orgId", hash)
);
create index on "feedMessages" ("orgId", id);
create index on "feedMessages" ("remindAt") where "remindAt" is not null;
create index on "feedMessages" ("orgId", status, id) where status <> 'applied';
create index on "feedMessages" ("orgId", mrn, id) where status = 'held';
create index on "feedMessages" ("orgId", mrn, id) where type like 'ADT%';

-- What each message said about each of the hospital's order numbers.
create table "feedOrders" (
  id uuid primary key,
  "orgId" uuid not null,
  "patientId" uuid not null references patients,
  "messageId" uuid not null references "feedMessages",
  placer text,
  filler text,
  "testCodes" text[] not null,
  event text not null check (event in ('placed', 'changed', 'stopped')),
  "orderId" uuid references orders,
  terms text
);
create index on "feedOrders" ("patientId");
call make_append_only('feedOrders');

-- Which result now stands for each of the laboratory's observations.
create table "feedResults" (
  id uuid primary key,
  "orgId" uuid not null,
  "patientId" uuid not null references patients,
  "messageId" uuid not null references "feedMessages",
  key text not null,
  "observedAt" timestamptz,
  preliminary boolean not null,
  -- Null when it was withdrawn before it reached the chart.
  "resultId" uuid references results
);
create index on "feedResults" ("patientId", key);

create table "testCodes" (
  id uuid primary key,
  "orgId" uuid not null references organisations,
  code text not null,
  name text not null,
  "tubeType" text not null,
  "volumeMl" numeric not null,
  version integer not null default 1
);
create unique index "testCodes: code" on "testCodes" ("orgId", lower(code));
