import { buildItem } from '@trade-service/domain/testing';
import { expect, test } from 'vitest';
import { locateLine } from './locate-line.ts';

const [labour, remote] = [buildItem(), buildItem({ description: 'Added on another device' })];

test.each([
  {
    name: 'a new line goes after a line added meanwhile',
    items: [labour, remote],
    line: { item: null, index: 1 },
    expected: 2,
  },
  { name: 'a line that moved is followed', items: [remote, labour], line: { item: labour, index: 0 }, expected: 1 },
  {
    name: 'a line that another device edited is found by its id',
    items: [remote, { ...labour, id: 'line-1', qty: 2 }],
    line: { item: { ...labour, id: 'line-1' }, index: 0 },
    expected: 1,
  },
  { name: 'a line that vanished replaces no other', items: [remote], line: { item: labour, index: 0 }, expected: 1 },
  {
    name: 'the second of two equal lines stays the second',
    items: [labour, labour],
    line: { item: labour, index: 1 },
    expected: 1,
  },
])('locateLine: $name', ({ items, line, expected }) => {
  expect(locateLine(items, line)).toBe(expected);
});
