create table medications (
  id uuid primary key,
  "orgId" uuid not null references organisations,
  name text not null,
  barcode text not null,
  strength text not null,
  "highAlert" boolean not null,
  "protocolId" uuid,
  "watchResults" text[] not null default '{}',
  version integer not null default 1
);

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
  "endAt" timestamptz
);
create index on "medOrders" ("patientId");

create table doses (
  id uuid primary key,
  "orgId" uuid not null,
  "medOrderId" uuid not null references "medOrders",
  "patientId" uuid not null references patients,
  "scheduledAt" timestamptz not null,
  status text not null default 'due',
  "givenAt" timestamptz
);
create index on doses ("patientId", "scheduledAt") where status = 'due';
