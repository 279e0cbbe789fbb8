import { OWNER } from './001-accounts-logs-media';

export const mailedVersions: string[] = [
  `create table mailed_versions (
    ${OWNER},
    log_id text not null,
    digest text not null,
    revision integer not null,
    content text not null,
    recipients text not null,
    first_sent_at bigint not null,
    primary key (account_id, log_id, digest)
  )`,
];
