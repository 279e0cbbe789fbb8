import { useCallback, useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import type { StoredAttachment } from '../../../rules/log/dailyLog';
import { useOpenedMedia } from '../../../state/media';
import { RADIUS, themed, usePalette } from '../../../theme';
import { AudioPlayer } from './AudioPlayer';
import { VideoPlayer } from './VideoPlayer';

type Props = { attachment: StoredAttachment; autoPlay?: boolean };

/** Shows or plays an attachment, downloading it first if only the server has it. */
export function MediaPlayer({ attachment, autoPlay }: Props): ReactElement {
  const styles = useStyles();
  const { secondary } = usePalette();
  const { height } = useWindowDimensions();
  const { uri, problem, receivedShare, retry } = useOpenedMedia(attachment);
  const [unplayable, setUnplayable] = useState(false);
  const onUnplayable = useCallback(() => setUnplayable(true), []);

  if (problem) {
    return (
      <Notice tone="warning" title="Not on this phone" message={problem}>
        <Button label="Try again" variant="secondary" onPress={retry} />
      </Notice>
    );
  }
  if (unplayable) {
    return <Notice tone="warning" title="This phone cannot open the file" message="It stays attached to the issue." />;
  }
  if (receivedShare !== undefined) {
    return (
      <Notice icon="cloud-download" title="Downloading…">
        <ProgressBar label="Downloading" share={receivedShare} />
      </Notice>
    );
  }
  if (!uri) return <ActivityIndicator aria-label="Opening" color={secondary} />;

  if (attachment.kind === 'audio') {
    return (
      <AudioPlayer uri={uri} durationSec={attachment.durationSec} autoPlay={autoPlay} onUnplayable={onUnplayable} />
    );
  }
  return (
    <View style={[styles.stage, { height: height * 0.55 }]}>
      {attachment.kind === 'video' ? (
        <VideoPlayer uri={uri} onUnplayable={onUnplayable} />
      ) : (
        <Image
          alt="The photo"
          aria-label="The photo"
          source={{ uri }}
          resizeMode="contain"
          onError={onUnplayable}
          style={styles.photo}
        />
      )}
    </View>
  );
}

const useStyles = themed(({ field }) => ({
  stage: { backgroundColor: field, borderRadius: RADIUS.field, overflow: 'hidden' },
  photo: { flex: 1 },
}));
