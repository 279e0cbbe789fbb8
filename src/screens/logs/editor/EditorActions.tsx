import { useRoute, type RouteProp } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { hideToast, showFailure, showToast } from '../../../components/overlay/toasts';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../state/account';
import { useLogSummary } from '../../../state/logs';
import { SPACE } from '../../../theme';
import type { StackParams } from '../../../types/routes';
import { ExportSheet } from '../export/ExportSheet';
import { DiscardChanges } from './DiscardChanges';
import { useEditor } from './editorContext';
import { EmailSheet } from './sending/EmailSheet';
import { SubmitSheet } from './sending/SubmitSheet';
import { useCramped } from './useCramped';

type SheetName = 'submit' | 'email' | 'export';

export const EditorActions = memo(function EditorActions(): ReactElement {
  const { logs } = useAccount();
  const { logId } = useEditor();
  const summary = useLogSummary(logId);
  const { params } = useRoute<RouteProp<StackParams, 'LogEditor'>>();
  const [sheet, setSheet] = useState<SheetName | undefined>(params.sheet);
  const isCramped = useCramped();
  const close = (): void => setSheet(undefined);
  const isSent = summary?.status === 'queued' || summary?.status === 'submitted';
  const sayUnchanged = (): void => showToast('Nothing has changed since you submitted this log.', { tone: 'info' });

  function open(name: SheetName): void {
    Keyboard.dismiss();
    hideToast();
    setSheet(name);
  }

  async function saveDraft(): Promise<void> {
    Keyboard.dismiss();
    await logs.save(logId);
    if (isSent) sayUnchanged();
    else if (summary) showToast('Draft saved');
    else showToast('Nothing to save yet', { tone: 'info' });
  }

  return (
    <Row wrap>
      {!isCramped && <DiscardChanges />}
      {!isCramped && (
        <Row wrap gap={0} style={styles.lesser}>
          <LesserAction icon="save-outline" label="Save draft" onPress={() => void saveDraft().catch(showFailure)} />
          <LesserAction icon="mail-outline" label="Email" onPress={() => open('email')} />
          <LesserAction icon="share-outline" label="Export" onPress={() => open('export')} />
        </Row>
      )}
      <Button
        label="Submit"
        variant={isSent ? 'secondary' : 'primary'}
        onPress={isSent ? sayUnchanged : () => open('submit')}
        style={styles.submit}
      />
      {sheet === 'submit' && <SubmitSheet onClose={close} />}
      {sheet === 'email' && <EmailSheet onClose={close} />}
      <ExportSheet logId={logId} visible={sheet === 'export'} onClose={close} />
    </Row>
  );
});

function LesserAction({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={22} ink="text" />
      <Text variant="caption" ink="secondary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  lesser: { flexGrow: 2 },
  action: { alignItems: 'center', flexGrow: 1, gap: 2, justifyContent: 'center', paddingHorizontal: SPACE.xs },
  submit: { flexGrow: 3 },
});
