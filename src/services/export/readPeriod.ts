import type { PeriodChoice, PeriodSource } from '../../rules/report/period/source';
import { localDay } from '../../rules/values/calendar';
import type { AccountStore } from '../store/accountStore';

type Store = Pick<AccountStore, 'logs' | 'logList' | 'profile' | 'pullNotes'>;

/** Gathers a period's logs from the phone alone, and the later ones that say what became of its issues. */
export async function readPeriod(store: Store, choice: PeriodChoice, now: number): Promise<PeriodSource> {
  const { logs, leftOut } = await store.logs.filedBetween(choice.firstDay, choice.lastDay);

  const openIssues = store.logList.openIssues();
  const issues = logs.flatMap((log) => [...log.issues, ...(log.earlierIssues ?? [])]);
  const fixDays = new Set(issues.flatMap(({ id }) => openIssues.fixedIn(id)?.date ?? []));
  const laterDays = [...fixDays].filter((day) => day > choice.lastDay);
  const later = await Promise.all(laterDays.map((day) => store.logs.filedBetween(day, day)));

  const { firstPullDue, unreadable } = store.pullNotes.state.getState();
  return {
    ...choice,
    companyName: store.profile.user().companyName,
    madeOn: localDay(now),
    logs,
    leftOut,
    laterLogs: later.flatMap((day) => day.logs),
    mayLackLogs: firstPullDue || unreadable.length > 0,
  };
}
