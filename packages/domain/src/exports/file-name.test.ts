import { expect, test } from 'vitest';
import { buildFileName } from './file-name.ts';

test.for([
  [['Café O’Brien & Sons', 'Jul 2026 – Jun 2027'], 'Cafe-OBrien-Sons-Jul-2026-Jun-2027'],
  [['../../etc/passwd', 'C:\\temp?*'], 'etc-passwd-C-temp'],
  [['水管工', 'expenses'], 'expenses'],
  [['a'.repeat(200), 'b'], `${'a'.repeat(60)}-b`],
] as const)('the parts %j give the file name %s', ([parts, expected]) => {
  expect(buildFileName(...parts)).toBe(expected);
});
