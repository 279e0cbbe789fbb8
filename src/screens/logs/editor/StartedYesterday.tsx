import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { likelyStartDay } from '../../../rules/form/lastShift';
import { formatDay } from '../../../rules/values/calendar';
import { systemClock } from '../../../services/clock';
import { useLogSummary } from '../../../state/logs';
import { useEditor, useForm, useView } from './editorContext';

/** Offers yesterday's date to a night shift that is being written up in the morning. */
export function StartedYesterday(): ReactElement | null {
  const { logId, edit, view } = useEditor();
  const day = useForm((form) => likelyStartDay(form, systemClock.now()));
  const answered = useView((state) => state.startedToday);
  const status = useLogSummary(logId)?.status ?? 'draft';
  if (!day || answered || status !== 'draft') return null;
  return (
    <Notice
      tone="accent"
      icon="moon"
      title="Started yesterday?"
      message={`A night shift is dated by the day it started: ${formatDay(day)}.`}
    >
      <ButtonRow>
        <Button label="Yes, yesterday" onPress={() => edit((form) => ({ ...form, date: day }))} />
        <Button variant="secondary" label="No, today" onPress={() => view.setState({ startedToday: true })} />
      </ButtonRow>
    </Notice>
  );
}
