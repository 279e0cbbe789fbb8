import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { HttpReply, JsonExchange, UploadExchange } from '../../types/transport';

type Call = Omit<JsonExchange, 'method' | 'body' | 'patienceMs'>;

export function replyOf({ status, headers }: { status: number; headers: object }, body: string): HttpReply {
  const named = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), String(value)] as const);
  return { status, headers: Object.fromEntries(named), body };
}

/** Bodies pass untouched both ways, and every status is an answer. */
export function exchange<Body>(
  { url, headers, signal, onProgress }: Call,
  request: Pick<AxiosRequestConfig, 'method' | 'data' | 'responseType' | 'timeout'>,
): Promise<AxiosResponse<Body>> {
  return axios.request<Body>({
    ...request,
    url,
    headers,
    signal,
    transformRequest: [],
    transformResponse: [],
    validateStatus: null,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    onDownloadProgress: ({ progress }) => onProgress(request.responseType === 'blob' ? (progress ?? 0) : 1),
  });
}

/** `timeout` limits the whole call, and is kept by the system. */
export async function sendJson({ method, body, ...call }: JsonExchange, timeout?: number): Promise<HttpReply> {
  const headers = body === undefined ? call.headers : { 'content-type': 'application/json', ...call.headers };
  const response = await exchange<string>({ ...call, headers }, { method, data: body, responseType: 'text', timeout });
  return replyOf(response, response.data);
}

/** Posts the upload's fields, and then the file that `addFile` puts in the form. */
export async function sendForm(
  { fields, ...call }: UploadExchange,
  addFile: (form: FormData) => void,
): Promise<HttpReply> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  addFile(form);
  const response = await exchange<string>(call, { method: 'POST', data: form, responseType: 'text' });
  return replyOf(response, response.data);
}
