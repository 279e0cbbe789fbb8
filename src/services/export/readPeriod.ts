import type { PeriodChoice, PeriodSource } from '../../rules/report/period/source';
import { localDay } from '../../rules/values/calendar';
import type { AccountStore } from '../store/accountStore';

type Store = Pick<AccountStore, 'logs' | 'logList' | 'profile' | 'pullNotes'>;

/** Gathers a period's logs from the phone alone, and the others that say what became of its issues. */
export async function readPeriod(store: Store, choice: PeriodChoice, now: number): Promise<PeriodSource> {
  const { logs, leftOut } = await store.logs.filedBetween(choice.firstDay, choice.lastDay);

  const openIssues = store.logList.openIssues();
  const earlier = logs.flatMap((log) => log.earlierIssues ?? []);
  const issues = [...logs.flatMap((log) => log.issues), ...earlier];
  const fixDays = issues.flatMap(({ id }) => openIssues.fixedIn(id)?.date ?? []);
  const days = new Set([...earlier.map(({ date }) => date), ...fixDays]);
  const otherDays = [...days].filter((day) => day < choice.firstDay || day > choice.lastDay);
  const others = await Promise.all(otherDays.map((day) => store.logs.filedBetween(day, day)));

  const { firstPullDue, unreadable } = store.pullNotes.state.getState();
  return {
    ...choice,
    companyName: store.profile.user().companyName,
    madeOn: localDay(now),
    logs,
    leftOut,
    otherLogs: others.flatMap((day) => day.logs),
    mayLackLogs: firstPullDue || unreadable.length > 0,
  };
}
