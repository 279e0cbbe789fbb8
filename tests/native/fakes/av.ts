import { writeFileSync } from 'node:fs';

import { bytesAt, cacheFile, pathOf } from './disk';
import { permissionRequest } from './imagePicker';
import { codedError, isIos, nativeCall, phone } from './phone';

// A test moves a recording on through `phone.recorder`: its `seconds`, and `live`, which a call turns off on iOS.

/** An ADTS frame at 44.1 kHz: 1,024 samples in 139 bytes. */
const FRAME = Buffer.concat([Buffer.from([0xff, 0xf1, 0x50, 0x40, 0x11, 0x7f, 0xfc]), Buffer.alloc(132)]);
const FRAMES_PER_SECOND = 44_100 / 1024;

const aacFrames = (seconds) => Buffer.alloc(Math.round(seconds * FRAMES_PER_SECOND) * FRAME.length, FRAME);

function soundAt(uri) {
  const bytes = bytesAt(uri);
  if (!bytes.subarray(0, FRAME.length).equals(FRAME)) throw new Error('The file is not playable');
  return { codec: 'aac', seconds: Math.round(bytes.length / FRAME.length / FRAMES_PER_SECOND) };
}

const createRecording = nativeCall((options) => {
  if (!phone.granted.microphone) throw codedError('E_MISSING_PERMISSION');
  if (phone.recorder) throw new Error('Only one Recording object can be prepared at a given time.');
  const { allowsRecordingIOS, playsInSilentModeIOS } = phone.audioMode;
  if (isIos && !(allowsRecordingIOS && playsInSilentModeIOS)) throw codedError('E_AUDIO_AUDIOMODE');

  // iOS takes the container from the extension.
  const isStream = isIos
    ? options.ios.extension === '.aac' && options.ios.outputFormat === Audio.IOSOutputFormat.MPEG4AAC
    : options.android.outputFormat === Audio.AndroidOutputFormat.AAC_ADTS;
  const uri = cacheFile(isIos ? 'AV' : 'Audio', options[isIos ? 'ios' : 'android'].extension, '');
  let recorded = 0;
  const recorder = (phone.recorder = {
    live: true,
    get seconds() {
      return recorded;
    },
    set seconds(seconds) {
      recorded = seconds;
      writeFileSync(pathOf(uri), isStream ? aacFrames(seconds) : 'unplayable until stopped');
    },
  });
  const status = () => ({
    isRecording: recorder.live,
    durationMillis: isIos && !recorder.live ? 0 : recorder.seconds * 1000,
  });

  const stopAndUnloadAsync = nativeCall(() => {
    if (phone.recorder !== recorder) throw new Error('Cannot unload a Recording that has already been unloaded.');
    phone.recorder = undefined;
    recorder.live = false;
    // Android gives this code for any failed stop, also after minutes of sound.
    if (!isIos && (recorder.seconds === 0 || recorder.hasFailed)) throw codedError('E_AUDIO_NODATA');
    writeFileSync(pathOf(uri), aacFrames(recorder.seconds));
    return status();
  });
  return { recording: { getURI: () => uri, getStatusAsync: nativeCall(status), stopAndUnloadAsync } };
});

const createSound = nativeCall(({ uri }, { shouldPlay }, report) => {
  const { allowsRecordingIOS, playsInSilentModeIOS } = phone.audioMode;
  const audible = shouldPlay && (!isIos || (playsInSilentModeIOS && !allowsRecordingIOS));
  const sound = { ...soundAt(uri), audible, loaded: true, report };
  phone.sounds.push(sound);
  return { sound: { unloadAsync: nativeCall(() => void (sound.loaded = false)) } };
});

export const Audio = {
  AndroidOutputFormat: { MPEG_4: 2, AAC_ADTS: 6 },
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
