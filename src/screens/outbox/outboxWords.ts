import { format } from 'date-fns/format';

import type { IconName } from '../../components/Icon';
import type { Tally, UnsentWork } from '../../outbox/unsentWork';
import { without } from '../../rules/email/recipientChanges';
import type { Receipt } from '../../state/outbox';
import type { Tone } from '../../theme';
import { plural } from '../../utils/plural';

export type Headline = { title: string; hint: string; tone: Tone; icon: IconName };

const KEEPS_SENDING = 'Safe on this phone. Sending goes on whenever the app is open and connected.';

function alsoWaiting(...parts: (string | undefined)[]): string {
  const named = parts.filter(Boolean).join(', ');
  return named && ` Also waiting: ${named}.`;
}

/** Such as "2 submissions have not gone yet". Undefined when all has. */
export function notGoneYet({ count, words }: Tally, changes?: string): string | undefined {
  if (count > 0) return `${words} ${count === 1 ? 'has' : 'have'} not gone yet`;
  return changes && `${changes.charAt(0).toUpperCase()}${changes.slice(1)} have not gone yet`;
}

/** The short answer to "has it gone?". */
export function outboxHeadline({ waiting, failed, emailsAlong, changes }: UnsentWork): Headline {
  const emails =
    emailsAlong > 0 ? plural(emailsAlong, 'email that goes with its log', 'emails that go with their logs') : undefined;
  if (failed.count > 0) {
    return {
      title: `${failed.words} ${failed.count === 1 ? 'needs' : 'need'} your decision`,
      hint: `Safe on this phone until you decide.${alsoWaiting(waiting.words, emails, changes)}`,
      tone: 'danger',
      icon: 'alert-circle',
    };
  }
  const title = notGoneYet(waiting, changes);
  if (title) {
    const hint = KEEPS_SENDING + (waiting.count > 0 ? alsoWaiting(emails, changes) : '');
    return { title, hint, tone: 'warning', icon: 'time' };
  }
  return {
    title: 'Nothing is waiting',
    hint: 'All that you submitted has reached the server. Drafts go only once you submit them.',
    tone: 'success',
    icon: 'checkmark-done',
  };
}

export function formatInstant(instant: string): string {
  return format(Date.parse(instant), 'd MMM, HH:mm');
}

export function formatWait(waitMs: number): string {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  return seconds <= 60 ? `${seconds} s` : `${Math.ceil(seconds / 60)} min`;
}

export type Outcome = { text: string; caveat?: string };

/** Says no more than the server did: mail that went to its folder, or to nobody, was not sent. */
export function receiptOutcome(receipt: Receipt): Outcome {
  const { kind, revision = 1, delivery, recipients = [], rejected = [], unconfirmed = [] } = receipt;
  if (kind === 'delete') return { text: 'Deleted from the server' };
  if (kind === 'repair') return { text: 'Back on the server after a loss there' };
  if (kind === 'submit') return { text: revision > 1 ? `Revision ${revision} received` : 'Log received' };
  if (delivery === 'folder') {
    const caveat = `The server has no mail set up, so nothing went to ${recipients.join(', ')}.`;
    return { text: 'Email saved in the server’s mail folder', caveat };
  }
  const reached = without(recipients, [...rejected, ...unconfirmed]);
  const nobody = unconfirmed.length > 0 ? 'Email not confirmed' : 'Email not sent';
  return {
    text: reached.length > 0 ? `Email sent to ${reached.join(', ')}` : nobody,
    caveat: missedRecipients(receipt),
  };
}

export function missedRecipients({ rejected = [], unconfirmed = [] }: Receipt): string | undefined {
  const sentences = [
    rejected.length > 0 && `The mail server rejected ${rejected.join(', ')}.`,
    unconfirmed.length > 0 && `The mail server never confirmed it for ${unconfirmed.join(', ')}. Ask whether it came.`,
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}
