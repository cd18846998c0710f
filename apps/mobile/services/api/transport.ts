import type { Problem } from '@horse-marketplace/domain/schemas/common';
import type { Clock } from '../clock';
import { ApiError } from './ApiError';

const TIMEOUT_MS = 15_000;

type Parameter = string | number | boolean | readonly string[] | null | undefined;

export interface RequestOptions {
  /** Empty values are left out, and lists are joined with commas. */
  query?: Record<string, Parameter>;
  /** Sent as JSON, unless it is a FormData. */
  body?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type Transport = <Reply>(
  method: Method,
  path: string,
  options?: RequestOptions,
  token?: string,
) => Promise<Reply>;

function queryString(query: RequestOptions['query'] = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value != null && String(value) !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value).replace(/\p{Surrogate}/gu, ''))}`);
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

function encode(body: unknown, token?: string): RequestInit {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  if (body === undefined || body instanceof FormData) return { headers, body };
  return { headers: { ...headers, 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

export function decodeReply(status: number, text: string): unknown {
  let reply: unknown;
  try {
    reply = text === '' ? undefined : JSON.parse(text);
  } catch {
    // A page from a proxy or a Wi-Fi sign-in portal says nothing about the request, whatever its status.
    throw status >= 500 || status === 413 ? ApiError.refused(status) : ApiError.unanswered('unreachable');
  }
  if (status >= 400) throw ApiError.refused(status, reply as Problem | undefined);
  return reply;
}

/** One request and its reply, with no knowledge of accounts. Rejects only with an ApiError. */
export function createTransport(baseUrl: string, send: typeof fetch, clock: Clock): Transport {
  return async <Reply>(method: Method, path: string, options: RequestOptions = {}, token?: string) => {
    const { query, body, signal, timeoutMs = TIMEOUT_MS } = options;
    if (signal?.aborted) throw ApiError.unanswered('dropped');
    const request = new AbortController();
    const abort = () => request.abort();
    const cancelTimeout = clock.after(timeoutMs, abort);
    signal?.addEventListener('abort', abort);
    try {
      const init = { method, signal: request.signal, ...encode(body, token) };
      const response = await send(baseUrl + path + queryString(query), init);
      return decodeReply(response.status, await response.text()) as Reply;
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw ApiError.unanswered(signal?.aborted ? 'dropped' : request.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      cancelTimeout();
      signal?.removeEventListener('abort', abort);
    }
  };
}
