import { hash } from 'node:crypto';
import type { XeroRejection } from '@trade-service/domain';
import { z } from 'zod';
import { XeroError, type WriteResult, type XeroAuthorizer } from '../../services/xero-gateway.ts';
import { findRejection } from './find-rejection.ts';
import { parseXeroResponse, sendXeroRequest, type XeroResponse } from './send-xero-request.ts';

const PAGE_SIZE = 1000;

/** A collection's path, which is also the key of its array in a body, and the schema of one element. */
export interface Collection<Element> {
  name: string;
  schema: z.ZodType<Element>;
}

interface AccountingRequest {
  method: 'GET' | 'PUT' | 'POST';
  path: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  /** Sent as JSON, unless it is a buffer. */
  body?: object;
}

export interface AccountingClient {
  send(request: AccountingRequest): Promise<XeroResponse>;
  /** Sends a write whose response is not needed. */
  write(request: AccountingRequest): Promise<XeroRejection | null>;
  /** Reads every page. */
  list<Element>(
    collection: Collection<Element>,
    options: Pick<AccountingRequest, 'query' | 'headers'>,
  ): Promise<Element[]>;
  /** PUT only creates; POST updates the elements that have an id. */
  writeBatch<Element>(
    method: 'PUT' | 'POST',
    collection: Collection<Element>,
    elements: object[],
  ): Promise<WriteResult<Element>[]>;
}

export function createAccountingClient(
  baseUrl: string,
  organisationId: string,
  authorizer: XeroAuthorizer,
): AccountingClient {
  function sendAuthorized({ method, path, query, headers, body }: AccountingRequest): Promise<XeroResponse> {
    return authorizer.authorize((accessToken) =>
      sendXeroRequest(`${baseUrl}${path}?${new URLSearchParams(query).toString()}`, {
        method,
        headers: {
          authorization: `Bearer ${accessToken}`,
          'xero-tenant-id': organisationId,
          ...(body && { 'content-type': 'application/json' }),
          ...headers,
        },
        body: body instanceof Buffer ? new Uint8Array(body) : JSON.stringify(body),
      }),
    );
  }

  function sendRequest(request: AccountingRequest): Promise<XeroResponse> {
    if (request.method !== 'PUT') return sendAuthorized(request);
    return authorizer.withIdempotencySeed((seed) => {
      const key = hash('sha256', JSON.stringify([seed, request.path, request.body]));
      return sendAuthorized({ ...request, headers: { ...request.headers, 'idempotency-key': key } });
    });
  }

  /** Every collection exists, so a 404 for one means that the connection has been removed. */
  function assertOrganisationExists({ status }: XeroResponse): void {
    if (status === 404) throw new XeroError('unauthorized', `Organisation ${organisationId} is not found`);
  }

  const writeBatch: AccountingClient['writeBatch'] = async (method, collection, elements) => {
    if (elements.length === 0) return [];
    const { name, schema } = collection;
    const body = { [name]: elements };
    const response = await sendRequest({ method, path: `/${name}`, query: { summarizeErrors: 'false' }, body });

    assertOrganisationExists(response);
    const rejection = findRequestRejection(response);
    if (rejection && elements.length === 1) return [{ saved: null, rejection }];
    if (rejection) {
      // The whole request was refused, for its size or for one element, so halving it lets the others through.
      const middleIndex = Math.ceil(elements.length / 2);
      return [
        ...(await writeBatch(method, collection, elements.slice(0, middleIndex))),
        ...(await writeBatch(method, collection, elements.slice(middleIndex))),
      ];
    }

    const results = readElements(response, { name, schema: z.unknown() });
    if (results.length !== elements.length) {
      throw new XeroError(
        'outage',
        `${method} /${name} returned ${results.length} results; expected ${elements.length}`,
      );
    }
    return results.map((result) => {
      const elementRejection = findRejection(result);
      if (elementRejection) return { saved: null, rejection: elementRejection };
      return { saved: parseXeroResponse({ ...response, body: result }, schema), rejection: null };
    });
  };

  return {
    send: sendRequest,
    writeBatch,
    write: async (request) => findRequestRejection(await sendRequest(request)),

    async list<Element>(collection: Collection<Element>, { query, headers }: Partial<AccountingRequest>) {
      const elements: Element[] = [];
      for (let page = 1; ; page += 1) {
        const pageQuery = { ...query, page: String(page), pageSize: String(PAGE_SIZE) };
        const response = await sendRequest({ method: 'GET', path: `/${collection.name}`, query: pageQuery, headers });
        if (response.status === 304) return elements;
        assertOrganisationExists(response);

        const pageElements = readElements(response, collection);
        elements.push(...pageElements);
        const pageCount = paginationSchema.safeParse(response.body).data?.pagination.pageCount;
        if (pageCount === undefined ? pageElements.length < PAGE_SIZE : page >= pageCount) return elements;
      }
    },
  };
}

const paginationSchema = z.object({ pagination: z.object({ pageCount: z.int() }) });

export function readElements<Element>(response: XeroResponse, { name, schema }: Collection<Element>): Element[] {
  return parseXeroResponse(response, z.object({ [name]: z.array(schema) }))[name] ?? [];
}

function findRequestRejection({ status, body }: XeroResponse): XeroRejection | null {
  if (status < 400) return null;
  const error = z.object({ Message: z.string(), Elements: z.array(z.unknown()).default([]) }).safeParse(body).data;
  return findRejection(error?.Elements[0]) ?? { code: 'rejected', message: error?.Message ?? `Error ${status}` };
}
