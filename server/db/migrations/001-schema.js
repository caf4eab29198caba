import { PostgresAdapter, sql } from 'kysely';
import { randomToken } from '../../tokens.js';

// Instants are epoch milliseconds, flags are 0 or 1, and `body` is a record's JSON as phones receive it.
// `accounts.head` and `spaces.head` count the two kinds of feed; a row's `position` is its place in one.
// `writtenBy` is the key of the device that wrote a version, and null for the server's own.
const statements = (bytes) => `
  create table server (epoch text not null, secret text not null);

  create table accounts (
    id text primary key,
    issuer text not null,
    subject text not null,
    email text not null,
    "displayName" text not null,
    tier text not null default 'free',
    "planPeriod" text,
    "createdAt" bigint not null,
    head bigint not null default 0,
    unique (issuer, subject)
  );
  create index accounts_by_email on accounts (email);

  create table "deletedAccounts" (id text primary key);

  create table devices (
    key text primary key,
    "accountId" text not null references accounts on delete cascade,
    id text not null,
    name text not null,
    "pushToken" text,
    active integer not null default 0,
    "lastSeen" bigint not null,
    "lastSyncedAt" bigint,
    unique ("accountId", id)
  );

  create table sessions (
    "tokenHash" text primary key,
    "deviceKey" text references devices on delete set null,
    "endedAs" text
  );
  create index sessions_by_device on sessions ("deviceKey");

  create table "signInSteps" ("keyHash" text primary key, body text not null, "expiresAt" bigint not null);

  create table families (
    id text primary key,
    "ownerId" text not null references accounts on delete cascade,
    "createdAt" bigint not null
  );
  create index families_by_owner on families ("ownerId");

  create table "familyMembers" (
    "userId" text primary key references accounts on delete cascade,
    "familyId" text not null references families on delete cascade,
    role text not null,
    "joinedAt" bigint not null
  );
  create index members_by_family on "familyMembers" ("familyId");

  create table invites (
    id text primary key,
    "familyId" text not null references families on delete cascade,
    email text not null,
    status text not null,
    "createdAt" bigint not null,
    "expiresAt" bigint not null
  );
  create index invites_by_family on invites ("familyId");
  create index invites_by_email on invites (email);

  create table spaces (
    id text primary key,
    "ownerId" text not null references accounts on delete cascade,
    "familyId" text references families on delete set null,
    name text not null,
    icon text,
    "createdAt" bigint not null,
    "updatedAt" bigint not null,
    deleted integer not null default 0,
    "writtenBy" text,
    "liveItems" integer not null default 0,
    head bigint not null default 0
  );
  create index spaces_by_owner on spaces ("ownerId");
  create index spaces_by_family on spaces ("familyId") where "familyId" is not null;

  create table items (
    id text primary key,
    "spaceId" text not null references spaces on delete cascade,
    position bigint not null,
    "authorId" text not null,
    "writtenBy" text,
    "photoHandle" text,
    "purgeFrom" bigint,
    body text not null
  );
  create index items_in_feed on items ("spaceId", position);
  create index items_by_photo on items ("photoHandle") where "photoHandle" is not null;
  create index items_to_purge on items ("purgeFrom") where "purgeFrom" is not null;

  create table removals (
    "spaceId" text not null references spaces on delete cascade,
    "itemId" text not null,
    position bigint not null,
    body text not null,
    primary key ("spaceId", "itemId")
  );
  create index removals_in_feed on removals ("spaceId", position);

  create table activity (
    id text primary key,
    "userId" text not null,
    "userPosition" bigint not null,
    "spaceId" text not null,
    "spacePosition" bigint not null,
    "overwrittenItemId" text,
    "photoHandle" text,
    body text not null
  );
  create index activity_in_personal_feed on activity ("userId", "userPosition");
  create index activity_in_space_feed on activity ("spaceId", "spacePosition", "userId");
  create index activity_by_overwritten on activity ("overwrittenItemId") where "overwrittenItemId" is not null;
  create index activity_by_photo on activity ("photoHandle") where "photoHandle" is not null;

  create table "personalRecords" (
    type text not null,
    id text not null,
    "ownerId" text not null references accounts on delete cascade,
    position bigint not null,
    deleted integer not null,
    "writtenBy" text,
    body text not null,
    primary key (type, id)
  );
  create index personal_records_in_feed on "personalRecords" ("ownerId", type, position);

  create table changes (
    "accountId" text not null,
    id text not null,
    "deviceKey" text not null,
    status integer not null,
    code text,
    "pushedAt" bigint not null,
    primary key ("accountId", id)
  );

  create table photos (
    handle text primary key,
    "uploaderId" text not null references accounts on delete cascade,
    "createdAt" bigint not null,
    bytes ${bytes} not null
  );
  create index photos_by_uploader on photos ("uploaderId");

  create table "scanJobs" (
    id text primary key,
    "userId" text not null references accounts on delete cascade,
    "imageHandle" text not null,
    status text not null,
    suggestions text not null default '[]',
    "createdAt" bigint not null
  );
  create index scan_jobs_by_user on "scanJobs" ("userId")`;

async function createTables(trx, bytes) {
  for (const statement of statements(bytes).split(';')) await sql.raw(statement).execute(trx);
  await trx
    .insertInto('server')
    .values({ epoch: randomToken(6), secret: randomToken() })
    .execute();
}

// Kysely wraps a migration in a transaction on PostgreSQL only.
export const up = (db) =>
  db.getExecutor().adapter instanceof PostgresAdapter
    ? createTables(db, 'bytea')
    : db.transaction().execute((trx) => createTables(trx, 'blob'));
