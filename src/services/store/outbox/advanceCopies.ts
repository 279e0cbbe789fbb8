import { letsEmailAhead } from '../../../outbox/heldFiles';
import type { EmailItem, SubmitItem } from '../../../outbox/items';
import type { AdvanceCopy } from '../../../rules/email/email';
import type { ServerCopies } from '../logs/serverCopies';
import type { Uploads } from '../logs/uploads';
import type { WorkingCopies } from '../logs/workingCopies';
import { filesToSend } from './filesToSend';
import type { OutboxQueue } from './outboxQueue';
import { submitDelivery } from './submitDelivery';

// An email that goes ahead of its Submit carries that revision with it, as an advance copy.

type Needs = { copies: WorkingCopies; queue: OutboxQueue; serverCopies: ServerCopies; uploads: Uploads };

/** Whether a request of this email has already carried the Submit's revision. */
export function hasCarried(email: EmailItem, submit: SubmitItem): boolean {
  return email.named !== undefined && email.aheadOf === submit.id;
}

/** The Submit that this email goes ahead of. Once a request has carried one, every repeat does while that is queued. */
export function submitBehind(needs: Needs, email: EmailItem): SubmitItem | undefined {
  const submits = needs.queue.submitsOf(email.logId);
  if (email.named) return submits.find((submit) => hasCarried(email, submit));
  const [submit, later] = submits;
  if (email.draft || later || !submit?.heldBy) return undefined;
  return letsEmailAhead(submit, filesToSend(needs, submit)) ? submit : undefined;
}

/** Undefined if the revision cannot be read. The Submit's id is random and goes nowhere else, so it seeds the links. */
export async function advanceCopyOf(needs: Needs, submit: SubmitItem): Promise<AdvanceCopy | undefined> {
  const write = await submitDelivery(needs, submit);
  const toFollow = filesToSend(needs, submit).flatMap(({ attachment, uploaded }) => (uploaded ? [] : attachment.id));
  return write && { log: write.log, terms: { linkSeed: submit.id, ...write.terms }, toFollow };
}
