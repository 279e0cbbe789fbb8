import { writeFileSync } from 'node:fs';

import { bytesAt, cacheFile, pathOf } from './disk';
import { permissionRequest } from './imagePicker';
import { codedError, isIos, nativeCall, phone } from './phone';

// A test moves a recording on through `phone.recorder`: its `seconds`, and `live`, which a call turns off on iOS.

const createRecording = nativeCall((options) => {
  if (!phone.granted.microphone) throw codedError('E_MISSING_PERMISSION');
  if (phone.recorder) throw new Error('Only one Recording object can be prepared at a given time.');
  const { allowsRecordingIOS, playsInSilentModeIOS } = phone.audioMode;
  if (isIos && !(allowsRecordingIOS && playsInSilentModeIOS)) throw codedError('E_AUDIO_AUDIOMODE');

  const aac = isIos
    ? options?.ios.outputFormat === Audio.IOSOutputFormat.MPEG4AAC
    : options?.android.outputFormat === Audio.AndroidOutputFormat.MPEG_4 &&
      options.android.audioEncoder === Audio.AndroidAudioEncoder.AAC;
  const uri = cacheFile('Audio', aac ? '.m4a' : '.3gp', 'unplayable until stopped');
  const recorder = (phone.recorder = { seconds: 0, live: true });
  const status = () => ({
    isRecording: recorder.live,
    durationMillis: isIos && !recorder.live ? 0 : recorder.seconds * 1000,
  });

  const stopAndUnloadAsync = nativeCall(() => {
    if (phone.recorder !== recorder) throw new Error('Cannot unload a Recording that has already been unloaded.');
    phone.recorder = undefined;
    recorder.live = false;
    if (!isIos && recorder.seconds === 0) throw codedError('E_AUDIO_NODATA');
    writeFileSync(pathOf(uri), JSON.stringify({ codec: aac ? 'aac' : 'amr', seconds: recorder.seconds }));
    return status();
  });
  return { recording: { getURI: () => uri, getStatusAsync: nativeCall(status), stopAndUnloadAsync } };
});

const createSound = nativeCall(({ uri }, { shouldPlay }, report) => {
  const { allowsRecordingIOS, playsInSilentModeIOS } = phone.audioMode;
  const audible = shouldPlay && (!isIos || (playsInSilentModeIOS && !allowsRecordingIOS));
  const sound = { ...JSON.parse(bytesAt(uri).toString()), audible, loaded: true, report };
  phone.sounds.push(sound);
  return { sound: { unloadAsync: nativeCall(() => void (sound.loaded = false)) } };
});

export const Audio = {
  AndroidOutputFormat: { MPEG_4: 2 },
  AndroidAudioEncoder: { AAC: 3 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  IOSAudioQuality: { MEDIUM: 0x40 },
  requestPermissionsAsync: permissionRequest('microphone'),
  setAudioModeAsync: nativeCall((mode) => void Object.assign(phone.audioMode, mode)),
  Recording: { createAsync: createRecording },
  Sound: { createAsync: createSound },
};

export const ResizeMode = { CONTAIN: 'contain' };
export const Video = 'Video';
