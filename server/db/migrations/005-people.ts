import { OWNER } from './001-accounts-logs-media';

export const people: string[] = [
  `create table people_writes (${OWNER}, number bigint not null, mark text not null, primary key (account_id, number))`,
  `create table people (
    ${OWNER},
    subject text not null,
    write_number bigint not null,
    content text not null,
    primary key (account_id, subject)
  )`,
  'create index people_by_write on people (account_id, write_number)',
];
