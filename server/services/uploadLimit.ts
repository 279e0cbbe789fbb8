import type { Database } from '../db/tables';
import { Refusal } from '../errors';
import { isInUse } from './media';

// Far more than a month offline leaves waiting, and little enough that one account cannot fill the disk unnoticed.
const MOST_BYTES = 10 * 2 ** 30;
const MOST_FILES = 10_000;

/** Refuses while the account has too many uploads that no log names. */
export async function checkUploadLimit(db: Database, accountId: string): Promise<void> {
  const { bytes, files } = await db
    .selectFrom('media')
    .select(({ fn }) => [fn.sum('size_bytes').as('bytes'), fn.countAll().as('files')])
    .where('account_id', '=', accountId)
    .where((media) => media.not(isInUse(media)))
    .executeTakeFirstOrThrow();
  if (Number(bytes) < MOST_BYTES && Number(files) < MOST_FILES) return;
  throw new Refusal(
    'too_large',
    'This account has 10 GB or 10,000 files on the server that belong to no submitted log. Submit or delete those logs first.',
  );
}
