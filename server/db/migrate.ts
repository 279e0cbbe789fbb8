import { sql } from 'kysely';

import { OperatorError } from '../errors';
import { accountsLogsMedia } from './migrations/001-accounts-logs-media';
import { emailsLinks } from './migrations/002-emails-links';
import { submissions } from './migrations/003-submissions';
import { lineageLosses } from './migrations/004-lineage-losses';
import { people } from './migrations/005-people';
import { mailedVersions } from './migrations/006-mailed-versions';
import { linkSubjects } from './migrations/007-link-subjects';
import type { Database } from './tables';

/** A statement that both databases accept, or a function for what SQL cannot work out. */
type Step = string | ((db: Database) => Promise<void>);

/** In order of their numbers. Only ever add to the end. */
const MIGRATIONS: Step[][] = [
  accountsLogsMedia,
  emailsLinks,
  submissions,
  lineageLosses,
  people,
  mailedVersions,
  linkSubjects,
];

/** Applies what is missing, all or nothing. `lock` keeps out other servers that start at the same moment. */
export async function migrate(db: Database, lock?: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    if (lock) await sql.raw(lock).execute(transaction);
    await sql`create table if not exists migrations (number integer primary key)`.execute(transaction);
    const rows = await transaction.selectFrom('migrations').select('number').execute();
    const applied = Math.max(0, ...rows.map((row) => row.number));
    if (applied > MIGRATIONS.length) {
      throw new OperatorError('This database was written by a newer version of the server. Upgrade the server.');
    }
    for (const [index, steps] of [...MIGRATIONS.entries()].slice(applied)) {
      for (const step of steps)
        await (typeof step === 'string' ? sql.raw(step).execute(transaction) : step(transaction));
      await transaction
        .insertInto('migrations')
        .values({ number: index + 1 })
        .execute();
    }
  });
}
