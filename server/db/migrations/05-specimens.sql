create table "specimenOrders" (
  id uuid primary key,
  "orgId" uuid not null,
  "orderId" uuid not null references orders,
  "patientId" uuid not null references patients,
  test text not null,
  "tubeType" text not null,
  "volumeMl" numeric not null,
  "dueAt" timestamptz not null,
  priority text not null,
  "beforeMedOrderId" uuid references "medOrders",
  status text not null default 'pending',
  "labelCode" text not null,
  "collectedBy" uuid references users,
  "collectedAt" timestamptz,
  reason text,
  "drawNotes" text[] not null default '{}',
  constraint "specimenOrders: specimenOrder.labelCode" unique ("orgId", "labelCode")
);
create index on "specimenOrders" ("orderId");
