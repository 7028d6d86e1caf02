import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Both bounds are included. */
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns true `percent` times in 100. */
  isWithin(percent: number): boolean;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const pickInteger = (min: number, max: number): number => uniformInt(generator, min, max);
  return {
    pickInteger,
    pickItem(items) {
      const item = items[pickInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('items is empty; expected at least 1 item');
      return item;
    },
    isWithin: (percent) => pickInteger(1, 100) <= percent,
  };
}
