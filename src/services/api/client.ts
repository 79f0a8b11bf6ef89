import { type AxiosResponse, create, isAxiosError, isCancel } from 'axios';

import { ApiError } from './errors';
import { EtagCache } from './etagCache';
import type { ApiPath, HttpMethod, RequestArguments, ResponseBody } from './types';

const REQUEST_TIMEOUT_MS = 8000;

export interface ApiSettings {
  baseUrl: string;
  /** Called once for each request that finally fails. */
  onRequestFailure?: (error: ApiError) => void;
  /** Called with the body sizes of each request and its reply, as sent on the wire. */
  onBytesTransferred?: (byteCount: number) => void;
}

export interface ApiCredentials {
  token: string | null;
  onUnauthorized: () => void;
  onBlocked: () => void;
}

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
}

const http = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // Flask reads a list as a repeated key, without brackets.
  paramsSerializer: { indexes: null },
  validateStatus: (status) => (status >= 200 && status < 300) || status === 304,
});

let settings: ApiSettings | null = null;
let credentials: ApiCredentials | null = null;
let etagCache = new EtagCache();

export function configureApi(nextSettings: ApiSettings): void {
  settings = nextSettings;
  http.defaults.baseURL = nextSettings.baseUrl;
}

export function setApiCredentials(nextCredentials: ApiCredentials): void {
  credentials = nextCredentials;
  // A new instance, because a reply still in flight writes to the previous one.
  etagCache = new EtagCache();
}

function buildUrl(template: string, { path = {}, query }: UntypedOptions): string {
  const url = template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(path[name])),
  );
  return http.getUri({ url, params: query });
}

function countBytes({ config, headers, data, status }: AxiosResponse): number {
  const sentByteCount = typeof config.data === 'string' ? config.data.length : 0;
  if (status === 304) return sentByteCount;
  // OkHttp removes Content-Length when it decompresses; the decoded size is then an upper bound.
  return sentByteCount + Number(headers['content-length'] ?? JSON.stringify(data ?? '').length);
}

async function sendOnce(method: HttpMethod, template: string, options: UntypedOptions) {
  const url = buildUrl(template, options);
  const cache = method === 'get' ? etagCache : null;
  const cached = cache?.get(url);
  try {
    const response = await http.request<unknown>({
      method,
      url,
      data: options.body,
      signal: options.signal,
      timeout: options.timeoutMs,
      headers: {
        Authorization: credentials?.token ? `Bearer ${credentials.token}` : undefined,
        'If-None-Match': cached?.etag,
      },
    });
    settings?.onBytesTransferred?.(countBytes(response));
    const data = response.status === 304 ? cached?.data : response.data;
    const etag: unknown = response.headers.etag;
    if (typeof etag === 'string') cache?.set(url, { etag, data });
    return data;
  } catch (error) {
    if (!isAxiosError(error) || isCancel(error)) throw error;
    throw new ApiError(method.toUpperCase(), template, error);
  }
}

async function sendRequest(method: HttpMethod, template: string, options: UntypedOptions) {
  const requestCredentials = credentials;
  try {
    return await sendOnce(method, template, options).catch((error: unknown) => {
      const isRetryable = method === 'get' && error instanceof ApiError && !error.isRefusal;
      if (!isRetryable || requestCredentials !== credentials) throw error;
      return sendOnce(method, template, options);
    });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    settings?.onRequestFailure?.(error);
    // A late refusal of an earlier token must not end the session that replaced it.
    if (requestCredentials === credentials) {
      if (error.status === 401 && credentials?.token) credentials.onUnauthorized();
      if (error.status === 403 && error.code === 'ACCOUNT_BLOCKED') credentials?.onBlocked();
    }
    throw error;
  }
}

function createRequestFunction<Method extends HttpMethod>(method: Method) {
  return <Path extends ApiPath<Method>>(path: Path, ...[options]: RequestArguments<Method, Path>) =>
    sendRequest(method, path, (options ?? {}) as UntypedOptions) as Promise<
      ResponseBody<Method, Path>
    >;
}

/** Calls the server. Paths, inputs and replies are typed by its OpenAPI file. Only reads retry. */
export const api = {
  get: createRequestFunction('get'),
  post: createRequestFunction('post'),
  put: createRequestFunction('put'),
  patch: createRequestFunction('patch'),
  delete: createRequestFunction('delete'),
};
