import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { showFailure } from '../../../../components/overlay/toasts';
import { Text } from '../../../../components/Text';
import { findPrecedent, startFrom, undoStart, type ShiftPrecedent } from '../../../../rules/form/lastShift';
import { useAccount } from '../../../../state/account';
import { useLogSummaries, useLogSummary, type LogSummary } from '../../../../state/logs';
import { dayAndShift, shiftName, siteName } from '../../logNames';
import { useEditor, useForm, useView } from '../editorContext';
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
  const isNew = !summary || (summary.status === 'draft' && summary.revision === 1);
  if (!slot || !isNew) return otherwise;

  const worthCopying = logs.filter((log) => log.id !== logId && log.crewCount + log.minerals.length > 0);
  const precedent = findPrecedent(worthCopying, slot, shiftWasChosen || slot.shift !== 'day');
  return precedent ? <Offer {...precedent} /> : otherwise;
}

function Offer({ source, shift }: ShiftPrecedent<LogSummary>): ReactElement {
  const { logs, schedule, roster, newId } = useAccount();
  const editor = useEditor();

  async function start(): Promise<void> {
    const last = await logs.read(source.id);
    const planned = await schedule.load([editor.form()?.date ?? source.date]);
    if (!last) throw new Error('That log cannot be read on this phone. Add the crew from the roster instead.');

    const before = editor.form();
    if (!before || before.crew.length + before.minerals.length > 0) return;
    const after = startFrom(before, last, { shift, roster: roster.state.getState(), planned, newId });
    editor.edit(() => after);
    offerUndo(editor, 'Last shift copied', (form) => undoStart(form, before, after));
  }

  return (
    <Card>
      <Button icon="repeat" label="Start from last shift" onPress={() => void start().catch(showFailure)} />
      <Text variant="detail" ink="secondary">
        Copies the crew and mineral names of {siteName(source)}, {dayAndShift(source)}
        {shift === source.shift ? '.' : `, into this ${shiftName({ shift })}. You set the times.`}
      </Text>
    </Card>
  );
}
