import type { Attachment } from './dailyLog';
import type { MediaKind } from './vocabulary';

const EXTENSIONS = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/webp', 'webp'],
  ['video/mp4', 'mp4'],
  ['video/quicktime', 'mov'],
  ['video/3gpp', '3gp'],
  ['video/webm', 'webm'],
  ['audio/aac', 'aac'],
  ['audio/mp4', 'm4a'],
  ['audio/mpeg', 'mp3'],
  ['audio/ogg', 'ogg'],
  ['audio/wav', 'wav'],
  ['audio/webm', 'webm'],
  // iOS labels an upload by its extension, with names of its own.
  ['audio/x-aac', 'aac'],
  ['audio/x-m4a', 'm4a'],
]);

const USUAL_TYPES: Record<MediaKind, string> = { photo: 'image/jpeg', video: 'video/mp4', audio: 'audio/mp4' };

/** The file extension of a type that is safe to show or play; undefined for any other type. */
export function mediaExtension(mimeType: string): string | undefined {
  return EXTENSIONS.get(mimeType);
}

export function mediaType({ kind, mimeType = '' }: Pick<Attachment, 'kind' | 'mimeType'>): string {
  return EXTENSIONS.has(mimeType) ? mimeType : USUAL_TYPES[kind];
}

/** The file's name within the account's media folder. No record holds a path, since iOS moves the folder. */
export function mediaFileName(attachment: Pick<Attachment, 'id' | 'kind' | 'mimeType'>): string {
  return `${attachment.id}.${mediaExtension(mediaType(attachment))}`;
}

export function attachmentIdOf(fileName: string): string {
  return fileName.replace(/\.\w+$/, '');
}
