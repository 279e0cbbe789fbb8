import type { RepairItem } from '../../../outbox/items';
import type { DailyLog, StoredLog } from '../../../rules/log/dailyLog';
import { ancestorsOf, joinLineages, lineageFrom, lineageOf, lineageText } from '../../../rules/log/lineage';
import type { LogWrite } from './submitDelivery';

// A repair sends a log again exactly as it was submitted, and leaves it to the server to refuse what would conflict.

/** What the server added would count against the limit on a log's size. */
function asSubmitted({ ancestors: _ancestors, lostFiles: _lostFiles, ...log }: StoredLog): DailyLog {
  return {
    ...log,
    crew: log.crew.map((entry) => ({ ...entry, hours: undefined })),
    issues: log.issues.map((issue) => ({
      ...issue,
      attachments: issue.attachments.map((file) => ({ ...file, remoteKey: undefined })),
    })),
  };
}

/** It keeps its number, unless the user chose to overwrite a version that has taken that. */
export function repairDelivery({ log, terms }: RepairItem): LogWrite {
  const revision = Math.max(log.revision, (terms?.base ?? 0) + 1);
  const known = joinLineages(lineageFrom(terms?.known), revision > log.revision ? lineageOf(log) : ancestorsOf(log));
  const base = terms?.base ?? (known.length > 0 ? revision - 1 : 0);
  return {
    kind: 'submit',
    log: { ...asSubmitted(log), revision },
    terms: { ...terms, base, known: lineageText(known), repair: 'true' },
  };
}

/** The server's copy once it has taken the repair. */
export function repairedCopy({ log, omitted = [] }: RepairItem, delivered: LogWrite): StoredLog {
  return {
    ...log,
    revision: delivered.log.revision,
    ancestors: [...lineageFrom(delivered.terms.known)],
    lostFiles: omitted.length > 0 ? [...(log.lostFiles ?? []), ...omitted] : log.lostFiles,
  };
}
