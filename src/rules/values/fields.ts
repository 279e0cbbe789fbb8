import * as z from 'zod';

import { LIMITS } from './limits';
import { tidyName } from './names';

export const idSchema = z.guid('Not a valid id');
export const daySchema = z.iso.date('Date must be a real day, written YYYY-MM-DD');
export const instantSchema = z.iso.datetime({ offset: true, error: 'Not a valid date and time' });
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Time must be written HH:MM');

export function optionalText(label: string, most: number = LIMITS.textLength): z.ZodString {
  return z.string(`${label} must be text`).max(most, `${label} can be at most ${most} characters`);
}

export function requiredText(label: string, most: number): z.ZodString {
  return optionalText(label, most).refine((text) => tidyName(text) !== '', `${label} is required`);
}

export function listOf<Item extends z.ZodType>(item: Item, label: string, most: number): z.ZodArray<Item> {
  return z.array(item).max(most, `There can be at most ${most} ${label}`);
}

/** Turns a function that names a value's problem into a schema check. */
export function reporting<Value>(
  problemOf: (value: Value) => string | undefined,
  path: string[] = [],
): (value: Value, context: z.RefinementCtx) => void {
  return (value, context) => {
    const message = problemOf(value);
    if (message) context.addIssue({ code: 'custom', message, path });
  };
}

/** The value if it passes; otherwise throws the first rule's own message, which is written for the user. */
export function checked<Value>(schema: z.ZodType<Value>, candidate: unknown): Value {
  const { success, data, error } = schema.safeParse(candidate);
  if (!success) throw new Error(error.issues[0]?.message);
  return data;
}
