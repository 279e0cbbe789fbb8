import * as z from 'zod';

import { knownFields } from '../values/knownFields';
import { storedLogSchema, type LogContent, type StoredLog } from './dailyLog';

// Fields that a newer version of the app put in a log. This one cannot show them, but hands them on through an edit.

/** By the id of the entry that has them; those of the log itself are under `WHOLE_LOG`. */
export const newerFieldsSchema = z.record(z.string(), z.record(z.string(), z.unknown()));
export type NewerFields = z.infer<typeof newerFieldsSchema>;

const WHOLE_LOG = 'log';
/** The server works this out for each crew entry. */
const DERIVED_FIELD = 'hours';

type Entry = Record<string, unknown>;

const isEntryList = (value: unknown): value is (Entry & { id: string })[] =>
  Array.isArray(value) && value.every((item: { id?: unknown } | null) => typeof item?.id === 'string');

function collect(key: string, whole: Entry, known: Entry): [string, Entry][] {
  const newer = Object.entries(whole).filter(([name]) => !(name in known) && name !== DERIVED_FIELD);
  const inner = Object.entries(known).flatMap(([name, list]) => {
    const wholeList = whole[name];
    if (!isEntryList(list) || !isEntryList(wholeList)) return [];
    return wholeList.flatMap((entry, position) => collect(entry.id, entry, list[position] ?? {}));
  });
  return newer.length > 0 ? [[key, Object.fromEntries(newer)], ...inner] : inner;
}

export function newerFieldsOf(log: LogContent): NewerFields | undefined {
  const found = collect(WHOLE_LOG, log, knownFields(storedLogSchema, log));
  return found.length > 0 ? Object.fromEntries(found) : undefined;
}

function restore<Part extends Entry>(key: string, part: Part, newer: NewerFields): Part {
  const lists = Object.entries(part).flatMap(([name, list]): [string, Entry[]][] =>
    isEntryList(list) ? [[name, list.map((entry) => restore(entry.id, entry, newer))]] : [],
  );
  return { ...newer[key], ...part, ...Object.fromEntries(lists) };
}

export function withNewerFields(content: LogContent, newer: NewerFields | undefined): LogContent {
  return newer ? restore(WHOLE_LOG, content, newer) : content;
}

/** Checks a log from the server as `storedLogSchema` does, and keeps the fields that this version does not know. */
export const receivedLogSchema = z.custom<StoredLog>((log) => storedLogSchema.safeParse(log).success);
