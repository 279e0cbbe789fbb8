import type { IssueRow, LogForm } from '../../../rules/form/logForm';
import { attachmentsOf, type Attachment } from '../../../rules/log/dailyLog';
import { mediaFileName, mediaType } from '../../../rules/log/mediaTypes';
import { LIMITS } from '../../../rules/values/limits';
import type { MediaFolder } from '../../../types/mediaFolder';
import type { WriteLock } from '../storage/writeLock';
import type { FileCleanup } from './fileCleanup';
import type { LogCleanup } from './logCleanup';
import { LOG_GONE_MESSAGE } from './openLogs';
import type { OpenLogs } from './openLogs';

type Needs = {
  media: MediaFolder;
  newId: () => string;
  openLogs: OpenLogs;
  fileCleanup: FileCleanup;
  logCleanup: LogCleanup;
};

/** A file that the camera, library or recorder has just left somewhere temporary. */
export type CapturedFile = Pick<Attachment, 'kind' | 'mimeType' | 'durationSec' | 'takenAt'> & { uri: string };

/** Adds and removes an issue's files. The log need not be open. */
export class Attachments {
  constructor(private readonly needs: Needs) {}

  /** Moves the file into app storage, adds it to the issue, and saves. */
  attach(lock: WriteLock, logId: string, issueId: string, { uri, ...captured }: CapturedFile): Promise<Attachment> {
    const { media, fileCleanup, newId } = this.needs;
    return this.whileOpen(lock, logId, async (form) => {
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

      fileCleanup.hold(logId, [fileName]);
      await this.save(lock, logId, ({ id, attachments }) =>
        id === issueId ? [...attachments, attachment] : attachments,
      );
      return attachment;
    });
  }

  /** Removes an attachment for good: its file goes as soon as no waiting revision needs it. */
  detach(lock: WriteLock, logId: string, attachmentId: string): Promise<void> {
    return this.whileOpen(lock, logId, async (form) => {
      await this.save(lock, logId, ({ attachments }) => attachments.filter(({ id }) => id !== attachmentId));
      const removed = attachmentsOf(form).find(({ id }) => id === attachmentId);
      if (removed) this.needs.fileCleanup.letGo(logId, mediaFileName(removed));
    });
  }

  private whileOpen<Result>(
    lock: WriteLock,
    logId: string,
    change: (form: LogForm) => Promise<Result>,
  ): Promise<Result> {
    const { openLogs, logCleanup } = this.needs;
    return logCleanup.changing(lock, [logId], async () => {
      const wasClosed = openLogs.form(logId) === undefined;
      if (wasClosed) await openLogs.open(lock, logId);
      try {
        const form = openLogs.form(logId);
        if (!form) throw new Error(LOG_GONE_MESSAGE);
        return await change(form);
      } finally {
        if (wasClosed) openLogs.close(logId);
      }
    });
  }

  private save(lock: WriteLock, logId: string, attachmentsFor: (issue: IssueRow) => Attachment[]): Promise<void> {
    const { openLogs } = this.needs;
    openLogs.edit(logId, (form) => ({
      ...form,
      issues: form.issues.map((issue) => ({ ...issue, attachments: attachmentsFor(issue) })),
    }));
    return openLogs.save(lock, logId);
  }
}
