import { attachmentsOf, type Attachment, type StoredLog } from '../../src/rules/log/dailyLog';
import type { SimulatedPhone } from '../phone';
import { revisionsHeld } from './audit';
import type { Report } from './findings';
import { wholeFiles } from './losses';
import { notesIn } from './messages';
import { grewFrom } from './witness';
import type { World } from './world';

// Whatever a phone that has just synced shows as submitted, uploaded or sent, the server must hold or have sent.

/** Read from the flash itself, since a draft hides the submitted revision beneath it. */
export function filedOn(phone: SimulatedPhone): StoredLog[] {
  const folder = `account/${phone.account.profile.user().id}/filed/`;
  const records = [...phone.flash.values].filter(([key]) => key.startsWith(folder));
  return records.map(([, text]) => JSON.parse(text) as StoredLog);
}

export async function auditTruth(world: World, phone: SimulatedPhone, report: Report): Promise<void> {
  const { witness, server, mail, losses } = world;
  const { logList, receipts, profile } = phone.account;
  const name = world.nameOf(phone);
  const held = (await revisionsHeld(world)).map(({ log }) => log);
  const deleted = await server.context.db.selectFrom('logs').select('id').where('slot', 'is', null).execute();
  const onServer = await wholeFiles(world);
  const onPhone = [...phone.filesOf(profile.user().id).keys()];

  for (const log of filedOn(phone)) {
    const { id, notes = '' } = log;
    const { status, lostFiles = [] } = logList.summary(id) ?? {};
    const newest = held.findLast((other) => other.id === id);
    const isDeleted = deleted.some((row) => row.id === id);
    if (isDeleted || newest?.notes !== notes) {
      // Beneath a draft, another phone's later work waits until the draft is submitted.
      const wasOvertaken = isDeleted || (newest && (grewFrom(newest.notes, notes) || witness.keptMine.has(id)));
      if (status === 'submitted' || !wasOvertaken) report('untrue', `${name} has "${notes}" as submitted`);
      continue;
    }

    for (const file of attachmentsOf<Attachment>(log)) {
      const isShownLost = lostFiles.includes(file.id);
      const couldBeSent = onPhone.some((fileName) => fileName.startsWith(file.id)) && !witness.sentWithout.has(file.id);
      if (file.omitted || onServer.has(file.id) !== isShownLost) {
        if (isShownLost && couldBeSent) report('stuck', `${name} never sent ${file.id} again`);
      } else {
        report('untrue', `${name} shows ${file.id} as ${isShownLost ? 'lost' : 'uploaded'}`);
      }
    }
  }

  for (const { itemId } of receipts.state.getState()) {
    const email = witness.emails.find((asked) => asked.itemId === itemId);
    if (!email || !losses.versions.has(email.form.notes) || witness.wasDecidedOn(email.logId)) continue;
    const messages = mail.filter(({ subject }) => subject.includes(email.subject));
    if (messages.some((message) => !grewFrom(notesIn(message), email.form.notes))) {
      report('untrue', `${name} shows "${email.form.notes}" as emailed, and the office got another version`);
    }
  }
}
