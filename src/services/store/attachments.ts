import { LIMITS } from '../../rules/limits';
import { attachmentsOf, type Attachment } from '../../rules/log';
import type { IssueRow, LogForm } from '../../rules/logForm';
import { mediaFileName, mediaType } from '../../rules/mediaTypes';
import { LOG_GONE_MESSAGE } from './logDesk';
import type { LogParts } from './logParts';

// Adding and removing an issue's files. The log need not be open; the caller takes a turn.

/** A file that the camera, library or recorder has just left somewhere temporary. */
export type CapturedFile = Pick<Attachment, 'kind' | 'mimeType' | 'durationSec'> & { uri: string };

async function whileOpen<Result>(
  { desk }: LogParts,
  logId: string,
  change: (form: LogForm) => Promise<Result>,
): Promise<Result> {
  const wasClosed = desk.form(logId) === undefined;
  if (wasClosed) await desk.open(logId);
  try {
    const form = desk.form(logId);
    if (!form) throw new Error(LOG_GONE_MESSAGE);
    return await change(form);
  } finally {
    if (wasClosed) desk.close(logId);
  }
}

function saveAttachments(
  { desk }: LogParts,
  logId: string,
  attachmentsFor: (issue: IssueRow) => Attachment[],
): Promise<void> {
  desk.edit(logId, (form) => ({
    ...form,
    issues: form.issues.map((issue) => ({ ...issue, attachments: attachmentsFor(issue) })),
  }));
  return desk.save(logId);
}

export function attach(
  parts: LogParts,
  logId: string,
  issueId: string,
  { uri, ...captured }: CapturedFile,
): Promise<Attachment> {
  const { media, files, newId } = parts;
  return whileOpen(parts, logId, async (form) => {
    const issue = form.issues.find(({ id }) => id === issueId);
    if (!issue) throw new Error('That issue is no longer in the log.');
    if (issue.attachments.length >= LIMITS.attachmentsPerIssue) {
      throw new Error(`An issue can have at most ${LIMITS.attachmentsPerIssue} attachments.`);
    }

    const named = { ...captured, id: newId(), mimeType: mediaType(captured) };
    const fileName = mediaFileName(named);
    const attachment = { ...named, sizeBytes: await media.adopt(uri, fileName) };
    if (attachment.sizeBytes === 0 || attachment.sizeBytes > LIMITS.fileBytes) {
      await media.remove(fileName);
      throw new Error(attachment.sizeBytes === 0 ? 'That file is empty.' : 'An attachment can be at most 200 MB.');
    }

    files.hold(logId, [fileName]);
    await saveAttachments(parts, logId, ({ id, attachments }) =>
      id === issueId ? [...attachments, attachment] : attachments,
    );
    return attachment;
  });
}

export function detach(parts: LogParts, logId: string, attachmentId: string): Promise<void> {
  return whileOpen(parts, logId, async (form) => {
    await saveAttachments(parts, logId, ({ attachments }) => attachments.filter(({ id }) => id !== attachmentId));
    const removed = attachmentsOf(form).find(({ id }) => id === attachmentId);
    if (removed) parts.files.letGo(logId, mediaFileName(removed));
  });
}
