import type { StoredIssue, StoredLog } from './log';
import { formatQuantity, type DecimalMark } from './quantity';
import type { Shift, Unit } from './vocabulary';

// A log as it is typed. Times and numbers stay text here, so that half-filled rows can be saved.

export type CrewRow = {
  id: string;
  employeeId: string;
  name: string;
  role?: string;
  start: string;
  end: string;
  breakMinutes: string;
};

export type MineralRow = {
  id: string;
  mineral: string;
  quantity: string;
  unit: Unit;
  /** Copied from the last shift: without a quantity it is a prompt, not an entry. */
  carried?: boolean;
};

export type IssueRow = StoredIssue;

export type LogForm = {
  date: string;
  site: string;
  shift: Shift;
  conditions: string;
  notes: string;
  crew: CrewRow[];
  minerals: MineralRow[];
  issues: IssueRow[];
  /** The phone's mark when the form was begun, so that a change of language never changes a quantity. */
  decimalMark: DecimalMark;
};

export function blankForm(date: string, decimalMark: DecimalMark): LogForm {
  return { date, site: '', shift: 'day', conditions: '', notes: '', crew: [], minerals: [], issues: [], decimalMark };
}

export function formOf(log: StoredLog, decimalMark: DecimalMark): LogForm {
  return {
    date: log.date,
    site: log.site,
    shift: log.shift,
    conditions: log.conditions ?? '',
    notes: log.notes ?? '',
    crew: log.crew.map((entry) => ({ ...entry, breakMinutes: String(entry.breakMinutes) })),
    minerals: log.minerals.map((entry) => ({ ...entry, quantity: formatQuantity(entry.quantity, decimalMark) })),
    issues: log.issues,
    decimalMark,
  };
}
