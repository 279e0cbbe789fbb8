import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { join } from 'node:path';
import { Tinypool } from 'tinypool';

import type { MadeFiles, MailContents, MailOrder } from './contents';

// Processes rather than threads: one that ends gives its memory back, and one that crashes takes only its own email.
const workers = new Tinypool({
  runtime: 'child_process',
  serialization: 'advanced',
  filename: join(__dirname, 'reportWorker.cjs'),
  name: 'contentsOf',
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 5 * millisecondsInMinute,
  execArgv: [],
  // Otherwise each of the image library's and the typesetter's threads keeps what it has freed.
  env: { ...process.env, MALLOC_ARENA_MAX: '2' },
});

/** For waiting and making together. The largest log takes some ten seconds. */
const MOST_MS = 5 * millisecondsInMinute;

const unfinished = new Set<AbortController>();

/** The pool replaces a dead worker only for a new task, so those that wait would wait for ever. Phones repeat them. */
function failStranded(): void {
  if (workers.threads.length === 0) for (const task of unfinished) task.abort();
}
workers.on('error', failStranded);

// A phone tries again at least every half hour while the mail server is down.
const lastTries = new LRUCache<string, MadeFiles>({
  maxSize: 64 * 2 ** 20,
  sizeCalculation: ({ pdf, workbook }) => pdf.length + (workbook?.length ?? 0),
  ttl: millisecondsInHour,
  ttlAutopurge: true,
});

/** Makes a message when a worker is free, with the files of its last try if those are at hand and still true. */
export async function makeContents(emailName: string, order: MailOrder, stopping: AbortSignal): Promise<MailContents> {
  const task = new AbortController();
  unfinished.add(task);
  const timer = setTimeout(() => task.abort(), MOST_MS);
  const signal = AbortSignal.any([stopping, task.signal]);
  try {
    const contents = (await workers.run({ ...order, lastTry: lastTries.get(emailName) }, { signal })) as MailContents;
    lastTries.set(emailName, contents.files);
    return contents;
  } finally {
    clearTimeout(timer);
    unfinished.delete(task);
    failStranded();
  }
}
