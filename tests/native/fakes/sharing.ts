import { bytesAt } from './disk';
import { isIos, nativeCall, phone } from './phone';

/** On iOS it never settles if the user picks an app and then backs out. */
export const shareAsync = nativeCall(async (uri, options) => {
  phone.shared.push({ ...options, name: decodeURIComponent(uri.split('/').at(-1)), bytes: bytesAt(uri) });
  if (isIos && phone.outlet === 'cancelled') await new Promise(() => {});
});
