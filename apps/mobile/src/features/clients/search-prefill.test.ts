import { expect, test } from 'vitest';
import { getSearchPrefill } from './search-prefill.ts';

test.for([
  [' Nora Bell ', { name: 'Nora Bell' }],
  ['7 Eleven', { name: '7 Eleven' }],
  ['0491 574 118', { phone: '0491 574 118' }],
  ['nora@example.com', { email: 'nora@example.com' }],
  ['2/9 Park Rd', { address: '2/9 Park Rd' }],
] as const)('the search "%s" prefills %j', ([search, prefill]) => {
  expect(getSearchPrefill(search)).toEqual(prefill);
});
