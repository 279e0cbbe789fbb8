import type { LogContent } from '../../log/dailyLog';
import type { LogStatus } from '../../log/vocabulary';
import type { Days } from './days';

/** Without a site it is of all sites. */
export type PeriodChoice = Days & { site?: string };

export type LogStanding = Pick<LogContent, 'site' | 'date' | 'shift'> & {
  id: string;
  revision: number;
  status: LogStatus;
};

export type CountedLog = LogContent & LogStanding;

/** What a period report is made from. Its logs are those of the chosen days, at every site and in any order. */
export type PeriodSource = PeriodChoice & {
  companyName: string;
  /** The day on which the issues' states were read. */
  madeOn: string;
  /** Each log's newest Queued or Submitted revision. */
  logs: readonly CountedLog[];
  leftOut: readonly LogStanding[];
  /** Logs outside the period that raised one of the issues that it lists, or record the fix of one. */
  otherLogs: readonly CountedLog[];
  /** The server may have logs that this phone has not fetched, or cannot read. */
  mayLackLogs: boolean;
};
