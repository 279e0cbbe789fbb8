import { readdirSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import type { OutgoingMail } from '../../server/mail/mailer';
import { accountFolder } from '../../server/services/mediaFiles';
import { sweep } from '../../server/services/sweep';
import type { LogForm } from '../../src/rules/form/logForm';
import type { DailyLog } from '../../src/rules/log/dailyLog';
import type { Report } from './findings';
import { wholeFiles } from './losses';
import { cameWithSubmit, notesIn, wasForgotten } from './messages';
import { grewFrom, type Email, type Submission } from './witness';
import type { World } from './world';

// The checks on the server and the mail, once the phones have nothing left to send.

export type HeldRevision = { ownerId: string; log: DailyLog & { notes: string } };

export async function revisionsHeld({ server }: World): Promise<HeldRevision[]> {
  const rows = await server.context.db.selectFrom('revisions').selectAll().orderBy('revision').execute();
  return rows.map((row) => ({ ownerId: row.account_id, log: JSON.parse(row.content) as HeldRevision['log'] }));
}

/** Written without the app's own conversion, so that a fault in that shows too. */
function contentOf(log: DailyLog | LogForm): unknown {
  return [
    [log.date, log.site, log.shift, log.notes],
    log.crew.map((row) => [row.id, row.employeeId, row.name, row.start, row.end, Number(row.breakMinutes)]),
    log.minerals.map((row) => [row.id, row.mineral, Number(row.quantity), row.unit]),
    log.issues.map((row) => [row.id, row.title, row.type, row.attachments.map(({ id, kind }) => [id, kind])]),
  ];
}

/** A file that the server lost comes back if the log's newest revision names it and a phone could still send it. */
function isGoneForGood({ witness, losses }: World, logId: string, fileId: string, isNewest: boolean): boolean {
  const wasOnAPhone = losses.files.get(fileId);
  // A repair can bring back a deleted log from a phone that never had this file, which went with the deletion.
  if (wasOnAPhone === undefined)
    return losses.happened && witness.meantDeleted.has(logId) && witness.keptMine.has(logId);
  const wasGivenUp =
    witness.lostFromPhone.has(fileId) || witness.sentWithout.has(fileId) || witness.wasDecidedOn(logId);
  return !wasOnAPhone || !isNewest || wasGivenUp;
}

async function auditMedia(world: World, held: HeldRevision[], report: Report): Promise<void> {
  const whole = await wholeFiles(world);
  for (const { log } of held) {
    const isNewest = held.findLast((other) => other.log.id === log.id)?.log === log;
    for (const { id, omitted } of log.issues.flatMap((issue) => issue.attachments)) {
      const isInOrder = omitted
        ? world.witness.sentWithout.has(id)
        : whole.has(id) || isGoneForGood(world, log.id, id, isNewest);
      if (!isInOrder) report('lost', `attachment ${id} of "${log.notes}"`);
    }
  }
}

/** The server lost it, and a user has since decided about that log. */
export function wasGivenUpAfterLoss({ witness, losses }: World, logId: string, notes: string): boolean {
  return witness.wasDecidedOn(logId) && [...losses.versions].some((lost) => grewFrom(lost, notes));
}

/** Deleted on purpose after the server had taken it. */
export function wasDeletedLater({ witness }: World, logId: string, notes: string): boolean {
  const deletedAt = witness.lastDeletionOf(logId);
  return [...witness.takenAt].some(([taken, at]) => grewFrom(taken, notes) && at < deletedAt);
}

function isExcused(world: World, submission: Submission, held: HeldRevision[]): boolean {
  const { witness } = world;
  const { logId, form, told, withdrawn, followedBy } = submission;
  const deletedAt = witness.lastDeletionOf(logId);
  if (!told || withdrawn || (witness.takenAt.get(form.notes) ?? Infinity) < deletedAt) return true;
  // A phone keeps only a log's newest revision, so that is the one that it sends again.
  const isOutgrown = world.losses.versions.has(form.notes) && held.some(({ log }) => grewFrom(log.notes, form.notes));
  if (isOutgrown || wasGivenUpAfterLoss(world, logId, form.notes)) return true;
  // The next Submit takes the place of one that has not arrived, and answers for it.
  if (followedBy && !witness.takenAt.has(form.notes)) return true;

  return witness.wasRefused(submission) && witness.typedOver.has(form.notes);
}

export async function auditLogs(world: World, report: Report): Promise<void> {
  const { witness } = world;
  const held = await revisionsHeld(world);
  await auditMedia(world, held, report);

  // Once its deletion has been lost, a log may come back and then be replaced, which keeps its revisions.
  const live = await world.server.context.db.selectFrom('logs').select('id').where('slot', 'is not', null).execute();
  const wasReplacedSince = (logId: string): boolean => world.losses.happened && !live.some(({ id }) => id === logId);

  for (const submission of witness.submissions) {
    const { notes } = submission.form;
    const copies = held.filter(({ log }) => log.notes === notes);
    if (copies.length === 0 && !isExcused(world, submission, held)) report('lost', `submission "${notes}"`);
    const taps = witness.submissions.filter(({ form }) => form.notes === notes);
    if (copies.length > taps.length && !witness.keptMine.has(submission.logId)) {
      report('duplicated', `submission "${notes}"`);
    }
  }

  for (const [position, revision] of held.entries()) {
    const { ownerId, log } = revision;
    const submitted = witness.submissions.filter(({ logId }) => logId === log.id);
    if (!submitted.some(({ form }) => isDeepStrictEqual(contentOf(form), contentOf(log)))) {
      report('lost', `"${log.notes}" is not what was on screen at any Submit`);
    }
    if (witness.ownerOfLog.get(log.id) !== ownerId) report('leaked', `"${log.notes}" is in another account`);
    const wasDeleted = (witness.takenAt.get(log.notes) ?? 0) < (witness.deletedAt.get(log.id) ?? 0);
    if (wasDeleted && !witness.keptMine.has(log.id) && !wasReplacedSince(log.id)) {
      report('leaked', `"${log.notes}" outlived its deletion`);
    }

    const before = held.slice(0, position).findLast((other) => other.log.id === log.id)?.log;
    if (before && !grewFrom(log.notes, before.notes) && !witness.keptMine.has(log.id)) {
      report('lost', `"${log.notes}" overwrote "${before.notes}" unasked, or passed it`);
    }
  }

  for (const { logId } of witness.toldDeleted) {
    const isHeld = held.some(({ log }) => log.id === logId) && !wasReplacedSince(logId);
    if (isHeld && !witness.keptMine.has(logId)) report('stuck', `deleted log ${logId} is still on the server`);
  }
}

/** An email that followed its log to a later revision is not sent to someone who has that one. */
function wasOvertaken({ witness }: World, { logId, form }: Email, mail: OutgoingMail[]): boolean {
  const later = witness.submissions.filter((tap) => tap.logId === logId && !grewFrom(form.notes, tap.form.notes));
  return mail.some((message) => later.some((tap) => tap.form.notes === notesIn(message)));
}

/** The emails that were asked for singly. */
export function auditMail(world: World, report: Report): void {
  const { witness, accounts } = world;
  const mail = world.mail.filter((message) => !cameWithSubmit(message));
  for (const email of witness.emails) {
    const messages = mail.filter(({ subject }) => subject.includes(email.subject));
    const sender = accounts.find(({ user }) => user.id === email.ownerId)?.email;
    if (messages.length === 0 && email.told && !email.withdrawn && !wasOvertaken(world, email, mail))
      report('lost', `email "${email.subject}"`);
    if (messages.filter((message) => !wasForgotten(world, message)).length > 1)
      report('duplicated', `email "${email.subject}"`);
    if (messages.some(({ replyTo }) => replyTo !== sender)) report('leaked', `email "${email.subject}"`);
  }
  const unasked = mail.filter(({ subject }) => !witness.emails.some((email) => subject.includes(email.subject)));
  for (const { subject } of unasked) report('duplicated', `email "${subject}" went though the user was told it failed`);
}

/** The server would absorb a second runner's repeats, so that has to be seen on the wire. */
export function auditTraffic({ phones }: World, report: Report): void {
  for (const { network } of phones) {
    const writes = network.traffic.filter(({ request }) => request.method === 'PUT' || request.path === '/email');
    const overlapping = writes.find(
      ({ at }, position) => position > 0 && at < (writes[position - 1]?.endedAt ?? Infinity),
    );
    if (overlapping) report('duplicated', `${overlapping.request.path} began while another write was under way`);
  }
}

export async function auditServerFiles(world: World, report: Report): Promise<void> {
  const { context, settings } = world.server;
  // The first sweep may only find a file, and start its 30 days.
  for (const days of [120, 240]) {
    world.serverAheadMs = days * 86_400_000;
    await sweep(context);
  }

  const named = (await revisionsHeld(world)).flatMap(({ log }) => log.issues.flatMap((issue) => issue.attachments));
  const rows = await context.db.selectFrom('media').selectAll().execute();
  const wanted = rows.filter((row) => named.some(({ id }) => id === row.attachment_id)).map((row) => row.file_name);
  // The sweep leaves alone the folder of an account that a restored database does not know.
  const folders = world.accounts.map(({ user }) => accountFolder(settings.dataDir, user.id));
  for (const entry of readdirSync(settings.dataDir, { recursive: true, withFileTypes: true })) {
    if (entry.isFile() && folders.includes(entry.parentPath) && !wanted.includes(entry.name))
      report('leaked', `stray file on the server: ${entry.name}`);
  }
}
