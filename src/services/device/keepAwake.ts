import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const held = new Set<string>();
let changes = Promise.resolve();

/** The screen stays on while any reason holds. */
export function setKeepAwake(on: boolean, reason: 'sending' | 'recording' | 'shrinking' = 'sending'): void {
  changes = changes
    .then(async () => {
      if (on === held.has(reason)) return;
      await (on ? activateKeepAwakeAsync(reason) : deactivateKeepAwake(reason));
      held[on ? 'add' : 'delete'](reason);
    })
    // Refused in a background task, a hidden tab and battery-saving mode. The work goes on without it.
    .catch((refusal: unknown) => console.info('The screen cannot be kept on:', refusal));
}
