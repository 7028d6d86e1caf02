import { randomUUID } from 'node:crypto';
import { buildItem } from '@trade-service/domain/testing';
import { expect, test } from 'vitest';
import { locateLine } from './locate-line.ts';

const [labour, remoteLine] = [buildItem(), buildItem({ description: 'Added on another device' })];
const secondLabour = buildItem({ id: randomUUID() });

test.each([
  { name: 'a new line goes after a line added meanwhile', items: [labour, remoteLine], item: null, expected: 2 },
  { name: 'a line that moved is found at its new index', items: [remoteLine, labour], item: labour, expected: 1 },
  {
    name: 'a line that another device edited is found',
    items: [remoteLine, { ...labour, qty: 2 }],
    item: labour,
    expected: 1,
  },
  { name: 'a line that was removed gets the index after the last', items: [remoteLine], item: labour, expected: 1 },
  {
    name: 'the second of two equal lines stays the second',
    items: [labour, secondLabour],
    item: secondLabour,
    expected: 1,
  },
])('locateLine: $name', ({ items, item, expected }) => {
  expect(locateLine(items, { item })).toBe(expected);
});
