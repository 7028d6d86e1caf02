import { expect, test } from 'vitest';
import { formatGridValue, listGridValues } from './chart-scale.ts';

test.for([
  [[0], ['$200', '$100', '$0']],
  [[468_000], ['$5k', '$2.5k', '$0']],
  [[1_000_000_000], ['$10m', '$5m', '$0']],
  [[-15_000], ['$0', '-$100', '-$200']],
  [
    [300_000, -50_000],
    ['$4k', '$2k', '$0', '-$2k'],
  ],
] as const)('the amounts %j get the grid %j', ([amounts, expected]) => {
  expect(listGridValues([...amounts]).map(formatGridValue)).toEqual(expected);
});
