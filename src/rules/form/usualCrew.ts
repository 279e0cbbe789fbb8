import { commonest } from '../../utils/tally';
import type { CrewEntry } from '../log/dailyLog';
import { timesKey, usualTimes, type CrewTimes } from './crewEditing';

/** `spans` has more than one entry for a split shift. */
export type UsualMember = { employeeId: string; spans: CrewTimes[] };

type Attendance = Map<string, CrewTimes[]>;
type People = Pick<ReadonlySet<string>, 'has' | 'size'> & { keys(): Iterable<string> };

function attendanceOf(crew: readonly CrewEntry[]): Attendance {
  const attendance: Attendance = new Map();
  for (const { employeeId, start, end, breakMinutes } of crew) {
    const span = { start, end, breakMinutes: String(breakMinutes) };
    attendance.set(employeeId, [...(attendance.get(employeeId) ?? []), span]);
  }
  return attendance;
}

const spansKey = (spans: readonly CrewTimes[]): string => spans.map(timesKey).join();

/** A log that has under a third of the last one's people is another crew's, as after a rotation. */
function isSameCrew(last: People, other: People): boolean {
  return [...last.keys()].filter((employeeId) => other.has(employeeId)).length * 3 >= last.size;
}

/**
 * Who is on most of these crews, given latest first, each at their commonest times. So a day's lateness, overtime,
 * absence or extra hand is not carried on. In a tie the latest is the one in doubt, and the others decide.
 */
export function usualCrew(crews: readonly (readonly CrewEntry[])[]): UsualMember[] {
  const [last, ...before] = crews.filter((crew) => crew.length > 0).map(attendanceOf);
  if (!last) return [];
  const logs = [last, ...before.filter((other) => isSameCrew(last, other))];
  const deciding = logs.length % 2 === 0 ? logs.slice(1) : logs;
  const isUsual = (employeeId: string): boolean =>
    deciding.filter((log) => log.has(employeeId)).length * 2 > deciding.length;

  const crewTimes = timesKey(usualTimes(logs.flatMap((log) => [...log.values()].flat())));
  const isCrewTimes = (spans: CrewTimes[]): boolean => spansKey(spans) === crewTimes;
  // In the order of the fullest log, so that a day off does not send someone to the end.
  const lineUps = logs.map((log) => [...log.keys()].filter(isUsual)).sort((a, b) => b.length - a.length);
  return [...new Set(lineUps.flat())].map((employeeId) => {
    const days = logs.flatMap((log) => (log.has(employeeId) ? [log.get(employeeId) ?? []] : [])).reverse();
    // Of times that are as common as each other, the crew's own win, and else the oldest.
    const ranked = [...days.filter(isCrewTimes), ...days.filter((spans) => !isCrewTimes(spans))];
    return { employeeId, spans: commonest(ranked, spansKey) ?? [] };
  });
}

/** Both hold employee ids. */
export type CrewChanges = { extra: ReadonlySet<string>; absent: readonly string[] };

/** Who is on a log beyond the usual crew, and who of that crew is not. Nobody, if the log is another crew's. */
export function crewChanges(employeeIds: readonly string[], usualIds: ReadonlySet<string>): CrewChanges {
  const present = new Set(employeeIds);
  if (!isSameCrew(present, usualIds)) return { extra: new Set(), absent: [] };
  return {
    extra: new Set([...present].filter((employeeId) => !usualIds.has(employeeId))),
    absent: [...usualIds].filter((employeeId) => !present.has(employeeId)),
  };
}
