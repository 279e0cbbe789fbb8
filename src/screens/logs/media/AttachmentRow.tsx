import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip, type ChipProps } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { askToConfirm } from '../../../components/overlay/dialogs';
import { showFailure } from '../../../components/overlay/toasts';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import type { UploadProgress } from '../../../outbox/outboxEntries';
import type { StoredAttachment } from '../../../rules/log/dailyLog';
import { LIMITS } from '../../../rules/values/limits';
import { useAccount } from '../../../state/account';
import { useIsInWaitingEmail } from '../../../state/emails';
import { useLogSummary } from '../../../state/logs';
import { useLocalUri } from '../../../state/media';
import { useUploadState } from '../../../state/outbox';
import { RADIUS, SPACE } from '../../../theme';
import { formatBytes } from '../../../utils/formatBytes';
import { formatSeconds } from '../../../utils/formatSeconds';
import { MediaPlayer } from './MediaPlayer';

const PREVIEW_SIZE = 56;
const LOST_CHIP: ChipProps = { label: 'Lost by the server', tone: 'danger', icon: 'alert-circle' };

/** `name` tells it from the other attachments: "Photo 2". */
type Props = { logId: string; attachment: StoredAttachment; name: string };

export function AttachmentRow({ logId, attachment, name }: Props): ReactElement {
  const { logs } = useAccount();
  const isInWaitingEmail = useIsInWaitingEmail(attachment.id);
  const [isOpen, setOpen] = useState(false);
  const localUri = useLocalUri(attachment, isOpen);
  const progress = useUploadState(attachment);
  const isLost = useLogSummary(logId)?.lostFiles?.includes(attachment.id);
  const upload = isLost ? LOST_CHIP : uploadChip(attachment, progress);
  const { kind, durationSec, sizeBytes } = attachment;
  const measures = [durationSec && formatSeconds(durationSec), formatBytes(sizeBytes)].filter(Boolean).join(' · ');

  async function remove(): Promise<void> {
    const message = removalWarning(attachment, progress.state === 'done', isInWaitingEmail);
    const question = { title: `Remove ${name}?`, message };
    if (await askToConfirm({ ...question, confirmLabel: 'Remove', danger: true }))
      await logs.detach(logId, attachment.id);
  }

  return (
    <Row>
      <Tappable
        aria-label={`${kind === 'photo' ? 'View' : 'Play'} ${name}, ${measures}, ${upload.label}`}
        onPress={() => setOpen(true)}
        style={styles.opener}
      >
        {kind === 'photo' && localUri ? (
          <Image aria-hidden source={{ uri: localUri }} resizeMethod="resize" style={styles.preview} />
        ) : (
          <IconTile icon={({ photo: 'image', video: 'videocam', audio: 'play' } as const)[kind]} size={PREVIEW_SIZE} />
        )}
        <View style={styles.words}>
          <Row wrap>
            <Text variant="strong">{name}</Text>
            <Text variant="caption" ink="secondary">
              {measures}
            </Text>
          </Row>
          <Chip {...upload} />
        </View>
      </Tappable>
      <IconButton icon="trash-outline" label={`Remove ${name}`} onPress={() => void remove().catch(showFailure)} />
      <Sheet
        title={name}
        subtitle={measures}
        visible={isOpen}
        onClose={() => setOpen(false)}
        footer={<Button label="Done" onPress={() => setOpen(false)} />}
      >
        <MediaPlayer attachment={attachment} autoPlay />
      </Sheet>
    </Row>
  );
}

/** Another phone may have emailed it, so any file on the server counts as perhaps emailed. */
function removalWarning({ kind }: StoredAttachment, isOnServer: boolean, isInWaitingEmail: boolean): string {
  const remains = kind === 'photo' ? 'the office’s copy and its link remain' : 'the office’s link to it remains';
  return [
    'It leaves this issue, and cannot be brought back.',
    isOnServer && `If it has been emailed, ${remains}. A link lasts ${LIMITS.linkDays} days.`,
    isInWaitingEmail && 'A draft’s email that waits in the Outbox still has it.',
  ]
    .filter(Boolean)
    .join(' ');
}

function uploadChip({ omitted }: StoredAttachment, { state, sentShare }: UploadProgress): ChipProps {
  if (omitted) return { label: 'Left out', tone: 'neutral', icon: 'remove-circle' };
  const chips: Record<typeof state, ChipProps> = {
    pending: { label: 'Upload pending', tone: 'warning', icon: 'time' },
    uploading: { label: `Uploading ${Math.round(sentShare * 100)}%`, tone: 'info', icon: 'cloud-upload' },
    done: { label: 'Upload done', tone: 'success', icon: 'checkmark-circle' },
    error: { label: 'Upload error', tone: 'danger', icon: 'alert-circle' },
  };
  return chips[state];
}

const styles = StyleSheet.create({
  opener: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACE.md },
  preview: { borderRadius: RADIUS.card, height: PREVIEW_SIZE, width: PREVIEW_SIZE },
  words: { alignItems: 'flex-start', flex: 1, gap: SPACE.xs },
});
