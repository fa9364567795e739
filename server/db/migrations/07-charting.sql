create table files (
  id uuid primary key,
  "orgId" uuid not null references organisations,
  "mediaType" text not null,
  content bytea not null
);
-- JPEG and PDF are already compressed.
alter table files alter content set storage external;
call make_append_only('files');

create table protocols (
  id uuid primary key,
  "orgId" uuid not null references organisations,
  title text not null,
  body text not null,
  "pdfFileId" uuid references files,
  version integer not null default 1
);

create table templates (
  id uuid primary key,
  "orgId" uuid not null references organisations,
  kind text not null check (kind in ('intervention', 'assessment')),
  name text not null,
  fields jsonb not null,
  version integer not null default 1
);

create table interventions (
  id uuid primary key,
  "orgId" uuid not null,
  "patientId" uuid not null references patients,
  "templateId" uuid not null references templates,
  status text not null default 'active' check (status in ('active', 'discontinued')),
  "startedBy" uuid not null references users,
  "startedAt" timestamptz not null,
  "discontinuedBy" uuid references users,
  "discontinuedAt" timestamptz
);
create index on interventions ("patientId", "templateId");
create unique index on interventions ("patientId", "templateId") where status = 'active';

create table entries (
  id uuid primary key,
  "orgId" uuid not null,
  "patientId" uuid not null references patients,
  "templateId" uuid not null references templates,
  "interventionId" uuid not null references interventions,
  -- Copied from the template, so that changing it never changes what an entry shows.
  "templateName" text not null,
  fields jsonb not null,
  "values" jsonb not null,
  "batchId" uuid,
  "enteredBy" uuid not null references users,
  -- When the server got it, and when the clinician wrote it: these differ after a dead spot.
  "enteredAt" timestamptz not null,
  "writtenAt" timestamptz not null,
  "editedFrom" uuid unique references entries,
  -- An edit inherits these two from its original: its place in the chart, and its deadline.
  "chartedAt" timestamptz not null,
  "editableUntil" timestamptz not null
);
create index on entries ("interventionId", "chartedAt", id);
create index on entries ("patientId", "chartedAt", id);
call make_append_only('entries');

create table images (
  id uuid primary key,
  "orgId" uuid not null,
  "patientId" uuid not null references patients,
  "fileId" uuid not null references files,
  "thumbnailFileId" uuid not null references files,
  width integer not null,
  height integer not null,
  caption text not null,
  "takenBy" uuid not null references users,
  "takenAt" timestamptz not null
);
create index on images ("patientId", id);
call make_append_only('images');

create table vitals (
  id uuid primary key,
  "orgId" uuid not null,
  "patientId" uuid not null references patients,
  type text not null check (type in ('HR', 'BP', 'RR', 'Temp', 'SpO2', 'Pain')),
  value text not null,
  unit text not null,
  "recordedBy" uuid not null references users,
  "recordedAt" timestamptz not null,
  "withdrawnReason" text
);
create index on vitals ("patientId", type, id);

create table problems (
  id uuid primary key,
  "orgId" uuid not null,
  "patientId" uuid not null references patients,
  text text not null,
  onset date,
  active boolean not null default true
);
create index on problems ("patientId");

create table "patientLists" (
  id uuid primary key,
  "orgId" uuid not null,
  "ownerId" uuid not null references users,
  name text not null,
  "patientIds" uuid[] not null default '{}'
);
create unique index "patientLists: name" on "patientLists" ("ownerId", lower(name));
