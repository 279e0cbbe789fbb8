import { OWNER } from './001-accounts-logs-media';

export const emailsLinks: string[] = [
  `create table emails (
    ${OWNER},
    id text not null,
    claim text,
    claimed_at bigint not null,
    progress text,
    primary key (account_id, id)
  )`,
  `create table links (
    token_hash text primary key,
    ${OWNER},
    log_id text not null,
    attachment_id text not null,
    expires_at bigint not null
  )`,
  'create index links_of_log on links (account_id, log_id)',
];
