import { millisecondsInHour } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { join } from 'node:path';
import { Piscina } from 'piscina';

import type { MadeFiles, MailContents, MailOrder } from './contents';

// The rest wait their turn, holding only their log. The threads stay, since starting one takes longer than a report.
const threads = new Piscina<MailOrder, MailContents>({
  filename: join(__dirname, 'reportWorker.cjs'),
  name: 'contentsOf',
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: Infinity,
  atomics: 'disabled',
});

// A phone tries again at least every half hour while the mail server is down.
const lastTries = new LRUCache<string, MadeFiles>({
  maxSize: 64 * 2 ** 20,
  sizeCalculation: ({ pdf, workbook }) => pdf.length + (workbook?.length ?? 0),
  ttl: millisecondsInHour,
  ttlAutopurge: true,
});

/** Makes a message off the main thread, with the files of its last try if those are at hand and still true. */
export async function makeContents(messageId: string, order: MailOrder): Promise<MailContents> {
  const contents = await threads.run({ ...order, lastTry: lastTries.get(messageId) });
  lastTries.set(messageId, contents.files);
  return contents;
}
