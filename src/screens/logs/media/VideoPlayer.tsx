import { ResizeMode, Video } from 'expo-av';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { showFailure } from '../../../components/overlay/toasts';
import { switchToLoudspeaker } from '../../../state/media';

type Props = { uri: string; onUnplayable: () => void };

/** Fills its parent. */
export function VideoPlayer({ uri, onUnplayable }: Props): ReactElement {
  useEffect(() => void switchToLoudspeaker().catch(showFailure), []);
  return (
    <Video
      source={{ uri }}
      shouldPlay
      useNativeControls
      resizeMode={ResizeMode.CONTAIN}
      onError={onUnplayable}
      style={styles.fill}
      videoStyle={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { height: '100%', width: '100%' } });
