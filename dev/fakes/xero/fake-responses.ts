import type { FastifyRequest } from 'fastify';
import type { FakeOrganisation } from './fake-organisation.ts';
import { FakeValidationError } from './fake-records.ts';

/** The fake trusts a body to have the shape that its route expects. */
export type AccountingRequest = FastifyRequest<{
  Params: { id: string; fileName: string };
  Querystring: Record<string, string | undefined>;
  Body: Record<string, never[] | undefined>;
}>;

export interface FakeResponse {
  status: number;
  body: unknown;
}

export const NOT_FOUND = { status: 404, body: 'The resource could not be found' };

export function buildPage(
  { maxPageSize }: FakeOrganisation,
  { query }: AccountingRequest,
  name: string,
  elements: object[],
): FakeResponse {
  const page = Number(query.page ?? 1);
  const pageSize = Math.min(Number(query.pageSize ?? 100), maxPageSize);
  return buildResponse({
    pagination: { page, pageSize, pageCount: Math.ceil(elements.length / pageSize), itemCount: elements.length },
    [name]: elements.slice((page - 1) * pageSize, page * pageSize),
  });
}

export function saveElements(
  { body, query }: AccountingRequest,
  name: string,
  save: (input: never) => object,
): FakeResponse {
  const results = (body[name] ?? []).map((input) => trySave(() => save(input)));
  return query.summarizeErrors === 'false' ? buildResponse({ [name]: results }) : summarizeResults(name, results);
}

export function trySave(save: () => object): object {
  try {
    return { ...save(), StatusAttributeString: 'OK' };
  } catch (error) {
    if (!(error instanceof FakeValidationError)) throw error;
    return { StatusAttributeString: 'ERROR', ValidationErrors: [{ Message: error.message }] };
  }
}

export function summarizeResults(name: string, results: object[]): FakeResponse {
  const Elements = results.filter((result) => 'ValidationErrors' in result);
  if (Elements.length === 0) return buildResponse({ [name]: results });
  return {
    status: 400,
    body: { ErrorNumber: 10, Type: 'ValidationException', Message: 'A validation exception occurred', Elements },
  };
}

/** Copies `body` with Xero's format for dates, and without the fake's own fields. */
export function buildResponse(body: object): FakeResponse {
  const text = JSON.stringify(body, (key, value: unknown) => {
    if (['attachments', 'isCreatedByApp', 'updatedAt'].includes(key)) return undefined;
    return ['Date', 'DueDate'].includes(key) ? `/Date(${Date.parse(String(value))}+0000)/` : value;
  });
  return { status: 200, body: JSON.parse(text) };
}
