import { readOnce } from '../../utils/readOnce';
import { utf8Length } from '../../utils/utf8Length';
import { LIMITS } from '../values/limits';
import type { LogForm } from './logForm';

// Asked at every keystroke. An edit leaves untouched rows the same objects, so neither of these looks inside them.

const isComposite = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

/** Whether the two would be stored alike. */
export function storesAlike(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!isComposite(a) || !isComposite(b)) return false;
  return Object.keys({ ...a, ...b }).every((key) => storesAlike(a[key], b[key]));
}

const jsonBytes = (value: unknown): number => utf8Length(JSON.stringify(value));
const rowBytes = readOnce<object, number>(jsonBytes);

const listBytes = readOnce((rows: readonly object[]) =>
  rows.reduce((total: number, row) => total + rowBytes(row), Math.max(0, rows.length - 1)),
);

/** The size of the form's JSON. */
export const formBytes = readOnce((form: LogForm): number => {
  const { crew, minerals, issues, earlierIssues } = form;
  const bare = { ...form, crew: [], minerals: [], issues: [], earlierIssues: earlierIssues && [] };
  return [crew, minerals, issues, earlierIssues ?? []].reduce(
    (total, rows) => total + listBytes(rows),
    jsonBytes(bare),
  );
});

/** A form that is too large already may still shrink. */
export function growsTooLarge(before: LogForm, after: LogForm): boolean {
  return formBytes(after) > LIMITS.logBytes && formBytes(after) > formBytes(before);
}
