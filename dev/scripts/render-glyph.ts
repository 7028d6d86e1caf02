import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

interface GlyphOptions {
  size: number;
  glyphSize: number;
  color: string;
  background: string;
}

/** Returns a square PNG with the Lucide icon `name` at its centre. */
export async function renderGlyph(name: string, { size, glyphSize, color, background }: GlyphOptions): Promise<Buffer> {
  const svg = await readFile(new URL(import.meta.resolve(`lucide-static/icons/${name}.svg`)), 'utf8');
  const glyph = await sharp(Buffer.from(svg.replaceAll('currentColor', color)))
    .resize(glyphSize)
    .png()
    .toBuffer();
  return sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: glyph }])
    .png()
    .toBuffer();
}
