import { expect, test } from 'vitest';
import { getFormReportFileName } from './form-protocol.ts';

test.each([
  ['Completion sign-off', 'Completion-sign-off.pdf'],
  ['Café "A"/../B\r\n', 'Cafe-A-B.pdf'],
  ['检查', 'Report.pdf'],
])('the report of the form %j is named %s', (formName, expected) => {
  expect(getFormReportFileName(formName)).toBe(expected);
});
