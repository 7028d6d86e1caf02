import sharp from 'sharp';
import { buildEmbeddedTextXmp } from '../fakes/embedded-text.ts';

const WIDTH = 900;
const HEIGHT = 1200;
const LINE_HEIGHT = 44;

/** A line of text, or a label and the amount at its right. */
export type PrintedLine = string | [label: string, amount: string];

export const SAMPLE_RECEIPT: PrintedLine[] = [
  'PIPE & VALVE CO',
  'TAX INVOICE 11/01/27',
  '',
  ['COPPER 15MM', '44.00'],
  ['ELBOW X4', '26.40'],
  '',
  ['TOTAL', '$70.40'],
  ['GST INCL', '6.40'],
];

/** Returns a JPEG of a paper receipt on a bench. Its text is also in its metadata, for the stand-in text recognizer. */
export function renderReceipt(lines: PrintedLine[]): Promise<Buffer> {
  const top = (HEIGHT - lines.length * LINE_HEIGHT) / 2;
  const texts = lines.map((line, index) => {
    const [label, amount = ''] = typeof line === 'string' ? [line] : line;
    const y = top + (index + 0.75) * LINE_HEIGHT;
    return `<text x="230" y="${y}" font-weight="${index === 0 ? 'bold' : 'normal'}">${label.replaceAll('&', '&amp;')}</text>
      <text x="670" y="${y}" text-anchor="end">${amount}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="#39423f"/>
    <g transform="rotate(-2 450 600)" font-family="monospace" font-size="30" fill="#222">
      <rect x="190" y="${top - 60}" width="520" height="${HEIGHT - 2 * top + 160}" fill="#fbf9f3"/>${texts.join('')}
    </g>
  </svg>`;
  const text = lines.map((line) => [line].flat().join(' ')).join('\n');
  return sharp(Buffer.from(svg)).withXmp(buildEmbeddedTextXmp(text)).jpeg().toBuffer();
}
