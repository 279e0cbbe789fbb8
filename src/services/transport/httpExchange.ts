import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { HttpReply, JsonExchange } from '../../types/transport';

type Call = Omit<JsonExchange, 'method' | 'body'>;

export function replyOf({ status, headers }: { status: number; headers: object }, body: string): HttpReply {
  const named = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), String(value)] as const);
  return { status, headers: Object.fromEntries(named), body };
}

/** Bodies pass untouched both ways, and every status is an answer. */
export function exchange<Body>(
  { url, headers, signal, onProgress }: Call,
  request: Pick<AxiosRequestConfig, 'method' | 'data' | 'responseType'>,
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

export async function sendJson({ method, body, ...call }: JsonExchange): Promise<HttpReply> {
  const headers = body === undefined ? call.headers : { 'content-type': 'application/json', ...call.headers };
  const response = await exchange<string>({ ...call, headers }, { method, data: body, responseType: 'text' });
  return replyOf(response, response.data);
}
