import { askToConfirm, tell } from '../../../components/overlay/dialogs';
import { showFailure } from '../../../components/overlay/toasts';
import { AccessDenied, openAccessSettings } from '../../../state/media';
import { messageOf } from '../../../utils/messageOf';

const DENIALS = {
  camera: { title: 'Camera access is off', need: 'Photos and videos of an issue need the camera.' },
  microphone: {
    title: 'Microphone access is off',
    need: 'Audio clips, and the sound of a video, need the microphone.',
  },
};

/** A dialog, not a toast: someone who misses it would leave the site believing the evidence is in the log. */
export async function explainCaptureFailure(failure: unknown): Promise<void> {
  if (!(failure instanceof AccessDenied)) return tell('That could not be saved', messageOf(failure));

  const { title, need } = DENIALS[failure.sensor];
  const message = `${need} Allow it in settings. The rest of the log works without it.`;
  if (!(await askToConfirm({ title, message, confirmLabel: 'Open settings', cancelLabel: 'Not now' }))) return;
  const opened = await openAccessSettings(failure.sensor).catch(showFailure);
  if (opened?.directions) await tell(`Allow the ${failure.sensor}`, opened.directions);
}
