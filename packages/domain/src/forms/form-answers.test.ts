import { expect, test } from 'vitest';
import { parseReading } from './form-answers.ts';

test.each([
  ['0', 0],
  ['-0', 0],
  ['7.25', 7.25],
  ['-18', -18],
  ['.5', 0.5],
  ['7.', 7],
  [' 1,200 ', 1200],
  ['999999999.999999', 999999999.999999],
])('parseReading reads "%s" as %d', (text, expected) => {
  expect(parseReading(text)).toBe(expected);
});

test.each(['', '-', '7,2', '1.2.3', '1e5', '12 kPa', '1000000000', '0.1234567'])(
  'parseReading refuses "%s"',
  (text) => {
    expect(parseReading(text)).toBeNull();
  },
);
