import type { MediaFolder } from '../../types/mediaFolder';
import type { Transport } from '../../types/transport';
import { readBlob } from '../media/localFiles.web';
import { requireWholeDownload, uriToUpload } from './fileChecks';
import { exchange, replyOf, sendForm, sendJson } from './httpExchange';

export function createTransport(folder: MediaFolder): Transport {
  return {
    send: sendJson,

    async upload(upload) {
      const { fileName, mimeType } = upload;
      // The blob is a handle on the stored file, which the browser streams.
      const blob = await readBlob(await uriToUpload(folder, fileName));
      return sendForm(upload, (form) => form.append('file', blob.slice(0, blob.size, mimeType), fileName));
    },

    async download({ fileName, sizeBytes, ...call }) {
      const response = await exchange<Blob>(call, { method: 'GET', responseType: 'blob' });
      if (response.status !== 200) return replyOf(response, await response.data.text());
      requireWholeDownload(response.data.size, sizeBytes);
      await folder.adopt(URL.createObjectURL(response.data), fileName);
      return replyOf(response, '');
    },
  };
}
