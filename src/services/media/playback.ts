import { Audio, type AVPlaybackStatus } from 'expo-av';

export type Playback = { stop(): Promise<void> };

type Listener = { onSeconds(seconds: number): void; onEnd(): void };

/** Sound comes from the loudspeaker, not the earpiece, and also with the iPhone's ring switch off. */
export function switchToLoudspeaker(): Promise<void> {
  return Audio.setAudioModeAsync({ allowsRecordingIOS: false, playsInSilentModeIOS: true });
}

export async function startPlayback(uri: string, { onSeconds, onEnd }: Listener): Promise<Playback> {
  await switchToLoudspeaker();
  const report = (status: AVPlaybackStatus): void => {
    if (status.isLoaded ? status.didJustFinish : status.error) onEnd();
    else if (status.isLoaded) onSeconds(status.positionMillis / 1000);
  };
  const { sound } = await Audio.Sound.createAsync({ uri }, { shouldPlay: true }, report, false);
  return { stop: async () => void (await sound.unloadAsync()) };
}
