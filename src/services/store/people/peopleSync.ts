import {
  CHANGES_PER_REQUEST,
  outranks,
  peopleChangeSchema,
  type PeopleChange,
  type PeopleQuery,
  type PeopleReply,
} from '../../../rules/people/changes';
import { clockErrorOf, serverTimeOf, type Contact } from '../../../rules/people/changeTime';
import type { Clock } from '../../../types/clock';
import { peopleRecord, type PeopleEntry } from '../storage/peopleFormats';
import type { Records } from '../storage/records';
import type { WriteLock } from '../storage/writeLock';
import { renamingDrafts, type RenameNeeds } from './draftNames';
import { merge, peopleRecordNames, recordNameOf, type PeopleRecords } from './peopleRecords';

type Needs = RenameNeeds & { records: Records; clock: Clock; peopleRecords: PeopleRecords };

/** `names` are the records that were searched for `changes`. */
export type PeopleExchange = { query: PeopleQuery; changes: PeopleChange[]; names: string[] };

/** A smaller change in the clock's error is not worth a write. */
const CLOCK_SLACK_MS = 60_000;

/** An edit that fell between those contacts, by the server's clock. Any other entry stays as it is. */
function dated({ editedAt, ...entry }: PeopleEntry, before: Contact | undefined, after: Contact): PeopleEntry {
  if (editedAt === undefined) return entry;
  return { ...entry, changedAt: Math.max(entry.changedAt, serverTimeOf(editedAt, before, after)) };
}

/** The phone's side of keeping roster and schedule on the server: what to ask and send, and what to make of the reply. */
export class PeopleSync {
  private caughtUp = false;
  private lastContact?: Contact;

  constructor(private readonly needs: Needs) {}

  /** Sends nothing until it has read all that the server has, which may be most of it. */
  async nextExchange(lock: WriteLock): Promise<PeopleExchange> {
    const { peopleRecords } = this.needs;
    await this.refetchDamaged(lock);
    const { after, history, unsent, round } = peopleRecords.progress();

    const changes: PeopleChange[] = [];
    const names: string[] = [];
    for (const name of this.caughtUp ? unsent : []) {
      if (changes.length >= CHANGES_PER_REQUEST) break;
      const entries = (await peopleRecords.read([name])).get(name) ?? [];
      const ready = entries.filter(({ editedAt, heldIn }) => editedAt === undefined && heldIn !== round);
      changes.push(...ready.map((entry) => peopleChangeSchema.parse(entry)));
      names.push(name);
    }
    return { query: { after, history }, changes: changes.slice(0, CHANGES_PER_REQUEST), names };
  }

  /** Resolves true while there is more to read or send. */
  async accept(lock: WriteLock, sent: PeopleExchange, reply: PeopleReply): Promise<boolean> {
    const { peopleRecords, clock } = this.needs;
    const contact = { serverAt: reply.now, phoneAt: clock.now() };
    const { history, after, more } = reply;

    // Stored before any entry is marked as held, so that the server is always asked about a state that has them all.
    if (reply.restarted) await peopleRecords.startOver(lock, { history });
    else await peopleRecords.note(lock, { history });

    const held = [...reply.changes.filter((change) => change !== undefined), ...sent.changes];
    const isUnsent = await renamingDrafts(lock, this.needs, () => this.takeIn(lock, held, sent.names, contact));

    const before = peopleRecords.progress();
    const unsent = before.unsent.filter((name) => isUnsent.get(name) ?? true);
    const clockMoved =
      !before.contact || Math.abs(clockErrorOf(before.contact) - clockErrorOf(contact)) > CLOCK_SLACK_MS;
    await peopleRecords.note(lock, { after, unsent, ...((clockMoved || held.length > 0) && { contact }) });

    this.lastContact = contact;
    this.caughtUp = !more;
    return more || unsent.length > 0;
  }

  /** Adds the roster and schedule that an earlier account of this email left on the phone. */
  async takeOver(lock: WriteLock, earlier: Records): Promise<void> {
    const { peopleRecords } = this.needs;
    const entries = [...(await earlier.readMany(peopleRecordNames(earlier), peopleRecord)).values()].flat();
    // Its unsent edits are older than this account's contacts, and must be ranked by when they were made.
    const contact = this.lastContact ?? peopleRecords.progress().contact;
    await peopleRecords.offer(lock, contact ? entries.map((entry) => dated(entry, undefined, contact)) : entries);
  }

  /** Dates this phone's edits and stores what the server holds. Tells, of each record that it read, if more must go. */
  private async takeIn(
    lock: WriteLock,
    held: readonly PeopleChange[],
    searched: readonly string[],
    contact: Contact,
  ): Promise<Map<string, boolean>> {
    const { peopleRecords, records } = this.needs;
    const { round, contact: storedContact } = peopleRecords.progress();
    const stored = await peopleRecords.read([...peopleRecords.undated, ...searched, ...held.map(recordNameOf)]);

    const edits = [...stored.values()].flat().filter(({ editedAt }) => editedAt !== undefined);
    const changed = new Set([
      ...merge(stored, edits, (edit) => dated(edit, this.lastContact ?? storedContact, contact)),
      ...merge(stored, held, (change, own) => (own && outranks(own, change) ? own : { ...change, heldIn: round })),
    ]);
    await peopleRecords.write(
      lock,
      new Map([...stored].filter(([name]) => changed.has(name) || records.isInDoubt(name))),
    );
    peopleRecords.undated.clear();
    return new Map([...stored].map(([name, entries]) => [name, entries.some(({ heldIn }) => heldIn !== round)]));
  }

  private async refetchDamaged(lock: WriteLock): Promise<void> {
    const { records, peopleRecords } = this.needs;
    const { refetched } = peopleRecords.progress();
    const damaged = records.damaged.getState().filter((name) => !refetched.includes(name));
    const lost = damaged.length > 0 ? peopleRecordNames(records).filter((name) => damaged.includes(name)) : [];
    if (lost.length === 0) return;
    await peopleRecords.startOver(lock, { refetched: [...refetched, ...lost] });
    this.caughtUp = false;
  }
}
