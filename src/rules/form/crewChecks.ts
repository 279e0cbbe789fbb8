import { minutesInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { commonest } from '../../utils/tally';
import type { CrewEntry, LogContent } from '../log/dailyLog';
import { minutesBetween, workedHours } from '../log/hours';
import { noonOn } from '../values/calendar';
import { minuteOfDay } from '../values/clockTime';
import { LIMITS } from '../values/limits';

// What is allowed, but worth a second look before the log goes.

type CrewLog = Pick<LogContent, 'date' | 'shift' | 'crew'>;

const spanKey = ({ start, end, breakMinutes }: CrewEntry): string => `${start}-${end}/${breakMinutes}`;

/** The entries whose times are not those of most of the crew. There are none unless two share their times. */
export function oddEntries(crew: readonly CrewEntry[]): { usual?: CrewEntry; odd: CrewEntry[] } {
  const usual = commonest(crew, spanKey);
  const odd = usual ? crew.filter((entry) => spanKey(entry) !== spanKey(usual)) : [];
  return crew.length - odd.length > 1 ? { usual, odd } : { odd: [] };
}

/** `from` and `to` are minutes since the start of one day, so that rows of different logs can be compared. */
type Stint<Log> = CrewEntry & { log: Log; from: number; to: number };

function stintsOf<Log extends CrewLog>(log: Log, firstDay: string): Stint<Log>[] {
  const midnight = differenceInCalendarDays(noonOn(log.date), noonOn(firstDay)) * minutesInDay;
  const startsInEvening = log.shift === 'night' && log.crew.some(({ start }) => start >= '12:00');
  return log.crew.map((entry) => {
    const joinedNextDay = startsInEvening && entry.start < '12:00';
    const from = midnight + minuteOfDay(entry.start) + (joinedNextDay ? minutesInDay : 0);
    return { ...entry, log, from, to: from + minutesBetween(entry.start, entry.end) };
  });
}

/** The most hours in any 24 that take in one of the log's own rows. A row that runs on past them counts in part. */
function mostHoursInADay<Log>(stints: readonly Stint<Log>[], log: Log): number {
  const totals = stints.map((first) => {
    const dayEnd = first.from + minutesInDay;
    const begun = stints.filter(({ from }) => from >= first.from && from < dayEnd);
    const shareOf = ({ from, to }: Stint<Log>): number => (Math.min(to, dayEnd) - from) / (to - from);
    const hours = begun.reduce((total, stint) => total + workedHours(stint) * shareOf(stint), 0);
    return begun.some((stint) => stint.log === log) ? Math.round(hours * 4) / 4 : 0;
  });
  return Math.max(...totals);
}

export type CrewClashes<Log> = {
  /** People whom another log has at work at the same time. */
  doubled: { log: Log; people: CrewEntry[] }[];
  /** People whose rows, here and on other logs, add up to more than one shift may have. */
  overworked: { person: CrewEntry; hours: number }[];
};

/** `others` are the logs of the same day and the days either side. */
export function crewClashes<Log extends CrewLog>(log: CrewLog, others: readonly Log[]): CrewClashes<Log> {
  const byPerson = new Map(log.crew.map((person) => [person.employeeId, { person, stints: [] as Stint<CrewLog>[] }]));
  for (const stint of [log, ...others].flatMap((each) => stintsOf(each, log.date))) {
    byPerson.get(stint.employeeId)?.stints.push(stint);
  }

  const isDoubledOn = (other: Log, stints: readonly Stint<CrewLog>[]): boolean =>
    stints.some(
      (here) =>
        here.log === log && stints.some((there) => there.log === other && there.from < here.to && here.from < there.to),
    );
  const everyone = [...byPerson.values()];
  const doubled = others.flatMap((other) => {
    const people = everyone.filter(({ stints }) => isDoubledOn(other, stints)).map(({ person }) => person);
    return people.length > 0 ? [{ log: other, people }] : [];
  });

  const named = new Set(doubled.flatMap(({ people }) => people));
  const overworked = everyone
    .map(({ person, stints }) => ({ person, hours: mostHoursInADay(stints, log) }))
    .filter(({ person, hours }) => hours > LIMITS.shiftHours && !named.has(person));
  return { doubled, overworked };
}
