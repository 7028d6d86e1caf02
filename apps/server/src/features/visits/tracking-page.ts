import { html } from 'ghtml';
import type { MapTiles } from '../../dependencies.ts';
import { icons } from '../../pages/icons.ts';
import { renderPage } from '../../pages/render-page.ts';
import { renderSellerHeader } from '../documents/document-page.ts';
import type { TrackingStatus } from './tracking-status.ts';
import type { VisitView } from './visit-view.ts';

export const TRACKING_ASSET_PATH = '/tracking-assets';

interface TrackingPageOptions {
  view: VisitView;
  status: TrackingStatus;
  path: string;
  mapTiles: MapTiles;
}

/** The arrival time is in the HTML, so the page is useful without its script or its tiles. */
export function renderTrackingPage({ view: { seller, title }, status, path, mapTiles }: TrackingPageOptions): string {
  if (!status.isLive) {
    return renderPage(
      status.heading,
      html`
        <div class="narrow">
          !${renderSellerHeader(seller, path)}
          <main class="card message flush"><span class="emblem">!${icons.mapPinOff}</span><h1>${status.heading}</h1><p>${status.detail}</p></main>
        </div>
      `,
    );
  }

  const headHtml = html`
    <link rel="stylesheet" href="${TRACKING_ASSET_PATH}/leaflet.css" />
    <link rel="stylesheet" href="${TRACKING_ASSET_PATH}/tracking.css" />
    <script defer src="${TRACKING_ASSET_PATH}/leaflet.js"></script>
    <script type="module" src="${TRACKING_ASSET_PATH}/tracking.js"></script>
    <noscript><meta http-equiv="refresh" content="30" /></noscript>
  `;
  const bodyHtml = html`
    <main class="tracking">
      <div id="map" role="region" aria-label="Map" data-status-url="${path}/status" data-tile-url="${mapTiles.urlTemplate}" data-attribution="${mapTiles.attribution}">
        <span class="emblem">!${icons.truck}</span>
      </div>
      <section class="panel">
        <div class="status-line"><p class="badge success">On the way</p><p id="age" class="caption">${status.age}</p></div>
        <div aria-live="polite"><h1 id="heading">${status.heading}</h1><p id="detail">${status.detail}</p></div>
        !${renderSellerHeader(seller, path, title)}
      </section>
    </main>
    <template id="worker-icon">!${icons.truck}</template>
    <template id="destination-icon">!${icons.house}</template>
  `;
  return renderPage(`${seller.name} is on the way`, bodyHtml, headHtml);
}
