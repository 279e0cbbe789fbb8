import { bytesAt, cacheFile, requireSpace } from './disk';
import { codedError, isIos, nativeCall, phone } from './phone';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

function heldUntilReleased(native) {
  phone.heldImages += 1;
  return Object.assign(native, { release: () => (phone.heldImages -= 1) });
}

/** Both systems turn a picture upright as they load it, and save its pixels alone. */
function load(uri) {
  const { width, height, onItsSide, bits } = JSON.parse(bytesAt(uri).toString());
  if (isIos && bits === 10) throw codedError('ERR_IMAGE_CONTEXT_LOST');
  return onItsSide ? { width: height, height: width } : { width, height };
}

export const ImageManipulator = {
  manipulate(uri) {
    let resizedTo;
    const context = heldUntilReleased({
      resize(size) {
        resizedTo = size;
        return context;
      },
      renderAsync: nativeCall(() => {
        const size = { ...load(uri), ...resizedTo };
        const saveAsync = nativeCall(({ format }) => {
          requireSpace(1);
          return { ...size, uri: cacheFile('ImageManipulator', '.jpg', JSON.stringify({ format, ...size })) };
        });
        return heldUntilReleased({ ...size, saveAsync });
      }),
    });
    return context;
  },
};
