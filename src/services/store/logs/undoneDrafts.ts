import { fixedEarlierIssues } from '../../../rules/form/earlierIssues';
import { blankForm, formFromLog, logFormSchema, type LogForm } from '../../../rules/form/logForm';
import type { OutboxQueue } from '../outbox/outboxQueue';
import type { WriteLock } from '../storage/writeLock';
import type { ServerCopies } from './serverCopies';
import type { WorkingCopies, WorkingCopy } from './workingCopies';

type Needs = { copies: WorkingCopies; queue: OutboxQueue; serverCopies: ServerCopies };

/** What the user wrote, which the issues still open from earlier logs are not. Parsing puts the fields in one order. */
function textOf(form: LogForm): string {
  const written = { ...form, earlierIssues: fixedEarlierIssues(form) };
  return JSON.stringify(logFormSchema.safeParse(written).data ?? written);
}

/** What the log held before this draft was begun, where that is still known. */
async function formBefore({ copies, queue, serverCopies }: Needs, draft: WorkingCopy): Promise<LogForm | undefined> {
  const { logId, revision, leftThePhone, form } = draft;
  const previous = copies.of(logId).at(-2);
  if (previous) return previous.revision === revision - 1 && queue.submitOf(previous) ? previous.form : undefined;
  if (serverCopies.revision(logId) !== revision - 1) return undefined;
  // A date and a shift alone are not worth a draft.
  if (revision === 1)
    return leftThePhone ? undefined : { ...blankForm(form.date, form.decimalMark), shift: form.shift };
  const [log] = await serverCopies.read([logId]);
  return log && formFromLog(log, form.decimalMark);
}

/** Drops a saved draft whose changes have all been taken back, so the log stands as it did. */
export async function dropUndoneDraft(lock: WriteLock, needs: Needs, logId: string): Promise<void> {
  const { copies, queue } = needs;
  const draft = copies.latest(logId);
  if (!draft || queue.submitOf(draft)) return;

  const before = await formBefore(needs, draft);
  const { form } = draft;
  if (!before || textOf(before) !== textOf(form)) return;
  await copies.remove(lock, draft);

  // Typing does not wait for storage. Its autosave is already due, and stores the draft again.
  if (draft.form !== form) copies.add(Object.assign(draft, { savedForm: undefined }));
}
