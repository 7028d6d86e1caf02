import { noop } from 'es-toolkit';
import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';
import { connectDatabase } from '../apps/server/src/database/connect-database.ts';
import { test } from '../dev/testing/server-test.ts';
import { insertClient } from '@trade-service/domain/testing';

test("a frozen process releases a business's lock", { timeout: 120_000 }, async ({ server, owner }) => {
  const frozenDatabase = connectDatabase(server.databaseUrl, pino({ level: 'silent' }));
  const transaction = await frozenDatabase.startTransaction().execute();
  onTestFinished(() => transaction.rollback().execute().catch(noop));
  await transaction.selectFrom('businesses').select('id').where('id', '=', owner.businessId).forUpdate().execute();

  const clientId = await owner.write(insertClient);

  expect(await owner.store.find('clients', clientId)).toMatchObject({ id: clientId });
});
