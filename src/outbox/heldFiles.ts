import { MEDIA_KINDS, type MediaKind } from '../rules/log/vocabulary';
import type { OutboxItem } from './items';
import type { ItemFile } from './ports';
import { countedList } from './unsentWork';

// An item that a slow or refused file keeps from the server: when its email may go ahead, and what to say of it.

const FILE_NOUNS: Record<MediaKind, string> = { photo: 'photo', video: 'video', audio: 'recording' };

/** The file that holds the item back, for as long as it has yet to go. */
export function holdingFile({ heldBy }: OutboxItem, files: readonly ItemFile[]): ItemFile | undefined {
  return files.find(({ attachment, uploaded }) => !uploaded && attachment.id === heldBy?.attachmentId);
}

/** An email waits only for the photos, and not even for those once a refused file has stopped them. */
export function letsEmailAhead(item: OutboxItem, files: readonly ItemFile[]): boolean {
  const holding = holdingFile(item, files);
  if (item.kind !== 'submit' || !holding) return false;
  if (item.failure) return item.failure.cause === 'file';
  return files.every((file) => file === holding || file.uploaded || file.attachment.kind !== 'photo');
}

/** Such as "Office emailed, 1 video to follow". Says no more than the server did. */
export function toFollowNote({ emailedAhead }: OutboxItem, files: readonly ItemFile[]): string | undefined {
  if (!emailedAhead) return undefined;
  const emailed = emailedAhead === 'smtp' ? 'Office emailed' : 'Email saved on the server';
  const nouns = files.flatMap(({ attachment, uploaded }) => (uploaded ? [] : FILE_NOUNS[attachment.kind]));
  const order = MEDIA_KINDS.map((kind) => FILE_NOUNS[kind]);
  return nouns.length > 0 ? `${emailed}, ${countedList(nouns, order)} to follow` : emailed;
}
