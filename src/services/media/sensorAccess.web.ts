import { AccessDenied, type Sensor } from './captured';

/** Only a refusal counts: a computer without a camera can still choose a file. */
export async function requireAccess(sensor: Sensor): Promise<void> {
  const refused = await navigator.mediaDevices
    .getUserMedia(sensor === 'camera' ? { video: true } : { audio: true })
    .then(
      (stream) => stream.getTracks().forEach((track) => track.stop()),
      (error: DOMException) => error.name === 'NotAllowedError',
    );
  if (refused) throw new AccessDenied(sensor);
}

/** A page cannot open the browser's settings. */
export async function openAccessSettings(sensor: Sensor): Promise<{ directions?: string }> {
  return {
    directions: `Tap the icon beside this page's address, open the site's permissions and allow the ${sensor}. Then try again.`,
  };
}
