import type { User } from '../../rules/user';
import type { KeyValue } from '../../types/keyValue';
import { takingTurns } from '../../utils/turns';
import { Catalog } from './catalog';
import { FiledLogs } from './filedLogs';
import { Housekeeping } from './housekeeping';
import { Logbook } from './logbook';
import { LogDesk } from './logDesk';
import { LogFiles } from './logFiles';
import type { LogParts } from './logParts';
import { OutboxChoices } from './outboxChoices';
import { OutboxLedger } from './outboxLedger';
import { OutboxQueue } from './outboxQueue';
import { Profile } from './profile';
import { Receipts } from './receipts';
import { Records } from './records';
import { Roster } from './roster';
import { Schedule } from './schedule';
import { ServerChanges } from './serverChanges';
import type { StoreContext, StoreEnvironment } from './storeContext';
import { WorkingCopies } from './workingCopies';

export type AccountStore = Pick<LogParts, 'catalog' | 'desk' | 'files' | 'queue' | 'media' | 'newId'> & {
  logs: Logbook;
  outbox: OutboxChoices;
  ledger: OutboxLedger;
  receipts: Receipts;
  roster: Roster;
  schedule: Schedule;
  profile: Profile;
  serverChanges: ServerChanges;
  damaged: Records['damaged'];
};

/** Opens all that the phone holds for one account. It reads unsent work and the index, never the filed logs. */
export async function openAccountStore(
  storage: KeyValue,
  user: User,
  environment: StoreEnvironment,
): Promise<AccountStore> {
  const records = await Records.open(storage, `account/${user.id}/`);
  const context: StoreContext = { ...environment, records, inTurn: takingTurns() };

  const [copies, queue, filed, roster, profile, receipts] = await Promise.all([
    WorkingCopies.open(records),
    OutboxQueue.open(context),
    FiledLogs.open(context),
    Roster.open(context),
    Profile.open(context, user),
    Receipts.open(context),
  ]);
  const shelves = { copies, queue, filed };
  const catalog = new Catalog(shelves);
  const files = await LogFiles.open(context, shelves);
  const housekeeping = new Housekeeping(context, shelves, catalog, files);
  const desk = new LogDesk(context, shelves, catalog, files, (logId) => logs.save(logId));
  const parts: LogParts = { ...context, ...shelves, catalog, files, housekeeping, desk };
  const logs: Logbook = new Logbook(parts, profile);
  const serverChanges = await ServerChanges.open(parts, roster);
  await housekeeping.finishInterrupted().catch(environment.warn);

  return {
    catalog,
    desk,
    files,
    queue,
    media: context.media,
    newId: context.newId,
    logs,
    outbox: new OutboxChoices(parts, serverChanges),
    ledger: new OutboxLedger(parts, receipts),
    receipts,
    roster,
    schedule: new Schedule(context),
    profile,
    serverChanges,
    damaged: records.damaged,
  };
}
