import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../../components/Button';
import { askToConfirm } from '../../../../components/overlay/dialogs';
import { showFailure, showToast } from '../../../../components/overlay/toasts';
import { useAccount } from '../../../../state/account';
import { useLogSummary } from '../../../../state/logs';
import { useEditor } from '../editorContext';

export function DeleteLogButton(): ReactElement | null {
  const navigation = useNavigation();
  const { logs } = useAccount();
  const { logId } = useEditor();
  const summary = useLogSummary(logId);
  if (!summary) return null;
  const wasSubmitted = summary.status !== 'draft' || summary.revision > 1;

  async function deleteLog(): Promise<void> {
    const confirmed = await askToConfirm({
      title: 'Delete this log?',
      message: wasSubmitted
        ? 'Its entries, photos, videos and recordings go from this phone and from the server, and emailed links stop working. It still counts as a submission.'
        : 'Its entries, photos, videos and recordings go with it. This cannot be undone.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (!confirmed) return;
    navigation.goBack();
    await logs.remove(logId);
    showToast('Log deleted');
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label="Delete log"
      onPress={() => void deleteLog().catch(showFailure)}
    />
  );
}
