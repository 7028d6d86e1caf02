// Writes the app icon, Android's adaptive and notification icons, and the splash image. Run it with Node after changing the brand colours.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { renderGlyph } from './render-glyph.ts';
import { lightColors } from '@trade-service/theme';

const outputDirectory = join(import.meta.dirname, '../../apps/mobile/assets');
const { accent, brandSurface } = lightColors;

// Android masks an adaptive icon and the splash image to a circle, so their glyphs are smaller.
const images = {
  'icon.png': { glyphSize: 600, color: brandSurface, background: accent },
  'adaptive-icon.png': { glyphSize: 400, color: brandSurface, background: 'transparent' },
  'notification-icon.png': { glyphSize: 900, color: 'white', background: 'transparent' },
  'splash-icon.png': { glyphSize: 600, color: accent, background: 'transparent' },
};

await mkdir(outputDirectory, { recursive: true });
for (const [fileName, options] of Object.entries(images)) {
  await writeFile(join(outputDirectory, fileName), await renderGlyph('wrench', { size: 1024, ...options }));
}
