import type { ReactElement } from 'react';

import { showFailure, showToast } from '../../components/overlay/toasts';
import { Pill } from '../../components/Pill';
import { copiedWeek } from '../../rules/people/rota';
import { daysAfter } from '../../rules/values/calendar';
import { useAccount } from '../../state/account';
import { plural } from '../../utils/plural';

/** Fills the empty days of a week from the week before it. */
export function CopyLastWeek({ days }: { days: readonly string[] }): ReactElement {
  const { schedule, roster } = useAccount();

  async function copy(): Promise<void> {
    const lastWeek = await schedule.load(days.map((day) => daysAfter(day, -7)));
    const { copies, kept } = copiedWeek(lastWeek, await schedule.load(days), roster.state.getState());
    if (copies.length === 0) {
      const why = kept > 0 ? 'those days are planned already' : 'the week before has no shifts';
      return showToast(`Nothing to copy: ${why}`, { tone: 'info' });
    }
    await schedule.set(copies);
    showToast(`${plural(copies.length, 'shift')} copied${kept > 0 ? `, ${kept} kept as planned` : ''}`, {
      action: { label: 'Undo', onPress: () => void schedule.clear(copies).catch(showFailure) },
    });
  }

  return <Pill icon="copy-outline" label="Copy last week" onPress={() => void copy().catch(showFailure)} />;
}
