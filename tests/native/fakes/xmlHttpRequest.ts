import { jest } from '@jest/globals';

/** As much of React Native's as axios uses for text. */
export class FakeXMLHttpRequest {
  onloadend = null;
  upload = { addEventListener() {}, removeEventListener() {} };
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
    overNetwork({ ...this.#request, body: Buffer.from(body ?? '') }).then(
      (reply) => {
        if (this.#aborted) return;
        this.#replyHeaders = reply.headers;
        Object.assign(this, { status: reply.status, responseText: reply.body.toString() });
        this.onloadend?.();
      },
      (error) => !this.#aborted && this.onerror?.(error),
    );
  }
}
