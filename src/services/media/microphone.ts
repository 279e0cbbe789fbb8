import { Audio } from 'expo-av';

import { aacSeconds } from './aacFile';
import type { OpenMicrophone } from './captured';
import { discardFile } from './localFiles';

// A bare AAC stream plays up to wherever a kill cut it, while an .m4a is unreadable until it is closed.
// Ten minutes of speech at this rate are under 4 MB.
const SPEECH = { extension: '.aac', sampleRate: 44_100, numberOfChannels: 1, bitRate: 48_000 };

const OPTIONS: Audio.RecordingOptions = {
  android: { ...SPEECH, outputFormat: Audio.AndroidOutputFormat.AAC_ADTS, audioEncoder: Audio.AndroidAudioEncoder.AAC },
  ios: { ...SPEECH, outputFormat: Audio.IOSOutputFormat.MPEG4AAC, audioQuality: Audio.IOSAudioQuality.MEDIUM },
  web: {},
};

export async function openMicrophone(): Promise<OpenMicrophone> {
  await Audio.setAudioModeAsync({ allowsRecordingIOS: true, playsInSilentModeIOS: true });
  const { recording } = await Audio.Recording.createAsync(OPTIONS);
  const uri = recording.getURI()!;

  return {
    async read() {
      const { isRecording, durationMillis } = await recording.getStatusAsync();
      return { live: isRecording, seconds: durationMillis / 1000 };
    },
    async close() {
      // Android fails a stop that comes before any sound, and in the same way one that follows a full disk.
      const hasSound = await recording.stopAndUnloadAsync().then(
        () => true,
        async () => (await aacSeconds(uri)) > 0,
      );
      if (hasSound) return { uri, mimeType: 'audio/aac' };
      await discardFile(uri);
      return undefined;
    },
  };
}
