import {
  DomainError,
  errorResponseSchema,
  getErrorCode,
  isErrorCode,
  PROTOCOL_VERSION,
  PROTOCOL_VERSION_HEADER,
} from '@trade-service/domain';
import { TimeoutError } from 'es-toolkit/error';
import type { z } from 'zod';
import type { Bytes, Fetch } from '../services/services.ts';

const DEFAULT_TIMEOUT_MS = 40_000;
const FILE_TIMEOUT_MS = 120_000;

export interface ApiClientOptions {
  serverUrl: string;
  fetch: Fetch;
  token: string | null;
  /** Aborts the requests in flight, and fails later ones. */
  signal?: AbortSignal;
  onUnauthenticated?: (code: 'unauthenticated' | 'account_deleted') => void;
}

/** Each method throws a `DomainError`: the server's, or `server_unavailable` if no complete answer arrived. */
export interface ApiClient {
  post<Result>(path: string, body: object, responseSchema: z.ZodType<Result>): Promise<Result>;
  postFile<Result>(path: string, content: Bytes, responseSchema: z.ZodType<Result>): Promise<Result>;
  upload(path: string, content: Bytes): Promise<void>;
  download(path: string): Promise<Bytes>;
  /** Returns what a `FileDownloader` needs to fetch `path`, for a response too large to hold in memory. */
  buildRequest(path: string): { url: string; headers: Record<string, string> };
}

interface Request<Body> {
  method: string;
  path: string;
  content?: { type: string; body: string | Bytes };
  timeoutMs: number;
  readBody: (response: Awaited<ReturnType<Fetch>>) => Promise<Body>;
}

export function createApiClient({ serverUrl, fetch, token, signal, onUnauthenticated }: ApiClientOptions): ApiClient {
  const commonHeaders = {
    [PROTOCOL_VERSION_HEADER]: String(PROTOCOL_VERSION),
    ...(token !== null && { authorization: `Bearer ${token}` }),
  };

  async function sendRequest<Body>({ method, path, content, timeoutMs, readBody }: Request<Body>): Promise<Body> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();

    const headers = { ...commonHeaders, ...(content && { 'content-type': content.type }) };
    try {
      const response = await fetch(serverUrl + path, {
        method,
        headers,
        body: content?.body,
        signal: controller.signal,
      });
      if (response.ok) return await readBody(response);
      // A proxy's refusal has no JSON body.
      if (response.status === 413) throw new DomainError('too_large', `${method} ${path} got status 413`);

      const { code, message } = errorResponseSchema.parse(await response.json());
      if (code === 'unauthenticated' || code === 'account_deleted') onUnauthenticated?.(code);
      throw new DomainError(isErrorCode(code) ? code : 'internal_error', message);
    } catch (error) {
      if (error instanceof DomainError) throw error;
      const hasTimedOut = controller.signal.aborted && !signal?.aborted;
      if (hasTimedOut) throw createTimeoutError(`${method} ${path} did not complete in ${timeoutMs} ms`);
      throw new DomainError('server_unavailable', `${method} ${path} got no valid response`, { cause: error });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    post: (path, body, responseSchema) =>
      sendRequest({
        method: 'POST',
        path,
        content: { type: 'application/json', body: JSON.stringify(body) },
        timeoutMs: DEFAULT_TIMEOUT_MS,
        readBody: async (response) => parseResponse(responseSchema, await response.json()),
      }),

    postFile: (path, body, responseSchema) =>
      sendRequest({
        method: 'POST',
        path,
        content: { type: 'application/octet-stream', body },
        timeoutMs: FILE_TIMEOUT_MS,
        readBody: async (response) => parseResponse(responseSchema, await response.json()),
      }),

    upload: (path, body) =>
      sendRequest({
        method: 'PUT',
        path,
        content: { type: 'application/octet-stream', body },
        timeoutMs: FILE_TIMEOUT_MS,
        readBody: async (response) => void (await response.json()),
      }),

    download: (path) =>
      sendRequest({
        method: 'GET',
        path,
        timeoutMs: FILE_TIMEOUT_MS,
        readBody: async (response) => new Uint8Array(await response.arrayBuffer()),
      }),

    buildRequest: (path) => ({ url: serverUrl + path, headers: commonHeaders }),
  };
}

export function isUnreachableError(error: unknown): boolean {
  return ['offline', 'server_unavailable'].includes(getErrorCode(error));
}

export function createTimeoutError(message: string): DomainError {
  return new DomainError('server_unavailable', message, { cause: new TimeoutError() });
}

/** Returns true if the request hung, and false if it failed. */
export function isTimeoutError(error: unknown): boolean {
  return error instanceof DomainError && error.cause instanceof TimeoutError;
}

/** A response whose only fault is an unknown enum value comes from a newer server. */
function parseResponse<Result>(responseSchema: z.ZodType<Result>, body: unknown): Result {
  const result = responseSchema.safeParse(body, { reportInput: true });
  if (result.success) return result.data;
  if (result.error.issues.every(({ code, input }) => code === 'invalid_value' && typeof input === 'string')) {
    throw new DomainError('update_required', 'The response has an unknown enum value', { cause: result.error });
  }
  throw result.error;
}
