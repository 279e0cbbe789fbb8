import { isDeepStrictEqual } from 'node:util';

import { subjectOf, type PeopleChange } from '../../src/rules/people/changes';
import type { SimulatedPhone } from '../phone';
import type { Report } from './findings';
import type { World } from './world';

// Edits to the roster and the schedule, and the checks on them. Each edit writes a text of its own, or removes.

/** The first is on every sample log, so edits meet records rebuilt from logs. */
const EMPLOYEE_IDS = [0, 90].map((number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`);
const DAYS = ['2027-01-07', '2027-01-08'];
/** How far a slow reply can put a phone's idea of the server's time out. */
const TIMING_ERROR_MS = 90_000;

export type PeopleEdit = {
  phone: SimulatedPhone;
  email: string;
  subject: string;
  text?: string;
  /** What the phone showed before it. */
  over?: string;
  at: number;
  /** The user was told that it was saved. */
  told: boolean;
};

async function shownOn({ account }: SimulatedPhone): Promise<Map<string, string | undefined>> {
  const shifts = await account.schedule.load(DAYS);
  return new Map([
    ...account.roster.state.getState().map(({ id, name }) => [id, name] as const),
    ...shifts.map(({ employeeId, date, site }) => [`${employeeId}/${date}`, site] as const),
  ]);
}

async function heldByServer({ server }: World, email: string): Promise<Map<string, string | undefined>> {
  const rows = await server.context.db
    .selectFrom('people')
    .innerJoin('accounts', 'accounts.id', 'people.account_id')
    .select('content')
    .where('email', '=', email)
    .execute();
  const changes = rows.map(({ content }) => JSON.parse(content) as PeopleChange).filter(({ value }) => value);
  return new Map(changes.map((held) => [subjectOf(held), held.kind === 'shift' ? held.value?.site : held.value?.name]));
}

export async function editPeople(world: World, phone: SimulatedPhone): Promise<void> {
  const { random, peopleEdits, clock } = world;
  const { roster, schedule, profile } = phone.account;
  const { value: shown } = await world.attempt(phone, shownOn(phone));
  if (!shown) return;

  const employeeId = random.pick(EMPLOYEE_IDS);
  const date = random.pick([undefined, undefined, ...DAYS]);
  const subject = date ? `${employeeId}/${date}` : employeeId;
  const over = shown.get(subject);
  const text = over && random.chance(0.25) ? undefined : `Edit ${peopleEdits.length + 1}`;
  const edit = { phone, email: profile.user().email, subject, text, over, at: clock.elapsed(), told: false };
  peopleEdits.push(edit);
  world.trace(`${world.nameOf(phone)}: ${subject.slice(-13)} becomes ${text ?? 'nothing'}`);

  function change(): Promise<unknown> {
    if (!date) return text ? roster.save({ id: employeeId, name: text, active: true }) : roster.remove(employeeId);
    const day = { employeeId, date };
    return text ? schedule.set([{ ...day, start: '06:00', end: '14:00', site: text }]) : schedule.clear([day]);
  }
  edit.told = (await world.attempt(phone, change())).ended === 'done';
}

/** A phone that has just synced shows what the server holds. */
export async function auditPeopleOn(world: World, phone: SimulatedPhone, report: Report): Promise<void> {
  const { people, profile } = phone.account;
  const shown = await world.clock.waitFor(shownOn(phone));
  const held = await heldByServer(world, profile.user().email);
  if (people.state.getState().unsent) report('stuck', `${world.nameOf(phone)}: roster or schedule is unsent`);
  if (!isDeepStrictEqual(shown, held)) {
    report('stuck', `${world.nameOf(phone)} shows ${[...shown].join(' ')}; the server holds ${[...held].join(' ')}`);
  }
}

function isSurelyLater({ clockJumped }: World, edit: PeopleEdit, other: PeopleEdit): boolean {
  if (!edit.told || !other.told || edit.at <= other.at) return false;
  const sawIt = edit.phone === other.phone || (other.text !== undefined && edit.over === other.text);
  return sawIt || (!clockJumped && edit.at - other.at > TIMING_ERROR_MS);
}

/** Whatever was edited ends as an edit that no other surely came after. */
export async function auditPeopleEdits(world: World, report: Report): Promise<void> {
  for (const { email, subject } of world.peopleEdits.filter((edit) => edit.told)) {
    const rivals = world.peopleEdits.filter((edit) => edit.email === email && edit.subject === subject);
    const winners = rivals.filter((edit) => !rivals.some((other) => isSurelyLater(world, other, edit)));
    const held = (await heldByServer(world, email)).get(subject);
    if (!winners.some(({ text }) => text === held)) {
      report('lost', `${subject} is ${held ?? 'gone'}, not ${winners.map(({ text }) => text ?? 'gone').join(' or ')}`);
    }
  }
}
