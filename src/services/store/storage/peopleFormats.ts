import * as z from 'zod';

import { employeeChangeSchema, shiftChangeSchema } from '../../../rules/people/changes';
import { EARLIEST_EDIT, rebuiltAt } from '../../../rules/people/changeTime';
import { employeeSchema, plannedShiftSchema } from '../../../rules/people/roster';

const progress = {
  /** By the phone's clock. Until the server has told the time, `changedAt` is only the least that it can be. */
  editedAt: z.number().optional(),
  /** The round in which the server was seen to hold this. In any other it is unsent. */
  heldIn: z.string().optional(),
};

const entry = z.discriminatedUnion('kind', [employeeChangeSchema.extend(progress), shiftChangeSchema.extend(progress)]);

export type PeopleEntry = z.infer<typeof entry>;

const format1Employee = employeeSchema
  .extend({ updatedAt: z.string(), rebuiltFrom: z.string().optional() })
  .transform(({ id, updatedAt, rebuiltFrom, ...value }): PeopleEntry[] => {
    const time = rebuiltFrom
      ? { changedAt: rebuiltAt(rebuiltFrom) }
      : { changedAt: EARLIEST_EDIT, editedAt: Date.parse(updatedAt) || 0 };
    return [{ kind: 'employee', employeeId: id, value, ...time }];
  });

// Format 1 did not date a plan, so it gives way to any that is dated.
const format1Shift = plannedShiftSchema.transform(({ employeeId, date, ...value }): PeopleEntry => ({
  kind: 'shift',
  employeeId,
  date,
  value,
  changedAt: 0,
}));

/** An employee's one entry, or the entries of a day. One of format 1 reads as unsent, and is rewritten when it goes. */
export const peopleRecord = z.union([z.array(entry), format1Employee, z.array(format1Shift)]);

export const peopleProgressRecord = z.object({
  /** Made anew whenever the server may have lost something, which marks every entry unsent in one write. */
  round: z.string(),
  after: z.int(),
  history: z.string(),
  contact: z.object({ serverAt: z.number(), phoneAt: z.number() }).optional(),
  /** Names every record with an unsent entry, and perhaps more. */
  unsent: z.array(z.string()),
  /** Damaged records for which the server has been asked. */
  refetched: z.array(z.string()),
});

export type PeopleProgress = z.infer<typeof peopleProgressRecord>;
