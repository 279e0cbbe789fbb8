import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import type { LogForm } from '../../../rules/form/logForm';
import { isYetToBegin, likelyStartDay } from '../../../rules/form/shiftStart';
import { daysAfter, formatDay, localDay } from '../../../rules/values/calendar';
import { systemClock } from '../../../services/clock';
import { useLogSummary } from '../../../state/logs';
import { shiftName } from '../logNames';
import { useEditor, useForm, useView } from './editorContext';

const whenOf = ({ date, shift }: LogForm): string => `${date} ${shift}`;

/** Whether this is a draft whose date is in doubt, and the user has yet to stand by that date and shift. */
function useDoubt(isDoubtful: (form: LogForm, now: number) => boolean): boolean {
  const confirmed = useView((view) => view.confirmedWhen);
  const status = useLogSummary(useEditor().logId)?.status ?? 'draft';
  return (
    useForm((form) => status === 'draft' && whenOf(form) !== confirmed && isDoubtful(form, systemClock.now())) ?? false
  );
}

/** Submit waits for an answer while this holds. */
export function useIsYetToBegin(): boolean {
  return useDoubt(isYetToBegin);
}

function Answers({ change, keep, onChange }: { change: string; keep: string; onChange: () => void }): ReactElement {
  const { form, view } = useEditor();
  function confirm(): void {
    const current = form();
    view.setState({ confirmedWhen: current && whenOf(current) });
  }
  return (
    <ButtonRow>
      <Button label={change} onPress={onChange} />
      <Button variant="secondary" label={keep} onPress={confirm} />
    </ButtonRow>
  );
}

function YesterdayQuestion({ lead }: { lead: string }): ReactElement {
  const { edit } = useEditor();
  const date = daysAfter(localDay(systemClock.now()), -1);
  return (
    <Notice
      tone="accent"
      icon="moon"
      title="Started yesterday?"
      message={`${lead} is dated by the day it started: ${formatDay(date)}.`}
    >
      <Answers change="Yes, yesterday" keep="No, today" onChange={() => edit((form) => ({ ...form, date }))} />
    </Notice>
  );
}

/** Offers yesterday's date to a night shift that is being written up in the morning. */
export function StartedYesterday(): ReactElement | null {
  const isAsked = useDoubt((form, now) => likelyStartDay(form, now) !== undefined);
  return isAsked ? <YesterdayQuestion lead="A night shift" /> : null;
}

/** Asks about the date of a shift that has not begun. */
export function YetToBegin({ form, onChangeDate }: { form: LogForm; onChangeDate: () => void }): ReactElement {
  if (form.date === localDay(systemClock.now())) {
    return <YesterdayQuestion lead={`Today’s ${shiftName(form)} has not begun. A shift`} />;
  }
  return (
    <Notice
      tone="warning"
      title="Is the date right?"
      message={`This shift has not begun: ${formatDay(form.date)} is in the future.`}
    >
      <Answers change="Change the date" keep="Keep this date" onChange={onChangeDate} />
    </Notice>
  );
}
