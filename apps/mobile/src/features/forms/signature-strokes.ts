import { sum } from 'es-toolkit/math';

export interface Point {
  x: number;
  y: number;
}

/** The points of one touch, from finger down to finger up. */
export type Stroke = Point[];

/** Less ink than this, in points, is a stray touch. */
const MIN_SIGNATURE_LENGTH = 40;

/** Returns an SVG path that curves through the midpoints of a stroke. A single point draws a dot. */
export function buildStrokePath(stroke: Stroke): string {
  const [firstPoint] = stroke;
  if (!firstPoint) return '';
  const curves = stroke.map((point, index) => {
    const nextPoint = stroke[index + 1] ?? point;
    const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 };
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  // Not every renderer caps a path of zero length.
  return `M${formatPoint(firstPoint)}${curves.join('')}l0.1 0`;
}

export function isSignature(strokes: Stroke[]): boolean {
  const segmentLengths = strokes.flatMap((stroke) =>
    stroke.map((point, index) => {
      const previousPoint = stroke[index - 1] ?? point;
      return Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y);
    }),
  );
  return sum(segmentLengths) >= MIN_SIGNATURE_LENGTH;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
