import { millisecondsInHour } from 'date-fns/constants';
import type { FastifyBaseLogger } from 'fastify';

import { Refusal } from '../errors';
import type { Progress } from './emailRecord';
import { MessageRefusedError, ReplyLostError, type Mailer, type OutgoingMail, type RecipientRefusal } from './mailer';

/** Outlasts greylisting. After it, someone whom the mail server still puts off is reported as rejected. */
const DEFERRAL_MS = millisecondsInHour;
/** A message that the mail server takes in full and never confirms has probably gone, so it goes no more often. */
const MOST_UNCONFIRMED_COPIES = 2;

type Mail = Omit<OutgoingMail, 'deliverTo'>;
export type Sending = { mailer: Mailer; signal: AbortSignal; log: FastifyBaseLogger };

/** `cutOff` is what kept the mail server from answering for the addresses in neither list. */
type Try = { reached: string[]; refusals: RecipientRefusal[]; cutOff?: unknown };

const notNow = (cause: unknown): Refusal =>
  new Refusal('unavailable', 'The mail server is not taking messages now. Try again later.', { cause });

/** Makes as many transactions as the mail server's limit on recipients calls for. */
async function tryToSend(sending: Sending, mail: Mail, deliverTo: string[]): Promise<Try> {
  const outcome = await sending.mailer
    .send({ ...mail, deliverTo }, sending.signal)
    .catch((cutOff: unknown) => ({ cutOff }));
  if ('cutOff' in outcome) return { reached: [], refusals: [], ...outcome };

  const { refusals = [] } = outcome;
  const reached = deliverTo.filter((address) => !refusals.some((refusal) => refusal.address === address));
  const overflow = refusals.filter(({ verdict }) => verdict === 'overflow').map(({ address }) => address);
  if (reached.length === 0 || overflow.length === 0) return { reached, refusals };

  const rest = await tryToSend(sending, mail, overflow);
  return {
    ...rest,
    reached: [...reached, ...rest.reached],
    refusals: [...refusals.filter(({ verdict }) => verdict !== 'overflow'), ...rest.refusals],
  };
}

/** Why nobody has the message, and nobody may have it. */
function refusalOf({ refusals, cutOff }: Try): Refusal {
  if (cutOff instanceof MessageRefusedError) {
    return new Refusal('invalid', `The mail server refused this message: ${cutOff.message}`);
  }
  if (cutOff || refusals.some(({ verdict }) => verdict !== 'rejected')) {
    return notNow(cutOff ?? new Error(refusals.map(({ answer }) => answer).join('\n')));
  }
  const addresses = refusals.map(({ address }) => address).join(', ');
  return new Refusal('invalid', `The mail server rejected ${addresses}. Check the spelling.`);
}

/** Sends to those who do not have the message yet. Rejects only while nobody has it. */
export async function deliver(
  sending: Sending,
  mail: Mail,
  before: Progress | undefined,
): Promise<{ progress: Progress; reached: string[] }> {
  const deliverTo = before?.deferred ?? mail.to;
  const made = await tryToSend(sending, mail, deliverTo);
  const { reached, refusals, cutOff } = made;
  const isReplyLost = cutOff instanceof ReplyLostError;
  if (!before && reached.length === 0 && !isReplyLost) throw refusalOf(made);
  if (cutOff || refusals.length > 0) sending.log.warn({ err: cutOff, refusals }, 'Not every recipient has the message');

  const firstSentAt = before?.firstSentAt ?? mail.date.getTime();
  const isOverdue = Math.abs(mail.date.getTime() - firstSentAt) >= DEFERRAL_MS;
  const lostReplies = (before?.lostReplies ?? 0) + Number(isReplyLost);

  function fateOf(address: string): 'reached' | 'rejected' | 'deferred' | 'unconfirmed' {
    if (reached.includes(address)) return 'reached';
    const verdict = refusals.find((refusal) => refusal.address === address)?.verdict;
    if (verdict) return verdict === 'rejected' || (isOverdue && verdict !== 'blocked') ? 'rejected' : 'deferred';
    if (cutOff instanceof MessageRefusedError) return 'rejected';
    return lostReplies >= MOST_UNCONFIRMED_COPIES ? 'unconfirmed' : 'deferred';
  }
  const those = (fate: ReturnType<typeof fateOf>): string[] => deliverTo.filter((address) => fateOf(address) === fate);

  const progress = {
    delivery: sending.mailer.delivery,
    firstSentAt,
    lostReplies,
    rejected: [...(before?.rejected ?? []), ...those('rejected')],
    deferred: those('deferred'),
    unconfirmed: those('unconfirmed'),
  };
  return { progress, reached };
}
