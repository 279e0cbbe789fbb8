import { millisecondsInHour } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { join } from 'node:path';
import { Piscina } from 'piscina';

import { digestOf } from '../services/secrets';
import type { ReportFiles, ReportOrder } from './reportFiles';

// The rest wait their turn, holding only their log. The threads stay, since starting one takes longer than a report.
const threads = new Piscina<ReportOrder, ReportFiles>({
  filename: join(__dirname, 'reportWorker.cjs'),
  name: 'makeReportFiles',
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: Infinity,
  atomics: 'disabled',
});

// A phone tries again at least every half hour while the mail server is down.
const made = new LRUCache<string, ReportFiles>({
  maxSize: 64 * 2 ** 20,
  sizeCalculation: ({ pdf, workbook }) => pdf.length + (workbook?.length ?? 0),
  ttl: millisecondsInHour,
  ttlAutopurge: true,
  updateAgeOnGet: true,
});

/** Makes a message's files off the main thread, unless those of its last try are at hand and still true. */
export async function reportFiles(messageId: string, order: ReportOrder): Promise<ReportFiles> {
  const key = digestOf(JSON.stringify([messageId, order.source, [...order.paths], order.withWorkbook]));
  const files = made.get(key) ?? (await threads.run(order));
  made.set(key, files);
  return files;
}
