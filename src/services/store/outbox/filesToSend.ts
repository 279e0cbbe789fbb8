import type { OutboxItem } from '../../../outbox/items';
import type { ItemFile } from '../../../outbox/ports';
import { mediaFileName } from '../../../rules/log/mediaTypes';
import { labelledFiles } from '../../../rules/report/issues';
import { tidyName } from '../../../rules/values/names';
import type { Uploads } from '../logs/uploads';
import type { WorkingCopies } from '../logs/workingCopies';
import { formToSend } from './formToSend';

/** The files that the server must have before it takes the item. */
export function filesToSend(
  { copies, uploads }: { copies: WorkingCopies; uploads: Uploads },
  item: OutboxItem,
): ItemFile[] {
  const repair = item.kind === 'repair' ? item : undefined;
  return ((repair?.log ?? formToSend(copies, item))?.issues ?? []).flatMap(({ title, attachments }) =>
    labelledFiles({ attachments }).flatMap(({ label, ...attachment }) => {
      const { id, omitted } = attachment;
      if (omitted || (repair && (!repair.files.includes(id) || repair.omitted?.includes(id)))) return [];
      const name = `${label} of "${tidyName(title).slice(0, 60) || 'Untitled issue'}"`;
      // A lost file still has its old remote key.
      const uploaded = repair ? uploads.has(mediaFileName(attachment)) : uploads.remoteKeyOf(attachment) !== undefined;
      return { attachment, name, uploaded };
    }),
  );
}
