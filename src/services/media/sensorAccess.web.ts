import { AccessDenied, type Sensor } from './captured';

// Asking turns the camera on for a moment, so a yes is remembered.
let cameraAllowed = false;

/** Only a refusal counts: a computer without a camera can still choose a file. */
export async function requireAccess(sensor: Sensor): Promise<void> {
  if (sensor === 'camera' && cameraAllowed) return;
  const refused = await navigator.mediaDevices.getUserMedia({ [sensor === 'camera' ? 'video' : 'audio']: true }).then(
    (stream) => stream.getTracks().forEach((track) => track.stop()),
    (error: DOMException) => error.name === 'NotAllowedError',
  );
  if (refused) throw new AccessDenied(sensor);
  if (sensor === 'camera') cameraAllowed = true;
}

/** A page cannot open the browser's settings. */
export async function openAccessSettings(sensor: Sensor): Promise<{ directions?: string }> {
  return {
    directions: `Tap the icon beside this page's address, open the site's permissions and allow the ${sensor}. Then try again.`,
  };
}
