import { StackActions, useNavigation } from '@react-navigation/native';

import { tell } from '../../../../components/overlay/dialogs';
import { showToast } from '../../../../components/overlay/toasts';
import { defaultSubject } from '../../../../rules/email/email';
import { useAccount } from '../../../../state/account';
import { messageOf } from '../../../../utils/messageOf';
import { useEditor } from '../editorContext';
import { useOneAtATime } from '../useOneAtATime';

/** Submits the open log, emails it where the switch is on, and goes on to wherever the outcome leads. */
export function useSubmit(closeSheet: () => void): { submit: () => void; busy: boolean; error?: string } {
  const navigation = useNavigation();
  const { logs, profile } = useAccount();
  const { logId, form } = useEditor();

  /** A failure here is the email's own: the log is in the outbox already. */
  async function emailIfWanted(): Promise<boolean> {
    const recipients = profile.user().defaultRecipients;
    const log = form();
    if (!log || !profile.preferences().emailOnSubmit || recipients.length === 0) return false;
    try {
      await logs.email(logId, { recipients, subject: defaultSubject(log), attachFiles: true });
      return true;
    } catch (error) {
      void tell('The log will be sent, but not its email', `${messageOf(error)} Then open the log and tap Email.`);
      return false;
    }
  }

  const { run, busy, error } = useOneAtATime(async () => {
    const result = await logs.submit(logId);
    if (result.outcome === 'invalid') throw new Error(result.problems[0]?.message);
    if (result.outcome === 'duplicate') throw new Error('Another log has this site, date and shift.');
    if (result.outcome === 'over_limit') {
      closeSheet();
      return navigation.navigate('Plans');
    }
    const emailed = result.outcome === 'queued' && (await emailIfWanted());
    closeSheet();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Logs' }));
    showToast(emailed ? 'Log and email are in the outbox' : 'Log is in the outbox');
  });
  return { submit: run, busy, error };
}
