import type { OutboxItem } from '../../../outbox/items';
import { formFromLog, type LogForm } from '../../../rules/form/logForm';
import type { WorkingCopies } from '../logs/workingCopies';

/** The content that an item carries, with the files that the user chose to send without marked so. */
export function formToSend(copies: WorkingCopies, item: OutboxItem): LogForm | undefined {
  if (item.kind === 'delete') return undefined;
  if (item.kind === 'repair') return formFromLog(item.log, '.');
  const form = item.kind === 'email' ? item.draft : copies.find(item.logId, item.copyId)?.form;
  const { omitted } = item;
  if (!form || !omitted) return form;
  const issues = form.issues.map((issue) => ({
    ...issue,
    attachments: issue.attachments.map((file) => (omitted.includes(file.id) ? { ...file, omitted: true } : file)),
  }));
  return { ...form, issues };
}
