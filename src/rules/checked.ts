import type * as z from 'zod';

/** The value if it passes; otherwise throws the first rule's own message, which is written for the user. */
export function checked<Value>(schema: z.ZodType<Value>, candidate: unknown): Value {
  const { success, data, error } = schema.safeParse(candidate);
  if (!success) throw new Error(error.issues[0]?.message);
  return data;
}
