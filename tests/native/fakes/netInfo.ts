import { DeviceEventEmitter } from 'react-native';

import { isIos, nativeCall, phone } from './phone';

// Only the native half is faked, so NetInfo's own polling runs unless the app turns it off.

function state() {
  const { isInternetReachable, ...link } = phone.network;
  return isIos ? link : { ...link, isInternetReachable };
}

phone.networkChanged = () => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state());

export default { getCurrentState: nativeCall(state), configure() {}, addListener() {}, removeListeners() {} };
