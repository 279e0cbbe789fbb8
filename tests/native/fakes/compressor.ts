import { requireSpace } from './disk';
import { movieAt, writeMovie } from './movies';
import { isIos, nativeCall, phone } from './phone';

// react-native-compressor. Its output names a place, as it does for any video that had one.

if (phone.inExpoGo) throw new Error("The package 'react-native-compressor' doesn't seem to be linked.");

/** iOS encodes the sound anew. Android copies the camera's track, at up to this rate. */
const AUDIO_BITS_PER_SECOND = isIos ? 128_000 : 320_000;

export const Video = {
  compress: nativeCall(async (uri, { compressionMethod, bitrate, maxSize = 640, getCancellationId }, onProgress) => {
    getCancellationId('job');
    const { seconds: whole } = movieAt(uri);
    const seconds = (await phone.encoder(onProgress)) ?? whole;
    const videoRate = compressionMethod === 'manual' ? bitrate : 900_000;
    const sizeBytes = Math.round((seconds * (videoRate + AUDIO_BITS_PER_SECOND)) / 8);
    requireSpace(sizeBytes);
    return writeMovie(isIos ? '../tmp' : '.', '.mp4', { seconds, sizeBytes, codec: 'h264', longSide: maxSize });
  }),
  cancelCompression: () => void (phone.cancelledEncodings += 1),
};
