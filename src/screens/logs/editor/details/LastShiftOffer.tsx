import { useMemo, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { showFailure } from '../../../../components/overlay/toasts';
import { Text } from '../../../../components/Text';
import { findPrecedent, startFrom, undoStart, type ShiftPrecedent } from '../../../../rules/form/lastShift';
import { useAccount } from '../../../../state/account';
import { isFirstDraft, useLogSummaries, useLogSummary, type LogSummary } from '../../../../state/logs';
import { dayAndShift, shiftName, siteName } from '../../logNames';
import { useEditor, useForm, useView } from '../editorContext';
import { worthCopying } from '../precedents';
import { offerUndo } from '../undo';

/** On a new log with no crew or minerals yet, and an earlier one to copy them from. */
export function LastShiftOffer({ otherwise }: { otherwise: ReactElement }): ReactElement {
  const { logId } = useEditor();
  const summary = useLogSummary(logId);
  const logs = useLogSummaries();
  const shiftWasChosen = useView((view) => view.shiftWasChosen);
  const slot = useForm(
    useShallow(({ date, site, shift, crew, minerals }) =>
      crew.length + minerals.length === 0 ? { date, site, shift } : undefined,
    ),
  );
  const isNew = !summary || isFirstDraft(summary);
  const precedent = useMemo(
    () => (slot && isNew ? findPrecedent(worthCopying(logs), slot, shiftWasChosen || slot.shift !== 'day') : undefined),
    [logs, slot, isNew, shiftWasChosen],
  );
  return precedent ? <Offer {...precedent} changesShift={precedent.shift !== slot?.shift} /> : otherwise;
}

function Offer({
  source,
  recent,
  shift,
  changesShift,
}: ShiftPrecedent<LogSummary> & { changesShift: boolean }): ReactElement {
  const { logs, schedule, roster, newId } = useAccount();
  const editor = useEditor();
  const kind = shiftName({ shift });

  async function start(): Promise<void> {
    const [last, ...earlier] = await logs.readFiled(recent.map(({ id }) => id));
    const planned = await schedule.load([editor.form()?.date ?? source.date]);
    if (!last) throw new Error('That log cannot be read on this phone. Add the crew from the roster instead.');

    const before = editor.form();
    if (!before || before.crew.length + before.minerals.length > 0) return;
    const after = startFrom(before, [last, ...earlier], { shift, roster: roster.state.getState(), planned, newId });
    editor.edit(() => after);
    const message = `Last shift copied${changesShift ? `. This is now the ${kind}` : ''}`;
    offerUndo(editor, message, (form) => undoStart(form, before, after));
  }

  return (
    <Card>
      <Button icon="repeat" label="Start from last shift" onPress={() => void start().catch(showFailure)} />
      <Text variant="detail" ink="secondary">
        {changesShift && <Text variant="strong" ink="accent">{`Makes this the ${kind}. `}</Text>}
        Copies the {recent.length > 1 ? 'usual ' : ''}crew and mineral names of {siteName(source)}, as of{' '}
        {dayAndShift(source)}.{shift !== source.shift && ' You set the times.'}
      </Text>
    </Card>
  );
}
