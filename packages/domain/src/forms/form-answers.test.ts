import { expect, test } from 'vitest';
import { parseReading } from './form-answers.ts';
import { getFormReportFileName } from './form-protocol.ts';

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

test.each([
  ['Completion sign-off', 'Completion-sign-off.pdf'],
  ['Café "A"/../B\r\n', 'Cafe-A-B.pdf'],
  ['检查', 'Report.pdf'],
])('the report of the form %j is named %s', (formName, expected) => {
  expect(getFormReportFileName(formName)).toBe(expected);
});
