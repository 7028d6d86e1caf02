import { expect } from 'vitest';
import { publicPages } from '../../e2e/support/public-pages/public-pages.ts';
import { listPublicPaths } from './list-routes.ts';
import { createSampleBusiness } from './sample-business.ts';
import { test } from './server-test.ts';

/** Answers the TLS proxy with a status alone, and shows the error page only for a missing query. */
const TLS_PERMISSION_ROUTE = '/tls/permission';

test('each public route that serves a page is in publicPages, whose states axe checks', async ({ server, owner }) => {
  const business = await createSampleBusiness(owner);
  const pageRoutes = new Set<string>();

  for (const route of listPublicPaths(server).filter((path) => path !== TLS_PERMISSION_ROUTE)) {
    const response = await fetch(business.getPublicUrl(route), { redirect: 'manual' });
    await response.arrayBuffer();
    if (response.headers.get('content-type')?.startsWith('text/html')) pageRoutes.add(route);
  }

  expect(pageRoutes).toEqual(new Set(publicPages.map(({ route }) => route)));
});
