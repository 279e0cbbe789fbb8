import { nativeCall, phone } from './phone';

export const activateKeepAwakeAsync = nativeCall((tag) => void phone.keptAwakeBy.add(tag));
export const deactivateKeepAwake = nativeCall((tag) => void phone.keptAwakeBy.delete(tag));
