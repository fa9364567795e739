create table patients (
  id uuid primary key,
  "orgId" uuid not null references organisations,
  "unitId" uuid not null references units,
  mrn text not null,
  name text not null,
  dob date not null,
  sex text not null check (sex in ('female', 'male', 'other', 'unknown')),
  bed text not null,
  "wristbandCode" text not null,
  allergies text[] not null default '{}',
  -- Null until someone records it.
  "resusStatus" text check ("resusStatus" in ('Full', 'DNR', 'DNI', 'Limited')),
  status text not null default 'admitted' check (status in ('admitted', 'discharged')),
  "dischargedAt" timestamptz,
  version integer not null default 1,
  constraint "patients: mrn" unique ("orgId", mrn),
  constraint "patients: wristbandCode" unique ("orgId", "wristbandCode")
);
create index on patients ("unitId") where status = 'admitted';
create index on patients ("orgId", lower(name), id);

create table orders (
  id uuid primary key,
  "orgId" uuid not null,
  "patientId" uuid not null references patients,
  kind text not null check (kind in ('med', 'lab', 'nursing', 'task')),
  text text not null,
  status text not null default 'new'
    check (status in ('new', 'acknowledged', 'active', 'completed', 'cancelled')),
  "orderedAt" timestamptz not null,
  "orderedBy" uuid references users,
  "acknowledgedBy" uuid references users,
  "acknowledgedAt" timestamptz,
  "endedBy" uuid references users,
  "endedAt" timestamptz,
  "cancelReason" text,
  "replacesId" uuid references orders
);
create index on orders ("patientId", id);
create index on orders ("patientId") where status in ('new', 'acknowledged', 'active');
