import { mediaExtension } from '../../rules/log/mediaTypes';

/** A recording that is safe on the phone, and not yet in its log. */
export type WaitingVideo = {
  logId: string;
  issueId: string;
  takenAtMs: number;
  mimeType: string;
  durationSec?: number;
};

/** Whose media folder holds an account's waiting videos. Its own would not do: clean-up removes what no log names. */
export const videosOwnerOf = (userId: string): string => `${userId}-videos`;

// The file's name is its whole record, so one move makes it safe, also on a phone too full to write anything.

export function fileNameOf({ logId, issueId, takenAtMs, durationSec = 0, mimeType }: WaitingVideo): string {
  const facts = [logId, issueId, takenAtMs, Math.round(durationSec * 1000), mimeType.replace('video/', '')];
  return `${facts.join('_')}.${mediaExtension(mimeType)}`;
}

export function videoNamed(fileName: string): WaitingVideo {
  const [logId = '', issueId = '', takenAtMs, durationMs, type] = fileName.split(/[_.]/);
  const durationSec = Number(durationMs) / 1000 || undefined;
  return { logId, issueId, takenAtMs: Number(takenAtMs), durationSec, mimeType: `video/${type}` };
}
