/** Any HTTP answer, whatever its status. Header names are in lower case. */
export type HttpReply = { status: number; headers: Partial<Record<string, string>>; body: string };

type Exchange = {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Called whenever bytes move, with the share of the request's body that has gone, from 0 to 1. */
  onProgress(sentShare: number): void;
};

export type JsonExchange = Exchange & {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  body?: string;
  /** How long the caller would bear silence, for a transport on which the caller's timers may not run. */
  patienceMs: number;
};

/** A multipart POST: the fields in order, then the named file of the media folder as `file`. */
export type UploadExchange = Exchange & { fields: Record<string, string>; fileName: string; mimeType: string };

/** A GET whose body becomes the named file of the media folder, only on a 200 of exactly `sizeBytes`. */
export type DownloadExchange = Exchange & { fileName: string; sizeBytes: number };

/** Moves bytes and judges nothing. Each call rejects when no answer comes, or once `signal` aborts. */
export type Transport = {
  send(exchange: JsonExchange): Promise<HttpReply>;
  upload(exchange: UploadExchange): Promise<HttpReply>;
  download(exchange: DownloadExchange): Promise<HttpReply>;
};
