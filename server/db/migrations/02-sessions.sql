create table sessions (
  id uuid primary key,
  "orgId" uuid not null references organisations,
  "userId" uuid not null references users,
  "tokenHash" text not null unique,
  "startedAt" timestamptz not null,
  "lastActiveAt" timestamptz not null
);
create index on sessions ("userId");
