import { readFile } from 'node:fs/promises';
import type { App } from '../http/create-app.ts';

const FONT_SUBSETS = ['latin', 'latin-ext', 'vietnamese'];

export async function registerFontRoutes(app: App): Promise<void> {
  for (const subset of FONT_SUBSETS) {
    const fontUrl = import.meta.resolve(`@fontsource-variable/inter/files/inter-${subset}-wght-normal.woff2`);
    const font = await readFile(new URL(fontUrl));
    app.get(`/fonts/inter-${subset}.woff2`, (_request, reply) =>
      reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(font),
    );
  }
}
