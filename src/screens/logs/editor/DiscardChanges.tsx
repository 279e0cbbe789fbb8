import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { askToConfirm } from '../../../components/overlay/dialogs';
import { showFailure, showToast } from '../../../components/overlay/toasts';
import { useAccount } from '../../../state/account';
import { useLogSummary } from '../../../state/logs';
import { TARGET } from '../../../theme';
import { useEditor } from './editorContext';
import { withdrawUndo } from './undo';

/** The way back from a change to a log that has been submitted. */
export function DiscardChanges(): ReactElement | null {
  const { logs } = useAccount();
  const { logId } = useEditor();
  const revision = useLogSummary(logId)?.revisionBeneath;
  if (revision === undefined) return null;

  async function discard(): Promise<void> {
    const confirmed = await askToConfirm({
      title: 'Discard your changes?',
      message: `The log goes back to revision ${revision}, as it was submitted. Whatever you have changed or attached since is lost.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    });
    if (!confirmed) return;
    withdrawUndo();
    await logs.discardChanges(logId);
    showToast('Changes discarded');
  }

  return (
    <Button
      variant="quiet"
      icon="arrow-undo-outline"
      label="Discard changes"
      onPress={() => void discard().catch(showFailure)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minHeight: TARGET, paddingVertical: 0, width: '100%' } });
