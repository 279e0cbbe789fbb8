import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { DailyLog } from './dailyLog';

// Which version of a log grew from which. Revision numbers cannot say: once a backup has been restored, two phones may
// each have written a revision 2. So a version goes by a fingerprint of its content, and lists those before it.

/** Fingerprints, newest first. */
export type Lineage = readonly string[];

type Version = DailyLog & { ancestors?: Lineage };

const FINGERPRINT_LENGTH = 12;
/** Versions further apart than this are taken to be unrelated, and the user is asked. */
export const LONGEST_LINEAGE = 40;
/** Stands for revision 1 where a correction's ancestors were never recorded. Every correction grew from that one. */
const FIRST_REVISION = 'first';

/**
 * Never add a field here: copies stored without it would no longer match. `submittedAt` tells apart two versions that
 * differ only in a newer field.
 */
export function fingerprintOf(log: DailyLog): string {
  const content = [
    [log.revision, log.submittedAt, log.date, log.site, log.shift, log.conditions, log.notes],
    log.crew.map((row) => [row.id, row.employeeId, row.name, row.role, row.start, row.end, row.breakMinutes]),
    log.minerals.map((row) => [row.id, row.mineral, row.quantity, row.unit]),
    log.issues.map((row) => [
      [row.id, row.title, row.type, row.severity, row.description, row.createdAt],
      row.attachments.map((file) => [file.id, file.sizeBytes, file.omitted === true]),
    ]),
  ];
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(content)))).slice(0, FINGERPRINT_LENGTH);
}

/** A deletion has a place in the lineage too, so that a log brought back on purpose can be told from one restored. */
export function deletionMark(requestId: string): string {
  return requestId.slice(-FINGERPRINT_LENGTH);
}

export function ancestorsOf(log: Version): Lineage {
  return log.ancestors ?? (log.revision > 1 ? [FIRST_REVISION] : []);
}

/** The version itself, and all that it grew from. */
export function lineageOf(log: Version | undefined): Lineage {
  return log ? joinLineages([fingerprintOf(log)], ancestorsOf(log)) : [];
}

/** Takes from each in turn, so that it is the oldest of each that give way to the limit. */
export function joinLineages(...lineages: Lineage[]): string[] {
  const places = Array.from({ length: LONGEST_LINEAGE }, (_, place) => lineages.flatMap((each) => each[place] ?? []));
  return [...new Set(places.flat())].slice(0, LONGEST_LINEAGE);
}

export function covers(lineage: Lineage, revision: number, fingerprint: string): boolean {
  return lineage.includes(fingerprint) || (revision === 1 && lineage.includes(FIRST_REVISION));
}

export function isAmong(lineage: Lineage, log: DailyLog): boolean {
  return covers(lineage, log.revision, fingerprintOf(log));
}

/** As a lineage travels in a query, where none at all is left out. */
export function lineageText(lineage: Lineage): string | undefined {
  return lineage.join(',') || undefined;
}

export function lineageFrom(text: string | undefined): Lineage {
  return text ? text.split(',') : [];
}
