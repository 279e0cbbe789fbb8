import { StackActions, useNavigation } from '@react-navigation/native';

import { showToast } from '../../../../components/overlay/toasts';
import { useAccount } from '../../../../state/account';
import { useEditor } from '../editorContext';
import { useOneAtATime } from '../useOneAtATime';

/** Submits the open log, and goes on to wherever the outcome leads. */
export function useSubmit(closeSheet: () => void): { submit: () => void; busy: boolean; error?: string } {
  const navigation = useNavigation();
  const { logs } = useAccount();
  const { logId } = useEditor();

  const { run, busy, error } = useOneAtATime(async () => {
    const result = await logs.submit(logId);
    if (result.outcome === 'invalid') throw new Error(result.problems[0]?.message);
    if (result.outcome === 'duplicate') throw new Error('Another log has this site, date and shift.');
    if (result.outcome === 'over_limit') {
      closeSheet();
      return navigation.navigate('Plans', { fromSubmit: true });
    }
    const emailed = result.outcome === 'queued' && result.emailedTo;
    closeSheet();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Logs' }));
    showToast(emailed ? 'Log and email are in the outbox' : 'Log is in the outbox');
  });
  return { submit: run, busy, error };
}
