import type { OutboxStorage } from '../../outbox/ports';
import type { User } from '../../rules/account/user';
import type { KeyValue } from '../../types/keyValue';
import { Attachments } from './logs/attachments';
import { AutosaveTimers } from './logs/autosaveTimers';
import { DraftChoices } from './logs/draftChoices';
import { FileCleanup } from './logs/fileCleanup';
import { FiledLogs } from './logs/filedLogs';
import { LogActions } from './logs/logActions';
import { LogCleanup } from './logs/logCleanup';
import { LogList } from './logs/logList';
import { OpenLogs } from './logs/openLogs';
import { ReportSources } from './logs/reportSources';
import { SearchIndex } from './logs/searchIndex';
import { ServerCopies } from './logs/serverCopies';
import { Uploads } from './logs/uploads';
import { WorkingCopies } from './logs/workingCopies';
import { OutboxChoices } from './outbox/outboxChoices';
import { OutboxQueue } from './outbox/outboxQueue';
import { Receipts } from './outbox/receipts';
import { RunnerStorage } from './outbox/runnerStorage';
import { PeopleRecords } from './people/peopleRecords';
import { PeopleSync } from './people/peopleSync';
import { Profile } from './people/profile';
import { Roster } from './people/roster';
import { RosterActions } from './people/rosterActions';
import { Schedule } from './people/schedule';
import { PullPosition } from './pull/pullPosition';
import { Repairs } from './pull/repairs';
import { ServerChanges } from './pull/serverChanges';
import type { StoreEnvironment } from './storage/environment';
import { Records } from './storage/records';
import { LockKeeper } from './storage/writeLock';

// Builds the store's parts, each of which lists what it touches as its `Needs`, and says what outsiders may call.

async function assemble(storage: KeyValue, user: User, environment: StoreEnvironment) {
  const { clock, warn } = environment;
  const keeper = new LockKeeper();
  const records = await Records.open(storage, `account/${user.id}/`);
  const peopleRecords = await PeopleRecords.open({ ...environment, records });
  const basics = { ...environment, records, peopleRecords };

  const [copies, queue, serverCopies, roster, profile, receipts] = await Promise.all([
    WorkingCopies.open(records),
    OutboxQueue.open(basics),
    keeper.run((lock) => ServerCopies.open(lock, basics)),
    Roster.open(basics),
    Profile.open(records, user),
    Receipts.open(basics),
  ]);
  const uploads = await Uploads.open(basics);
  const stored = { ...basics, copies, queue, serverCopies, roster, profile, receipts, uploads };

  const logList = new LogList(stored);
  const fileCleanup = new FileCleanup(stored);
  const logCleanup = new LogCleanup({ ...stored, logList, fileCleanup });
  const autosaves = new AutosaveTimers(clock, (logId) => void logs.save(logId).catch(warn));
  const openLogs = new OpenLogs({ ...stored, logList, fileCleanup, autosaves });
  const position = await PullPosition.open(stored);
  const parts = { ...stored, logList, fileCleanup, logCleanup, openLogs, position, repairs: new Repairs(stored) };

  const serverChanges = await ServerChanges.open(parts);
  await keeper.run((lock) => logCleanup.finishInterrupted(lock)).catch(warn);

  const logActions = new LogActions(parts);
  const logs = {
    ...keeper.expose(openLogs, { free: ['create', 'edit'], locked: ['open', 'read'] }),
    ...keeper.expose(logActions, { locked: ['close', 'save', 'submit', 'email', 'remove'] }),
    ...keeper.expose(new DraftChoices({ ...parts, logActions }), { locked: ['discardChanges', 'absorb'] }),
    ...keeper.expose(new FiledLogs(parts), { locked: ['filedBetween', 'readFiled'] }),
    ...keeper.expose(new ReportSources(parts), { locked: ['reportSource'] }),
    ...keeper.expose(new Attachments(parts), { locked: ['attach', 'detach'] }),
    async saveAll(): Promise<void> {
      await Promise.all(copies.unsavedLogIds().map((logId) => logs.save(logId)));
    },
  };

  const runnerStorage: OutboxStorage = {
    ...keeper.expose(new RunnerStorage(parts), {
      free: ['items', 'onItemsChanged', 'awaitsItsLog', 'goesAhead', 'filesOf', 'hasFile'],
      locked: ['recordProgress', 'dispatch', 'complete', 'tidy'],
    }),
    ...keeper.expose(uploads, { free: ['markNotOnServer'] }),
    markUploaded(attachment, remoteKey) {
      uploads.markUploaded(attachment, remoteKey);
      return keeper.run((lock) => uploads.save(lock, attachment, remoteKey));
    },
  };

  return {
    logs,
    runnerStorage,
    outbox: keeper.expose(new OutboxChoices({ ...parts, serverChanges }), {
      free: ['myVersions'],
      locked: ['retry', 'cancel', 'sendWithout', 'keepMine', 'takeOther'],
    }),
    logList: keeper.expose(logList, { free: ['state', 'summary', 'duplicateOf', 'openIssues', 'withOpenIssues'] }),
    search: keeper.expose(new SearchIndex(parts), { free: ['state'], locked: ['readMore'] }),
    openLogs: keeper.expose(openLogs, { free: ['state', 'form'] }),
    autosaves: keeper.expose(autosaves, { free: ['cancelAll'] }),
    uploads: keeper.expose(uploads, { free: ['remoteKeyOf'] }),
    fileCleanup: keeper.expose(fileCleanup, {
      free: ['deliveredFiles'],
      locked: ['removeStrays', 'removeUnlessUnsent'],
    }),
    queue: keeper.expose(queue, { free: ['state', 'items', 'of', 'submissionsIn'], locked: ['countFromAccount'] }),
    receipts: keeper.expose(receipts, { free: ['state'], locked: ['dismiss'] }),
    serverChanges: keeper.expose(serverChanges, { free: ['cursor', 'nextToCatchUp'], locked: ['apply'] }),
    pullNotes: keeper.expose(serverChanges.notes, { free: ['state', 'changeElsewhere'] }),
    roster: {
      state: roster.state,
      ...keeper.expose(new RosterActions({ ...parts, pullNotes: serverChanges.notes }), {
        locked: ['save', 'addAll', 'isOnALog', 'remove'],
      }),
    },
    people: {
      state: peopleRecords.state,
      ...keeper.expose(new PeopleSync(parts), { locked: ['nextExchange', 'accept', 'takeOver'] }),
    },
    schedule: keeper.expose(new Schedule(peopleRecords), { free: ['state'], locked: ['load', 'set', 'clear'] }),
    profile: keeper.expose(profile, { free: ['state', 'user', 'preferences'], locked: ['change', 'prefer', 'accept'] }),
    damaged: records.damaged,
  };
}

/** No call waits on the network. One that the user makes rejects with a message fit to show. */
export type AccountStore = Awaited<ReturnType<typeof assemble>>;

/** Opens all that the phone holds for one account. It reads unsent work and the index, never the server's copies. */
export function openAccountStore(storage: KeyValue, user: User, environment: StoreEnvironment): Promise<AccountStore> {
  return assemble(storage, user, environment);
}
