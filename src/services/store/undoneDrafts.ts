import { localDay } from '../../rules/calendar';
import { blankForm, formOf, type LogForm } from '../../rules/logForm';
import { copyRecord } from './formats';
import type { LogParts } from './logParts';
import type { WorkingCopy } from './workingCopies';

// Parsing puts the fields in one order.
const textOf = (form: LogForm): string => JSON.stringify(copyRecord.shape.form.safeParse(form).data ?? form);

/** What the log held before this draft was begun, where that is still known. */
async function formBefore({ copies, queue, filed, clock }: LogParts, draft: WorkingCopy): Promise<LogForm | undefined> {
  const { logId, revision, leftThePhone, form } = draft;
  const previous = copies.of(logId).at(-2);
  if (previous) return previous.revision === revision - 1 && queue.submitOf(previous) ? previous.form : undefined;
  if (filed.revision(logId) !== revision - 1) return undefined;
  if (revision === 1) return leftThePhone ? undefined : blankForm(localDay(clock.now()), form.decimalMark);
  const [log] = await filed.read([logId]);
  return log && formOf(log, form.decimalMark);
}

/** Drops a saved draft whose changes have all been taken back, so the log stands as it did. The caller takes a turn. */
export async function dropUndoneDraft(parts: LogParts, logId: string): Promise<void> {
  const { copies, queue } = parts;
  const draft = copies.latest(logId);
  if (!draft || queue.submitOf(draft)) return;

  const before = await formBefore(parts, draft);
  const { form } = draft;
  if (!before || textOf(before) !== textOf(form)) return;
  await copies.remove(draft);

  // Typing does not wait for storage. Its autosave is already due, and stores the draft again.
  if (draft.form !== form) copies.add(Object.assign(draft, { savedForm: undefined }));
}
