import { millisecondsInMinute } from 'date-fns/constants';

import { Refusal } from '../errors';
import type { Progress } from './emailRecord';
import type { Mailer, MailOutcome, OutgoingMail } from './mailer';
import { MessageRefusedError } from './smtpMailer';

/** Long enough for greylisting. After it, someone whom the mail server still puts off is reported as rejected. */
const DEFERRAL_MS = 10 * millisecondsInMinute;

function refusalOf(cause: unknown): Refusal {
  return cause instanceof MessageRefusedError
    ? new Refusal('invalid', `The mail server refused this message: ${cause.message}`)
    : new Refusal('unavailable', 'The mail server is not taking messages now. Try again later.', { cause });
}

/** Sends to those who do not have the message yet. Rejects only while nobody has it. */
export async function deliver(
  mailer: Mailer,
  mail: Omit<OutgoingMail, 'deliverTo'>,
  before: Progress | undefined,
): Promise<Progress> {
  const deliverTo = before?.deferred ?? mail.to;
  const { rejected, deferred = [] } = await mailer.send({ ...mail, deliverTo }).catch((error: unknown): MailOutcome => {
    if (!before) throw refusalOf(error);
    return { rejected: [], deferred: deliverTo };
  });
  if (!before && rejected.length === deliverTo.length) {
    throw new Refusal('invalid', `recipients: The mail server rejected ${rejected.join(', ')}. Check the spelling`);
  }

  const sentAt = mail.date.getTime();
  const firstSentAt = before?.firstSentAt ?? sentAt;
  const givesUp = Math.abs(sentAt - firstSentAt) >= DEFERRAL_MS;
  return {
    delivery: mailer.delivery,
    firstSentAt,
    rejected: [...(before?.rejected ?? []), ...rejected, ...(givesUp ? deferred : [])],
    deferred: givesUp ? [] : deferred,
  };
}
