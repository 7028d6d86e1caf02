import type { MapTiles } from '../../../apps/server/src/dependencies.ts';
import type { App } from '../../../apps/server/src/http/create-app.ts';

const TILE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <rect width="256" height="256" fill="#E6E9E2"/>
  <rect x="134" y="134" width="56" height="56" rx="6" fill="#CFE6C8"/>
  <path d="M0 64h256M0 196h256M64 0v256M196 0v256" stroke="#FFF" stroke-width="4"/>
  <path d="M0 128h256M128 0v256" stroke="#FFF" stroke-width="9"/>
</svg>`;

export function getFakeMapTiles(publicUrl: string): MapTiles {
  return { urlTemplate: `${publicUrl}/dev/tiles/{z}/{x}/{y}`, attribution: 'Stand-in map' };
}

/** Serves a drawn street grid as every tile, so that development makes no request to a tile provider. */
export function registerFakeMapTiles(app: App): void {
  app.get('/dev/tiles/*', (_request, reply) => reply.type('image/svg+xml').send(TILE_SVG));
}
