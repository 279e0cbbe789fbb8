import { format } from 'date-fns/format';

import type { IconName } from '../../components/Icon';
import type { OutboxItem } from '../../outbox/items';
import { without } from '../../rules/email/recipientChanges';
import type { Receipt } from '../../state/outbox';
import type { Tone } from '../../theme';
import { plural } from '../../utils/plural';

export type Headline = { title: string; hint: string; tone: Tone; icon: IconName };

/** The short answer to "has it gone?". */
export function outboxHeadline(items: readonly OutboxItem[]): Headline {
  const failed = items.filter((item) => item.failure).length;
  const waiting = items.length - failed;
  if (failed > 0) {
    const hint = waiting > 0 ? `${waiting} more waiting to go.` : 'It is safe on this phone until you decide.';
    return {
      title: `${plural(failed, 'item needs', 'items need')} your decision`,
      hint,
      tone: 'danger',
      icon: 'alert-circle',
    };
  }
  if (waiting > 0) {
    const hint = 'Safe on this phone. Sending goes on whenever the app is open and connected.';
    return { title: `${plural(waiting, 'item has', 'items have')} not gone yet`, hint, tone: 'warning', icon: 'time' };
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
