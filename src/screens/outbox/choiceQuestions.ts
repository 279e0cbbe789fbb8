import type { askToConfirm } from '../../components/overlay/dialogs';
import type { OutboxChoice } from '../../outbox/choices';
import type { OutboxItem } from '../../outbox/items';
import { cameBack } from './cameBack';
import { abridged, type Stakes, type Topic } from './conflictStakes';

type Question = Parameters<typeof askToConfirm>[0];

function withLosses(sentence: string, topics: readonly Topic[] = []): string {
  const losses = topics.map(({ topic, lines }) => `${topic}: ${abridged(lines).join('; ')}`);
  return losses.length > 0 ? `${sentence} This goes:\n\n${losses.join('\n')}` : sentence;
}

/** The seed of the links is there from an advance copy's first request, and passes to a revision that replaces it. */
function emailedWarning({ emailedAhead, terms }: OutboxItem): string {
  if (!terms?.linkSeed) return '';
  const has = emailedAhead === 'smtp' ? 'has already been emailed it' : 'may already have an email of this log';
  return ` The office ${has}, and will not get a file that is still to follow.`;
}

function cancelWarning(item: OutboxItem): string {
  const { kind, failure, dispatched } = item;
  const mayHaveArrived = dispatched && !failure ? ' An earlier try may have reached the server all the same.' : '';
  if (kind === 'email') return 'The log itself is not changed. An email that was already on its way may still arrive.';
  if (kind === 'delete')
    return `The server keeps its copy of this log, and it comes back to this phone.${mayHaveArrived}`;
  const counts = failure ? '' : ' It still counts as one of this month’s submissions.';
  return `The log becomes a draft again.${counts}${mayHaveArrived}${emailedWarning(item)}`;
}

/** What to ask first, where a slip of the thumb would cost something. */
export function questionBefore(choice: OutboxChoice, item: OutboxItem, stakes?: Stakes): Question | undefined {
  const wasDeleted = item.failure?.cause === 'deleted';
  const asking = (title: string, message: string, confirmLabel: string): Question => ({
    title,
    message,
    confirmLabel,
    danger: true,
  });

  if (choice === 'cancel' && !cameBack(item)) {
    return { ...asking('Take it out of the outbox?', cancelWarning(item), 'Do not send'), cancelLabel: 'Leave it' };
  }
  if (choice === 'takeOther') {
    const instead = wasDeleted ? 'The log is deleted here too.' : 'The server’s version takes its place.';
    const mine =
      item.kind === 'repair'
        ? 'This phone’s version, which may be the last copy,'
        : 'All that this phone has not sent of this log';
    const sentence = `${mine} is lost, later edits and files included. ${instead}${emailedWarning(item)}`;
    return asking('Discard your version?', withLosses(sentence, stakes?.mineAlone), 'Discard mine');
  }
  if (choice === 'keepMine' && !wasDeleted) {
    const sentence = 'Yours takes its place on the server and on every phone.';
    return asking('Replace the other version?', withLosses(sentence, stakes?.otherAlone), 'Replace it');
  }
  if (choice === 'retry' && item.kind === 'delete') {
    const sentence = 'The server’s version is erased for good, with its files and their links.';
    return asking(
      cameBack(item) ? 'Delete it again?' : 'Delete it anyway?',
      withLosses(sentence, stakes?.otherAlone),
      'Delete it',
    );
  }
  return undefined;
}
