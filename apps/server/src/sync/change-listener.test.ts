import { insertClient } from '@trade-service/domain/testing';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { test } from '../../../../dev/testing/server-test.ts';
import { startChangeListener } from './change-listener.ts';

test('the listener reports changes again after its connection drops', async ({ server, owner }) => {
  const { changeListener, database } = server.dependencies;
  const listener = vi.fn();
  changeListener.subscribe(owner.businessId, listener);
  await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'`.execute(
    database,
  );
  await expect.poll(() => listener).toHaveBeenCalledTimes(1);

  await owner.write(insertClient);

  await expect.poll(() => listener).toHaveBeenCalledTimes(2);
});

test('a subscriber that arrives after stop is called at once', async ({ server, owner }) => {
  const changeListener = await startChangeListener(server.databaseUrl, server.dependencies.logger);
  await changeListener.stop();
  const listener = vi.fn();

  changeListener.subscribe(owner.businessId, listener);

  expect(listener).toHaveBeenCalledOnce();
});
