import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { assignLanes } from './assign-lanes.ts';

/** Returns "laneIndex/laneCount" for each `[startMinute, endMinute]`, in the order given. */
function describeLanes(...ranges: [number, number][]) {
  const items = ranges.map(([startMinute, endMinute]) => ({ startMinute, endMinute }));
  const descriptions = new Map(
    assignLanes(items).map(({ item, laneIndex, laneCount }) => [item, `${laneIndex}/${laneCount}`]),
  );
  return items.map((item) => descriptions.get(item));
}

test('back-to-back visits each take the full width', () => {
  expect(describeLanes([540, 570], [570, 600])).toEqual(['0/1', '0/1']);
});

test('overlapping visits are side by side', () => {
  expect(describeLanes([570, 660], [540, 600])).toEqual(['1/2', '0/2']);
});

test('the longer of two visits that start together is on the left', () => {
  expect(describeLanes([540, 600], [540, 720])).toEqual(['1/2', '0/2']);
});

test('a lane is reused once its visit has ended', () => {
  expect(describeLanes([540, 720], [540, 600], [600, 660])).toEqual(['0/2', '1/2', '1/2']);
});

test('an overlap does not narrow a later visit', () => {
  expect(describeLanes([540, 600], [540, 600], [600, 660])).toEqual(['0/2', '1/2', '0/1']);
});

test('a short visit does not cover the next one when it is drawn at the minimum length', () => {
  expect(describeLanes([540, 550], [550, 600])).toEqual(['0/2', '1/2']);
});

test('no two overlapping visits share a lane or differ in lane count', async () => {
  const rangeArbitrary = fc
    .tuple(fc.nat(1439), fc.integer({ min: 1, max: 300 }))
    .map(([startMinute, duration]) => ({ startMinute, endMinute: startMinute + duration }));

  await fc.assert(
    fc.property(fc.array(rangeArbitrary, { minLength: 2, maxLength: 20 }), (items) => {
      const assignments = assignLanes(items);

      const conflicts = assignments.flatMap((first, index) =>
        assignments
          .slice(index + 1)
          .filter(({ item }) => item.startMinute < first.item.endMinute && first.item.startMinute < item.endMinute)
          .filter((second) => second.laneIndex === first.laneIndex || second.laneCount !== first.laneCount),
      );
      expect(conflicts).toEqual([]);
    }),
  );
});
