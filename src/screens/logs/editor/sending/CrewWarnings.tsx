import { useMemo, type ReactElement } from 'react';

import { Notice } from '../../../../components/Notice';
import { showFailure } from '../../../../components/overlay/toasts';
import { crewClashes } from '../../../../rules/form/crewChecks';
import { crewFigures, crewNames } from '../../../../rules/form/formFigures';
import type { LogForm } from '../../../../rules/form/logForm';
import type { CrewEntry } from '../../../../rules/log/dailyLog';
import { formatHours } from '../../../../rules/log/hours';
import { LIMITS } from '../../../../rules/values/limits';
import { useEmployees } from '../../../../state/account';
import { useLogsAround } from '../../../../state/logsAround';
import { useListedName } from '../../../../state/people';
import { dayAndShift, siteName } from '../../logNames';
import { describeTimes } from '../crew/describeTimes';
import { useEditor } from '../editorContext';
import { useCrewChanges } from '../precedents';

const MOST_LISTED = 8;

function listed(lines: readonly string[], separator: string): string {
  const more = lines.length - MOST_LISTED;
  return [...lines.slice(0, MOST_LISTED), ...(more > 0 ? [`and ${more} more`] : [])].join(separator);
}

/** Hours that can be filed, but are more likely a slip. A plain shift has none. */
export function CrewWarnings({ form }: { form: LogForm }): ReactElement {
  const others = useLogsAround(useEditor().logId, form.date, showFailure);
  const { entries, usual, odd } = crewFigures(form.crew);
  const { date, shift } = form;
  const { doubled, overworked } = useMemo(
    () => crewClashes({ date, shift, crew: entries }, others),
    [date, shift, entries, others],
  );
  const nameOf = ({ id, name }: CrewEntry): string => crewNames(form.crew).get(id) ?? name;

  return (
    <>
      {doubled.map(({ log, people }) => (
        <Notice
          key={log.id}
          tone="warning"
          title="On two logs at the same time"
          message={`${listed(people.map(nameOf), ', ')}: also on ${siteName(log)}, ${dayAndShift(log)}.`}
        />
      ))}
      {overworked.length > 0 && (
        <Notice
          tone="warning"
          title={`Over ${LIMITS.shiftHours} hours in 24, across all logs`}
          message={listed(
            overworked.map(({ person, hours }) => `${nameOf(person)}: ${formatHours(hours)} hours`),
            '\n',
          )}
        />
      )}
      <NotTheUsualCrew form={form} />
      {usual && odd.length > 0 && (
        <Notice
          tone="accent"
          icon="time"
          title={`Different from the crew’s ${describeTimes(usual)}`}
          message={listed(
            odd.map((entry) => `${nameOf(entry)}: ${describeTimes(entry)}`),
            '\n',
          )}
        />
      )}
    </>
  );
}

function NotTheUsualCrew({ form }: { form: LogForm }): ReactElement | null {
  const { extra, absent } = useCrewChanges();
  const roster = useEmployees();
  const listedName = useListedName();
  const added = form.crew.filter(({ employeeId }) => extra.has(employeeId));
  const names = {
    Extra: [...new Set(added.map((row) => listedName({ ...row, id: row.employeeId })))],
    // Someone who has been deactivated is not expected.
    'Not on this log': roster.filter(({ id, active }) => active && absent.includes(id)).map(listedName),
  };
  const lines = Object.entries(names).flatMap(([label, people]) =>
    people.length > 0 ? [`${label}: ${listed(people, ', ')}`] : [],
  );
  if (lines.length === 0) return null;
  return <Notice tone="accent" icon="people" title="Different from the usual crew" message={lines.join('\n')} />;
}
