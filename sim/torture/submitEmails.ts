import type { OutgoingMail } from '../../server/mail/mailer';
import { attachmentsOf } from '../../src/rules/log/dailyLog';
import { revisionsHeld } from './audit';
import type { Report } from './findings';
import { cameWithSubmit, DEFAULT_RECIPIENTS, notesIn, wasForgotten } from './messages';
import { grewFrom } from './witness';
import type { World } from './world';

// The checks on the emails that go with Submit.

function auditCopies(world: World, messages: OutgoingMail[], report: Report): void {
  const { witness } = world;
  for (const [position, message] of messages.entries()) {
    const notes = notesIn(message);
    const submission = witness.submissions.find(({ form }) => form.notes === notes);
    if (!submission) report('leaked', `"${notes}" was emailed and never submitted`);

    for (const earlier of messages.slice(0, position)) {
      const isSameVersion = notesIn(earlier) === notes;
      if (earlier.messageId === message.messageId && !isSameVersion) {
        report('duplicated', `"${notesIn(earlier)}" and "${notes}" have one Message-ID`);
      }
      // Keep mine gives the same words a new revision.
      const isRepeat = isSameVersion && earlier.deliverTo.some((address) => message.deliverTo.includes(address));
      // An account that is made anew gives the same request another Message-ID.
      const isSameRequest = earlier.messageId === message.messageId || world.losses.accountWasRemade(message.replyTo);
      // The email of another Submit may follow its log to this revision, and the server no longer knows who has that.
      const hasOtherRequests = witness.submissions.some((tap) => tap !== submission && tap.logId === submission?.logId);
      const isOfForgottenRequest = (isSameRequest || hasOtherRequests) && wasForgotten(world, earlier);
      // A file that was to follow has since been given up, so the two say different things.
      const gaveUpFile =
        /to follow/i.test(earlier.text) &&
        !/to follow/i.test(message.text) &&
        attachmentsOf(submission?.form ?? { issues: [] }).some(({ id }) => witness.sentWithout.has(id));
      if (isRepeat && !isOfForgottenRequest && !gaveUpFile && !witness.keptMine.has(submission?.logId ?? ''))
        report('duplicated', `email of "${notes}"`);
    }
  }
}

/** Each recipient has each revision at most once, and every one that arrived, unless they have a later one. */
export async function auditSubmitEmails(world: World, report: Report): Promise<void> {
  const { witness, mail, server } = world;
  const messages = mail.filter(cameWithSubmit);
  auditCopies(world, messages, report);

  const held = new Set((await revisionsHeld(world)).map(({ log }) => log.notes));
  const live = await server.context.db.selectFrom('logs').select('id').where('slot', 'is not', null).execute();
  for (const { logId, form, withEmail } of witness.submissions) {
    const isOwed = withEmail && held.has(form.notes) && live.some(({ id }) => id === logId);
    if (!isOwed || witness.emailGivenUp.has(logId) || witness.meantDeleted.has(logId)) continue;
    // Editing a log that was shown as refused drops its email, even where an earlier try had arrived.
    if (witness.refused.has(form.notes) && witness.typedOver.has(form.notes)) continue;
    const versions = witness.submissions.filter((other) => other.logId === logId).map((other) => other.form.notes);
    const enough = versions.filter((notes) => witness.keptMine.has(logId) || grewFrom(notes, form.notes));
    for (const address of DEFAULT_RECIPIENTS) {
      const hasIt = messages.some(
        (message) => message.deliverTo.includes(address) && enough.includes(notesIn(message)),
      );
      if (!hasIt) report('lost', `email of "${form.notes}" to ${address}`);
    }
  }
}
