import type { Kysely } from 'kysely';

// Times are milliseconds since 1970. Users' text is only ever stored inside JSON or as a digest,
// since PostgreSQL refuses NUL and both databases mangle a lone surrogate.

export type AccountRow = { id: string; email: string; password_hash: string; profile: string };

/** A log's newest state. A deleted log keeps its row, with no slot, so that no delayed write revives it. */
export type LogRow = {
  account_id: string;
  id: string;
  revision: number;
  /** A digest of site, date and shift. */
  slot: string | null;
  change_number: number;
  /** JSON: the fingerprints of this version and of those that it grew from, or of all that a deletion took. */
  lineage: string;
  /** JSON: the ids of this version's attachments that are not whole on the disk. */
  lost_files: string;
};

export type MediaRow = {
  account_id: string;
  attachment_id: string;
  /** The log that it was uploaded for, which may never be written. */
  log_id: string;
  remote_key: string;
  file_name: string;
  mime_type: string;
  size_bytes: number;
  /** Until when it is kept even if no log names it. */
  keep_until: number;
};

export type Tables = {
  migrations: { number: number };
  accounts: AccountRow;
  sessions: { token_hash: string; account_id: string; expires_at: number };
  rate_limits: { key: string; used: number; resets_at: number };
  /** Every change to an account's logs. The random mark tells two histories apart after a restore from backup. */
  changes: { account_id: string; number: number; mark: string };
  logs: LogRow;
  revisions: {
    account_id: string;
    log_id: string;
    revision: number;
    size_bytes: number;
    received_at: number;
    content: string;
  };
  /** Every Submit that arrived, for the month's count. */
  submissions: { account_id: string; submitted_at: number; log_id: string };
  /** Deletes already carried out, so that a late repeat spares a log restored since. */
  delete_requests: { account_id: string; log_id: string; id: string };
  /** The winning change to each employee, and to each person's day. */
  people: { account_id: string; subject: string; write_number: number; content: string };
  /** Every write to `people`, marked as `changes` are. */
  people_writes: { account_id: string; number: number; mark: string };
  media: MediaRow;
  /** Files on the disk that no row of `media` names. */
  stray_files: { account_id: string; file_name: string; found_at: number };
  /** The attachments that any kept revision of a log names. */
  media_uses: { account_id: string; attachment_id: string; log_id: string };
  /** `claim` names the try that is sending it. `progress` is JSON, set once anyone has the message. */
  emails: { account_id: string; id: string; claim: string | null; claimed_at: number; progress: string | null };
  /** Each content of a log that has been emailed, as JSON. `recipients` is a JSON list of digests. */
  mailed_versions: {
    account_id: string;
    log_id: string;
    digest: string;
    revision: number;
    content: string;
    recipients: string;
    first_sent_at: number;
  };
  /** `subject` is JSON: what the link's page says of the file when it cannot give it. */
  links: {
    token_hash: string;
    account_id: string;
    log_id: string;
    attachment_id: string;
    expires_at: number;
    subject: string | null;
  };
};

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;
