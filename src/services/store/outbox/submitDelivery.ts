import type { SubmitItem } from '../../../outbox/items';
import type { Delivery } from '../../../outbox/ports';
import { submittedContent } from '../../../rules/form/formReview';
import type { DailyLog } from '../../../rules/log/dailyLog';
import {
  fingerprintOf,
  joinLineages,
  lineageFrom,
  lineageOf,
  lineageText,
  type Lineage,
} from '../../../rules/log/lineage';
import { numbersOf } from '../logs/revisionNumbers';
import type { ServerCopies } from '../logs/serverCopies';
import type { WorkingCopies } from '../logs/workingCopies';
import { formToSend } from './formToSend';
import type { OutboxQueue } from './outboxQueue';

type Needs = { copies: WorkingCopies; queue: OutboxQueue; serverCopies: ServerCopies };

export type LogWrite = Extract<Delivery, { kind: 'submit' }>;

async function filedLineage({ serverCopies }: Needs, logId: string): Promise<Lineage> {
  const [filed] = await serverCopies.read([logId]);
  return lineageOf(filed);
}

/** The frozen revision as it travels, and the versions that it may replace. Undefined if its copy cannot be read. */
export async function submitDelivery(needs: Needs, item: SubmitItem): Promise<LogWrite | undefined> {
  const copy = needs.copies.find(item.logId, item.copyId);
  const form = formToSend(needs.copies, item);
  const content = form && submittedContent(form);
  if (!copy || !content) return undefined;

  const { base, revision } = numbersOf(needs, copy);
  const log: DailyLog = { id: item.logId, revision, submittedAt: item.createdAt, ...item.filer, ...content };
  const known = joinLineages(lineageFrom(item.terms?.known), await filedLineage(needs, item.logId));
  return { kind: 'submit', log, terms: { ...item.terms, base, known: lineageText(known) } };
}

/** The versions on the server that this phone has shown the user, or may have put there itself. */
export async function knownVersions(needs: Needs, logId: string): Promise<Lineage> {
  const lineages = [await filedLineage(needs, logId)];
  for (const item of needs.queue.submitsOf(logId)) {
    if (item.failure?.cause === 'revision_conflict') lineages.push([fingerprintOf(item.failure.current)]);
    const delivery = item.dispatched ? await submitDelivery(needs, item) : undefined;
    if (delivery) lineages.push(lineageOf({ ...delivery.log, ancestors: lineageFrom(delivery.terms.known) }));
    else lineages.push(lineageFrom(item.terms?.known));
  }
  return joinLineages(...lineages);
}
