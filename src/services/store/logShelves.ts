import type { FiledLogs } from './filedLogs';
import type { OutboxQueue } from './outboxQueue';
import type { WorkingCopies } from './workingCopies';

/** The three kinds of record from which everything about a log follows. */
export type LogShelves = { copies: WorkingCopies; queue: OutboxQueue; filed: FiledLogs };
