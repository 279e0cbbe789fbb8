import type * as z from 'zod';

import { Refusal } from '../errors';

/** The input as the schema gives it, or a 422 that names the first field at fault, as in "crew[2].start: …". */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.map((step) => (typeof step === 'number' ? `[${step}]` : `.${String(step)}`)).join('');
  throw new Refusal('invalid', [field?.slice(1), issue?.message].filter(Boolean).join(': '));
}
