create table sessions (
  id uuid primary key,
  "orgId" uuid not null references organisations,
  "userId" uuid not null references users,
  "tokenHash" text not null unique,
  "startedAt" timestamptz not null,
  "lastActiveAt" timestamptz not null
);
create index on sessions ("userId");

-- A visit to the identity provider that has not come back yet. Using one deletes it.
create table "signInAttempts" (
  "verifierHash" text primary key,
  "redirectUri" text not null,
  "startedAt" timestamptz not null
);

create table "signInFailures" (
  address text not null,
  "claimHash" text not null,
  at timestamptz not null
);
create index on "signInFailures" (address, at);

-- Once this has its row, the local stand-in is refused for ever.
create table "singleSignOn" (
  "inUse" boolean primary key default true check ("inUse"),
  since timestamptz not null
);
call make_append_only('singleSignOn');

create index on users ("coverUntil") where "coverUntil" is not null;
