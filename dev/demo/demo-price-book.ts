import { randomUUID } from 'node:crypto';
import { buildMaterial, buildService, type DemoWriter } from './demo-writer.ts';
import { getSavedItemFields } from '@trade-service/domain';

export async function seedPriceBook(demo: DemoWriter): Promise<void> {
  const mostUsedFirst = [
    buildService('Call-out and first hour', 1, 160),
    buildService('Labour, per hour', 1, 120),
    buildService('Jet blast a drain', 1, 380),
    buildMaterial('250 L electric hot water unit', 1180, 820),
    buildMaterial('Tempering valve', 95, 58),
    buildMaterial('Basin mixer', 145, 88),
  ];
  await demo.write(demo.getInstant(-180, '09:00'), async ({ store, createdAt }) => {
    for (const [index, item] of mostUsedFirst.entries()) {
      const useCount = 5 * (mostUsedFirst.length - index);
      await store.insert('savedItems', {
        ...getSavedItemFields(item, 'exclusive'),
        id: randomUUID(),
        useCount,
        createdAt,
      });
    }
  });
}
