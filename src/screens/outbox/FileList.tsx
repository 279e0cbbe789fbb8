import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { FileProgress, UploadState } from '../../outbox/outboxEntries';
import { SPACE, themed, type Tone } from '../../theme';
import { formatBytes } from '../../utils/formatBytes';
import { plural } from '../../utils/plural';

const SHOWN_AT_FIRST = 5;

const LOOKS: Record<UploadState, { word: string; icon: IconName; tone: Tone }> = {
  pending: { word: 'Pending', icon: 'ellipse-outline', tone: 'neutral' },
  uploading: { word: 'Uploading', icon: 'arrow-up-circle', tone: 'info' },
  done: { word: 'Done', icon: 'checkmark-circle', tone: 'success' },
  error: { word: 'Error', icon: 'alert-circle', tone: 'danger' },
};

function FileRow({ name, attachment, state, sentShare }: FileProgress): ReactElement {
  const styles = useStyles();
  const { word, icon, tone } = LOOKS[state];
  // The last byte may have left the phone long before the server has it.
  const underWay = sentShare < 1 ? `${word} ${Math.floor(sentShare * 100)}%` : `${word}, not yet confirmed`;
  const progress = state === 'uploading' ? underWay : word;
  return (
    <Row>
      <Icon name={icon} ink={tone} />
      <View style={styles.file}>
        <Text variant="detail">{name}</Text>
        <Text variant="caption" ink={tone}>{`${progress} · ${formatBytes(attachment.sizeBytes)}`}</Text>
        {state === 'uploading' && <ProgressBar label={name} share={sentShare} tone="info" />}
      </View>
    </Row>
  );
}

/** A long list starts folded, but never hides a file that is moving or in trouble. */
export function FileList({ files }: { files: readonly FileProgress[] }): ReactElement {
  const styles = useStyles();
  const [unfolded, setUnfolded] = useState(false);
  const shown = files.filter(
    ({ state }, position) => unfolded || position < SHOWN_AT_FIRST || state === 'uploading' || state === 'error',
  );
  const done = files.filter((file) => file.state === 'done').length;
  return (
    <View style={styles.list}>
      <Text variant="label" ink="secondary">{`${done} of ${plural(files.length, 'file')} uploaded`}</Text>
      {shown.map((file) => (
        <FileRow key={file.attachment.id} {...file} />
      ))}
      {shown.length < files.length && (
        <Button label={`Show all ${files.length} files`} variant="quiet" onPress={() => setUnfolded(true)} />
      )}
    </View>
  );
}

const useStyles = themed(({ hairline }) => ({
  list: { borderTopColor: hairline, borderTopWidth: 1, gap: SPACE.sm, paddingTop: SPACE.md },
  file: { flex: 1, gap: 2 },
}));
