import * as z from 'zod';

import { SHIFTS } from '../log/vocabulary';
import { daySchema, idSchema, optionalText, requiredText, timeSchema } from '../values/fields';
import { LIMITS } from '../values/limits';

export const employeeSchema = z.object({
  id: idSchema,
  name: requiredText('Name', LIMITS.nameLength),
  role: optionalText('Role', LIMITS.nameLength).optional(),
  defaultShift: z.enum(SHIFTS).optional(),
  active: z.boolean(),
});

/** One per employee and day; a night shift belongs to the day on which it starts. */
export const plannedShiftSchema = z.object({
  employeeId: idSchema,
  date: daySchema,
  start: timeSchema,
  end: timeSchema,
  site: optionalText('Site', LIMITS.nameLength).optional(),
});

export type Employee = z.infer<typeof employeeSchema>;
export type PlannedShift = z.infer<typeof plannedShiftSchema>;
export type PersonDay = Pick<PlannedShift, 'employeeId' | 'date'>;
