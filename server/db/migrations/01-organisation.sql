-- Columns carry the API's field names, so a row needs no mapping.
-- A unique constraint named "<table>: <field>" is refused as a duplicate of that field.

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create procedure make_append_only(target text) language plpgsql as $$
begin
  execute format(
    'create trigger append_only before update or delete or truncate on %I
     for each statement execute function refuse_change()', target);
end $$;

create table organisations (
  id uuid primary key,
  name text not null,
  "timeZone" text not null,
  -- Keys the hashes of badge codes. Stored here so every process and backup shares it.
  "hashKey" text not null,
  version integer not null default 1,
  "createdAt" timestamptz not null
);

create table units (
  id uuid primary key,
  "orgId" uuid not null references organisations,
  name text not null,
  "escalationUserIds" uuid[] not null default '{}',
  "feedCodes" text[] not null default '{}',
  version integer not null default 1
);
create unique index "units: name" on units ("orgId", lower(name));

create table users (
  id uuid primary key,
  "orgId" uuid not null references organisations,
  "authSubject" text not null constraint "users: authSubject" unique,
  "displayName" text not null,
  role text not null check (role in ('clinician', 'phlebotomist', 'admin')),
  "canCosign" boolean not null default false,
  "unitIds" uuid[] not null default '{}',
  "coverUnitId" uuid references units,
  "coverUntil" timestamptz,
  "badgeHash" text,
  active boolean not null default true,
  version integer not null default 1,
  constraint "users: badgeCode" unique ("orgId", "badgeHash")
);
create index on users using gin ("unitIds");
create index on users ("coverUnitId") where "coverUnitId" is not null;

create table "auditLog" (
  id uuid primary key,
  "orgId" uuid not null,
  -- Null when a timer or the hospital's feed made the change.
  "userId" uuid,
  action text not null,
  entity text not null,
  "entityId" text not null,
  "patientId" uuid,
  "unitId" uuid,
  detail jsonb,
  at timestamptz not null
);
create index on "auditLog" ("entityId");
create index on "auditLog" ("patientId", id) where "patientId" is not null;
create index on "auditLog" ("orgId", at) where action = 'refused';
call make_append_only('auditLog');

create table "idempotencyKeys" (
  "userId" uuid not null,
  key text not null,
  "requestHash" text not null,
  answer text not null,
  at timestamptz not null,
  constraint "idempotencyKeys: Idempotency-Key" primary key ("userId", key)
);
create index on "idempotencyKeys" using brin (at);
