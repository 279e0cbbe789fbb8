import { OWNER } from './001-accounts-logs-media';

export const submissions: string[] = [
  `create table submissions (
    ${OWNER},
    submitted_at bigint not null,
    log_id text not null,
    primary key (account_id, submitted_at, log_id)
  )`,
  // For what is already there, the time of arrival is near enough.
  'insert into submissions select distinct account_id, received_at, log_id from revisions',
];
