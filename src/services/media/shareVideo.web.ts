import { mediaExtension } from '../../rules/log/mediaTypes';

export async function shareVideo(uri: string, mimeType: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: `Video.${mediaExtension(mimeType)}` }).click();
}
