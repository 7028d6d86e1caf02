import { readFile } from 'node:fs/promises';
import { DomainError } from '@trade-service/domain';
import type { TrackedPosition } from '../../database/database-schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { contentSecurityDirectives, sendPage, tokenParamsSchema } from '../../pages/configure-public-pages.ts';
import { registerLogoRoute } from './logo-route.ts';
import { findDestination } from './record-position.ts';
import { TRACKING_PATH } from './send-on-my-way.ts';
import { renderTrackingPage, TRACKING_ASSET_PATH } from './tracking-page.ts';
import { isSessionLive } from './tracking-sessions.ts';
import { buildLiveStatus, ENDED_STATUS, type TrackingStatus } from './tracking-status.ts';
import { loadVisitView, type VisitKey, type VisitView } from './visit-view.ts';

const assetUrls = {
  'leaflet.js': import.meta.resolve('leaflet/dist/leaflet.js'),
  'leaflet.css': import.meta.resolve('leaflet/dist/leaflet.css'),
  'tracking.js': new URL('assets/tracking.js', import.meta.url),
  'tracking.css': new URL('assets/tracking.css', import.meta.url),
};

export async function registerPublicTrackingRoutes(app: App, dependencies: Dependencies): Promise<void> {
  const route = `${TRACKING_PATH}/:token`;
  const schema = { params: tokenParamsSchema };
  const { styleSrc, imgSrc } = contentSecurityDirectives;
  const helmet = {
    // Tile servers require a referrer. The origin alone does not give away the token.
    referrerPolicy: { policy: 'strict-origin' as const },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        ...contentSecurityDirectives,
        scriptSrc: ["'self'"],
        connectSrc: ["'self'"],
        styleSrc: [...styleSrc, "'self'"],
        imgSrc: [...imgSrc, new URL(dependencies.mapTiles.urlTemplate).origin],
      },
    },
  };

  app.get(route, { schema, helmet }, async ({ params: { token } }, reply) => {
    const tracking = await loadTracking(dependencies, token);
    return sendPage(
      reply,
      renderTrackingPage({ ...tracking, path: `${TRACKING_PATH}/${token}`, mapTiles: dependencies.mapTiles }),
    );
  });

  app.get(
    `${route}/status`,
    { schema },
    async ({ params: { token } }) => (await loadTracking(dependencies, token)).status,
  );

  registerLogoRoute(app, dependencies, { route, findVisit: (token) => findSessionByToken(dependencies, token) });

  for (const [name, url] of Object.entries(assetUrls)) {
    const content = await readFile(new URL(url));
    app.get(`${TRACKING_ASSET_PATH}/${name}`, (_request, reply) =>
      reply
        .type(name.endsWith('.css') ? 'text/css' : 'text/javascript')
        .header('cache-control', 'public, max-age=3600')
        .send(content),
    );
  }
}

async function loadTracking(
  dependencies: Dependencies,
  token: string,
): Promise<{ view: VisitView; status: TrackingStatus }> {
  const session = await findSessionByToken(dependencies, token);
  const view = await loadVisitView(dependencies, session);
  if (!session.isLive) return { view, status: ENDED_STATUS };
  const destination = await findDestination(dependencies, session);
  return {
    view,
    status: buildLiveStatus({
      position: session.position,
      destination,
      now: dependencies.clock.now(),
      timezone: view.timezone,
    }),
  };
}

async function findSessionByToken(
  { database, clock }: Dependencies,
  token: string,
): Promise<VisitKey & { isLive: boolean; position: TrackedPosition | null }> {
  const session = await database
    .selectFrom('trackingSessions')
    .select(['businessId', 'visitId', 'position', isSessionLive(clock.now()).as('isLive')])
    .where('token', '=', token)
    .executeTakeFirst();
  if (!session) throw new DomainError('not_found', 'No tracking session has this token');
  return session;
}
