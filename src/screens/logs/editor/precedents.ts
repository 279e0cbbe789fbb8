import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { showFailure } from '../../../components/overlay/toasts';
import { logsBefore } from '../../../rules/form/lastShift';
import { crewChanges, usualCrew, type CrewChanges } from '../../../rules/form/usualCrew';
import { useAccount } from '../../../state/account';
import { isFirstDraft, useLogSummaries, type LogSummary } from '../../../state/logs';
import { useEditor, useForm } from './editorContext';

/** Never a draft, which may have been abandoned. Beneath a correction's draft lies a filed log, though. */
export function worthCopying(logs: readonly LogSummary[]): LogSummary[] {
  return logs.filter((log) => log.status !== 'failed' && !isFirstDraft(log) && log.crewCount + log.minerals.length > 0);
}

/** Empty until the logs before this one have been read. */
function useUsualIds(): ReadonlySet<string> {
  const { logs } = useAccount();
  const { logId } = useEditor();
  const summaries = useLogSummaries();
  const slot = useForm(useShallow(({ date, site, shift }) => ({ date, site, shift })));
  // As text, so that they are read again only when they are other logs.
  const recent = useMemo(() => {
    const others = worthCopying(summaries).filter(({ id }) => id !== logId);
    return (slot ? logsBefore(others, slot) : []).map(({ id }) => id).join();
  }, [summaries, logId, slot]);

  const [usualIds, setUsualIds] = useState<ReadonlySet<string>>(new Set());
  useEffect(() => {
    logs.readFiled(recent ? recent.split(',') : []).then((filed) => {
      setUsualIds(new Set(usualCrew(filed.map(({ crew }) => crew)).map(({ employeeId }) => employeeId)));
    }, showFailure);
  }, [logs, recent]);
  return usualIds;
}

/** How the open log's people differ from the usual crew of its site and shift. */
export function useCrewChanges(): CrewChanges {
  const usualIds = useUsualIds();
  const people = useForm(useShallow((form) => form.crew.map(({ employeeId }) => employeeId)));
  return useMemo(() => crewChanges(people ?? [], usualIds), [people, usualIds]);
}
