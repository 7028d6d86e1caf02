import { expect, test } from 'vitest';
import { buildStrokePath, isSignature } from './signature-strokes.ts';

test('a stroke curves through its midpoints and ends at its last point', () => {
  const stroke = [
    { x: 0, y: 0 },
    { x: 10, y: 20 },
  ];

  expect(buildStrokePath(stroke)).toBe('M0.0 0.0Q0.0 0.0 5.0 10.0Q10.0 20.0 10.0 20.0l0.1 0');
});

test('two distant taps are not a signature', () => {
  expect(isSignature([[{ x: 0, y: 0 }], [{ x: 200, y: 0 }]])).toBe(false);
});

test('short strokes add up to a signature', () => {
  const stroke = [
    { x: 0, y: 0 },
    { x: 0, y: 20 },
  ];

  expect(isSignature([stroke, stroke])).toBe(true);
});
