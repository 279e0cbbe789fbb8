import type { DraftLog } from '../log/dailyLog';

export const BLANK_LOG_MESSAGE = 'There is nothing in this log to email yet.';

/** Whether its report would say nothing but a date and a shift, which every new log starts with. */
export function isBlankLog({ site, conditions, notes, crew, minerals, issues }: DraftLog): boolean {
  return ![site, conditions, notes].some((text) => text?.trim()) && crew.length + minerals.length + issues.length === 0;
}
