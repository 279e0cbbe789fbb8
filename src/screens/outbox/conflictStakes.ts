import type { OutboxItem } from '../../outbox/items';
import { draftLogOf } from '../../rules/form/formReview';
import type { LogForm } from '../../rules/form/logForm';
import type { StoredLog } from '../../rules/log/dailyLog';
import { logDifferences, logLines } from '../../rules/log/logDifferences';
import { shortened } from '../../rules/report/text';

const LINES_AT_FIRST = 3;
const LETTERS_AT_FIRST = 120;

export type Topic = { topic: string; lines: string[] };

/** What would be lost with this phone's version, and what with the server's `other`. */
export type Stakes = { other: StoredLog; mineAlone: Topic[]; otherAlone: Topic[] };

function linesAlone(side: 'mine' | 'other', form: LogForm, other: StoredLog): Topic[] {
  const { unfinishedRows: _count, ...mine } = draftLogOf(form, { id: other.id, revision: other.revision });
  return logDifferences(mine, other)
    .map((difference) => ({ topic: difference.topic, lines: difference[side] }))
    .filter(({ lines }) => lines.length > 0);
}

/** Keeping mine sends the frozen revision, while giving mine up loses later edits too. */
export function stakesOf(
  { kind, failure }: OutboxItem,
  mine?: { toSend: LogForm; latest: LogForm },
): Stakes | undefined {
  const other = failure && 'current' in failure ? failure.current : undefined;
  if (other && kind === 'delete') return { other, mineAlone: [], otherAlone: logLines(other) };
  if (!other || !mine) return undefined;
  return {
    other,
    mineAlone: linesAlone('mine', mine.latest, other),
    otherAlone: linesAlone('other', mine.toSend, other),
  };
}

export function abridged(lines: readonly string[]): string[] {
  const more = lines.length - LINES_AT_FIRST;
  const first = lines.slice(0, LINES_AT_FIRST).map((line) => shortened(line, LETTERS_AT_FIRST));
  return more > 0 ? [...first, `and ${more} more`] : first;
}

export function isLong(lines: readonly string[]): boolean {
  return lines.length > LINES_AT_FIRST || lines.some((line) => line.length > LETTERS_AT_FIRST);
}
