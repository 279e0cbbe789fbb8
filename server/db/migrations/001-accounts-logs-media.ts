export const OWNER = 'account_id text not null references accounts (id) on delete cascade';

export const accountsLogsMedia: string[] = [
  `create table accounts (
    id text primary key,
    email text not null unique,
    password_hash text not null,
    profile text not null
  )`,
  `create table sessions (token_hash text primary key, ${OWNER}, expires_at bigint not null)`,
  'create table rate_limits (key text primary key, used integer not null, resets_at bigint not null)',
  `create table changes (${OWNER}, number bigint not null, mark text not null, primary key (account_id, number))`,
  `create table logs (
    ${OWNER},
    id text not null,
    revision integer not null,
    slot text,
    change_number bigint not null,
    primary key (account_id, id),
    unique (account_id, slot),
    unique (account_id, change_number)
  )`,
  `create table revisions (
    ${OWNER},
    log_id text not null,
    revision integer not null,
    size_bytes integer not null,
    received_at bigint not null,
    content text not null,
    primary key (account_id, log_id, revision)
  )`,
  `create table delete_requests (${OWNER}, log_id text not null, id text not null, primary key (account_id, log_id, id))`,
  `create table media (
    ${OWNER},
    attachment_id text not null,
    log_id text not null,
    remote_key text not null unique,
    file_name text not null,
    mime_type text not null,
    size_bytes integer not null,
    keep_until bigint not null,
    primary key (account_id, attachment_id)
  )`,
  `create table media_uses (
    ${OWNER},
    attachment_id text not null,
    log_id text not null,
    primary key (account_id, attachment_id, log_id)
  )`,
];
