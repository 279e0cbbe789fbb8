import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { findRow } from '../../../rules/form/rowEditing';
import { MEDIA_KIND_NAMES } from '../../../rules/log/vocabulary';
import { LIMITS } from '../../../rules/values/limits';
import { useLogForm } from '../../../state/logs';
import { requireAccess, type PickSource } from '../../../state/media';
import { SPACE } from '../../../theme';
import { AttachmentRow } from './AttachmentRow';
import { explainCaptureFailure } from './explainCaptureFailure';
import { RecorderSheet } from './RecorderSheet';
import { useCapture } from './useCapture';
import { WaitingVideos } from './WaitingVideos';

type Props = { logId: string; issueId: string };

export function IssueMedia({ logId, issueId }: Props): ReactElement {
  const attachments = useLogForm(logId, (form) => findRow(form, 'issues', issueId)?.attachments) ?? [];
  const { addTo, busyWith } = useCapture(logId);
  const [recorderOpen, setRecorderOpen] = useState(false);

  const pickButton = (source: PickSource, label: string, icon: IconName): ReactElement => (
    <Button
      variant="dashed"
      style={styles.half}
      label={label}
      icon={icon}
      busy={busyWith === source}
      onPress={() => void addTo(issueId, source)}
    />
  );

  function openRecorder(): void {
    requireAccess('microphone').then(() => setRecorderOpen(true), explainCaptureFailure);
  }

  return (
    <View style={styles.media}>
      {attachments.map((attachment, position) => {
        const number = attachments.slice(0, position + 1).filter(({ kind }) => kind === attachment.kind).length;
        const name = `${MEDIA_KIND_NAMES[attachment.kind]} ${number}`;
        return <AttachmentRow key={attachment.id} logId={logId} attachment={attachment} name={name} />;
      })}
      <WaitingVideos issueId={issueId} />
      {attachments.length < LIMITS.attachmentsPerIssue ? (
        <Row wrap>
          {pickButton('camera', 'Photo', 'camera')}
          {pickButton('library', 'Library', 'images')}
          {pickButton('video', 'Video', 'videocam')}
          <Button variant="dashed" style={styles.half} label="Audio" icon="mic" onPress={openRecorder} />
        </Row>
      ) : (
        <Text variant="detail" ink="secondary">
          An issue can have at most {LIMITS.attachmentsPerIssue} attachments. Remove one, or add another issue.
        </Text>
      )}
      {recorderOpen && <RecorderSheet logId={logId} issueId={issueId} onClose={() => setRecorderOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ media: { gap: SPACE.sm }, half: { flexGrow: 1, minWidth: '48%' } });
