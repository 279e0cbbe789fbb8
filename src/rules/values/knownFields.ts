import * as z from 'zod';

/** The value cut down to the fields that the schema names, at every depth. Nothing is checked. */
export function knownFields<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const kept = (inner: z.core.$ZodType, part: unknown): unknown => knownFields(inner as z.ZodType, part);
  if (schema instanceof z.ZodOptional) return kept(schema.unwrap(), value) as Value;
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return value.map((item) => kept(schema.element, item)) as Value;
  }
  if (!(schema instanceof z.ZodObject) || typeof value !== 'object' || value === null) return value as Value;

  const given = value as Record<string, unknown>;
  const fields = Object.entries<z.ZodType>(schema.shape).filter(([name]) => name in given);
  return Object.fromEntries(fields.map(([name, field]) => [name, kept(field, given[name])])) as Value;
}
