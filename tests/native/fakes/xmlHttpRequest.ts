import { jest } from '@jest/globals';

/** iOS ignores a file part's own type, and goes by the extension. */
const APPLE_TYPES = {
  jpg: 'image/jpeg',
  mp4: 'video/mp4',
  mov: 'video/quicktime',
  m4a: 'audio/x-m4a',
  aac: 'audio/aac',
};

function encode(body) {
  if (!(body instanceof FormData)) return { body: Buffer.from(body ?? '') };
  const parts = body.getParts();
  const { fieldName, uri, name } = parts.pop();
  const fields = Object.fromEntries(parts.map((part) => [part.fieldName, part.string]));
  const mimeType = APPLE_TYPES[uri.split('.').at(-1)];
  return jest.requireActual('./multipart').multipart(fields, { fieldName, uri, fileName: name, mimeType });
}

/** As much of React Native's as axios uses. It has no timeout unless it is given one. */
export class FakeXMLHttpRequest {
  onloadend = null;
  timeout = 0;
  upload = new EventTarget();
  #request = { headers: {} };
  #replyHeaders = {};
  #aborted = false;

  open(method, url) {
    Object.assign(this.#request, { method, url });
  }

  setRequestHeader(name, value) {
    this.#request.headers[name] = value;
  }

  addEventListener() {}

  removeEventListener() {}

  getAllResponseHeaders() {
    return Object.entries(this.#replyHeaders)
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
  }

  abort() {
    this.#aborted = true;
  }

  send(body) {
    // Looked up now, so that the request belongs to the current launch.
    const { overNetwork } = jest.requireActual('./network');
    const form = encode(body);
    const headers = { ...this.#request.headers, ...form.headers };
    const total = form.body.length;
    overNetwork({ ...this.#request, headers, body: form.body, timeoutMs: this.timeout }).then(
      (reply) => {
        if (this.#aborted) return;
        this.upload.dispatchEvent(
          Object.assign(new Event('progress'), { lengthComputable: true, loaded: total, total }),
        );
        this.#replyHeaders = reply.headers;
        Object.assign(this, { status: reply.status, responseText: reply.body.toString() });
        this.onloadend?.();
      },
      (error) => {
        if (this.#aborted) return;
        // The system's reason is in the text, and not on the event.
        this.responseText = error.message;
        this[error.code === 'TIMEOUT' ? 'ontimeout' : 'onerror']?.({});
      },
    );
  }
}
