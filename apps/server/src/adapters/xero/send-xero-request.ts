import { z } from 'zod';
import { XeroError } from '../../services/xero-gateway.ts';

const REQUEST_TIMEOUT_MS = 30_000;

export interface XeroResponse {
  status: number;
  /** The parsed JSON, or null if the body is not JSON. */
  body: unknown;
}

/** Throws a `XeroError` for a network failure, a timeout, 401, 403, 429 or 5xx, and returns any other response. */
export async function sendXeroRequest(
  url: string,
  { headers, ...request }: { method: string; headers: Record<string, string>; body?: RequestInit['body'] },
): Promise<XeroResponse> {
  const description = `${request.method} ${new URL(url).pathname}`;
  const throwOutage = (cause: unknown): never => {
    throw new XeroError('outage', `${description} got no complete response`, { cause });
  };
  const response = await fetch(url, {
    ...request,
    headers: { accept: 'application/json', ...headers },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(throwOutage);
  const text = await response.text().catch(throwOutage);

  const { status } = response;
  const message = `${description} returned status ${status}`;
  if (status === 401 || status === 403) throw new XeroError('unauthorized', message);
  if (status === 429) {
    const retryAfterSeconds = z.coerce.number().positive().safeParse(response.headers.get('retry-after')).data;
    throw new XeroError('rate_limit', message, { retryAfterSeconds });
  }
  if (status >= 500) throw new XeroError('outage', message);
  return { status, body: parseJson(text) };
}

/** Returns the body of a successful response. Anything else is an outage, since Xero may or may not have acted. */
export function parseXeroResponse<Body>({ status, body }: XeroResponse, schema: z.ZodType<Body>): Body {
  if (status >= 300) throw new XeroError('outage', `Response has status ${status}; expected 200`);
  const result = schema.safeParse(body);
  if (!result.success)
    throw new XeroError('outage', `Response has an unexpected body: ${z.prettifyError(result.error)}`);
  return result.data;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // Xero answers 404 in plain text, and a revocation with no body.
    return null;
  }
}
