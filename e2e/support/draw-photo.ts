import sharp from 'sharp';
import { renderGlyph } from '../../dev/scripts/render-glyph.ts';

const scenes = [
  { glyph: 'shower-head', wall: '#7FA6A0' },
  { glyph: 'bath', wall: '#C9A98A' },
  { glyph: 'heater', wall: '#8794A8' },
  { glyph: 'toilet', wall: '#B58E86' },
  { glyph: 'wrench', wall: '#94A37E' },
  { glyph: 'droplets', wall: '#6F94B5' },
] as const;

/** Returns a stand-in for a photo of finished work: a fixture on a tiled wall, different for each `index`. */
export async function drawPhoto(index: number): Promise<Buffer> {
  const { glyph, wall } = scenes[index % scenes.length] ?? scenes[0];
  const wallSvg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
    <pattern id="tile" width="200" height="100" patternUnits="userSpaceOnUse">
      <rect width="200" height="100" fill="#EEE" /><rect x="3" y="3" width="194" height="94" rx="4" fill="${wall}" />
    </pattern>
    <rect width="1600" height="1200" fill="url(#tile)" />
  </svg>`;
  const fixture = await renderGlyph(glyph, { size: 640, glyphSize: 640, color: '#FFF', background: 'transparent' });
  return sharp(Buffer.from(wallSvg))
    .composite([{ input: fixture }])
    .jpeg()
    .toBuffer();
}
