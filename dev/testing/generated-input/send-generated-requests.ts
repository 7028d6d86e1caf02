import * as fc from 'fast-check';
import { listRouteSchemas, type RouteSchemas } from '../route-schemas.ts';
import { createSampleBusiness } from '../sample-business.ts';
import type { TestOwner } from '../test-owner.ts';
import { getWebsite } from '../test-website.ts';
import { XeroDriver } from '../xero-driver.ts';
import { buildInputArbitrary, collectValuesByField } from './input-arbitrary.ts';
import type { GeneratedRun } from './push-generated-mutations.ts';
import { anyJsonArbitrary, buildSchemaArbitrary, type Hints } from './schema-arbitrary.ts';
import { hashContent, hashDraftContent } from '@trade-service/domain';
import { businessSetup, TEST_TIMES } from '@trade-service/domain/testing';

export interface RequestReport {
  /** Each request that got a 5xx. */
  failures: string[];
  statuses: number[];
}

/** Each of these removes what the other routes need, so they are requested last, in this order. */
const FINAL_PATH_PATTERNS = [/\/(disconnect|unpublish)$/, /account\/delete$/, /sign-out$/];
const OTHER_CONTENT_TYPES = [
  'application/octet-stream',
  'application/x-www-form-urlencoded',
  'text/plain',
  'application/json',
];

/** Sends generated path parameters, queries and bodies to every route, for a business that has every kind of link. */
export async function sendGeneratedRequests(
  owner: TestOwner,
  { seed, inputCount }: GeneratedRun,
): Promise<RequestReport> {
  const { tokens } = await createSampleBusiness(owner);
  const valuesByField = await collectRouteValues(owner);
  const getRank = ({ path }: RouteSchemas): number => FINAL_PATH_PATTERNS.findIndex((pattern) => pattern.test(path));
  const routes = listRouteSchemas(owner.server.app).sort((left, right) => getRank(left) - getRank(right));

  const report: RequestReport = { failures: [], statuses: [] };
  for (const [index, route] of routes.entries()) {
    const hints = { valuesByField, example: { token: tokens[route.path.split('/')[1] ?? ''] } };
    const numRuns = route.body || route.path.includes(':') || route.query.required?.length ? inputCount : 2;
    for (const request of await fc.sample(buildRequestArbitrary(route, hints), {
      seed: seed * 1000 + index,
      numRuns,
    })) {
      const response = await fetch(owner.server.url + request.path, {
        method: route.method,
        headers: { authorization: `Bearer ${owner.session.token}`, 'content-type': request.contentType },
        body: route.method === 'GET' ? undefined : request.body,
        redirect: 'manual',
      });
      await response.arrayBuffer();
      report.statuses.push(response.status);
      if (response.status >= 500) report.failures.push(`seed ${seed}: ${route.method} ${JSON.stringify(request)}`);
    }
  }
  return report;
}

function buildRequestArbitrary(
  route: RouteSchemas,
  hints: Hints,
): fc.Arbitrary<{ path: string; contentType: string; body: string }> {
  const usualContentType = route.path.startsWith('/api/') ? 'application/json' : 'application/x-www-form-urlencoded';
  return fc
    .record({
      params: buildSchemaArbitrary(route.params, hints),
      query: buildInputArbitrary(route.query, hints),
      body: route.body ? buildInputArbitrary(route.body, hints) : anyJsonArbitrary,
      contentType: fc.oneof(
        { arbitrary: fc.constant(usualContentType), weight: 4 },
        fc.constantFrom(...OTHER_CONTENT_TYPES),
      ),
    })
    .map(({ params, query, body, contentType }) => {
      const segments = toSearchParams(params);
      const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
        encodeURIComponent(segments.get(name) ?? ''),
      );
      return {
        path: `${path}?${toSearchParams(query).toString()}`,
        contentType,
        body: contentType.endsWith('urlencoded') ? toSearchParams(body).toString() : JSON.stringify(body),
      };
    });
}

/** An array becomes a repeated parameter. */
function toSearchParams(value: unknown): URLSearchParams {
  return new URLSearchParams(
    Object.entries(value ?? {}).flatMap(([name, field]: [string, unknown]) =>
      [field].flat().map((item): [string, string] => [name, typeof item === 'string' ? item : JSON.stringify(item)]),
    ),
  );
}

async function collectRouteValues(owner: TestOwner): Promise<Map<string, unknown[]>> {
  const xero = new XeroDriver(owner);
  await xero.connect();
  const rows = await owner.getAllRows();
  const listIds = (table: string): string[] => (rows[table] ?? []).map(({ id }) => id);
  const documents = await Promise.all([
    ...listIds('quotes').map((id) => owner.store.get('quotes', id)),
    ...listIds('invoices').map((id) => owner.store.get('invoices', id)),
  ]);
  const website = await getWebsite(owner);
  return collectValuesByField({
    ...businessSetup,
    ...TEST_TIMES,
    documentId: documents.map(({ id }) => id),
    contentHash: [...documents.map((document) => hashContent(document, true)), hashDraftContent(website)],
    noteId: listIds('adjustmentNotes'),
    entryId: listIds('formEntries'),
    visitId: listIds('visits'),
    sessionId: listIds('deliveries'),
    fileId: website.photoFileIds,
    slug: website.slug,
    recipient: ['priya@example.com', '+61491570156'],
    domain: 'www.example.com.au',
    date: '2027-01-20',
    time: '09:00',
    revision: 1,
    organisationId: xero.organisation.id,
    settings: (await xero.getConnection()).settings,
  });
}
