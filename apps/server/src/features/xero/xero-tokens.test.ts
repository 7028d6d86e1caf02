import { addMinutes, MINUTES_PER_DAY } from '@trade-service/domain';
import { insertIssuedInvoice } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { XeroDriver } from '../../../../../dev/testing/xero-driver.ts';
import { test } from '../../../../../dev/testing/xero-test.ts';
import { connectDatabase } from '../../database/connect-database.ts';
import { syncXeroIfDue } from './schedule-syncs.ts';
import { withAccessToken } from './xero-tokens.ts';

test('no token is in the database, the log or a pull', async ({ xero, owner, server }) => {
  xero.organisation.isDown = true;
  await owner.write(insertIssuedInvoice);
  await xero.sync();

  const tokenRows = await server.dependencies.database.selectFrom('xeroTokens').selectAll().execute();
  const pull = await owner.request('POST', '/api/sync/pull', { cursor: null, pendingMutationIds: [] });

  expect(server.logLines.join()).toContain('Xero sync failed');
  expect(JSON.stringify([tokenRows, server.logLines, await pull.text()])).not.toMatch(/fake-(access|refresh|code)/);
});

test('two processes that need a new token at once refresh it once', async ({ xero, server }) => {
  const { dependencies, databaseUrl } = server;
  const otherProcess = { ...dependencies, database: connectDatabase(databaseUrl, dependencies.logger) };
  server.time.now = addMinutes(server.time.now, 31);

  const tokens = await Promise.all(
    [dependencies, otherProcess].map((process) =>
      withAccessToken(process, xero.owner.businessId, (token) => Promise.resolve(token)),
    ),
  );

  await otherProcess.database.destroy();
  expect(tokens[0]).toBe(tokens[1]);
  expect(server.xero.grants.at(-1)?.refreshCount).toBe(1);
});

test('an access token that Xero refuses early is refreshed', async ({ xero, owner, server }) => {
  for (const [value, { kind }] of server.xero.tokens) if (kind === 'access') server.xero.tokens.delete(value);
  await owner.write(insertIssuedInvoice);

  await xero.sync();

  expect(xero.organisation.invoices).toHaveLength(1);
});

test.for(['setup', 'active'])(
  'an idle connection with status %s is still valid after 60 days',
  async (status, { owner, server }) => {
    const xero = new XeroDriver(owner);
    await (status === 'active' ? xero.connect() : xero.authorize());

    for (const dayCount of [1, 40, 40]) {
      server.time.now = addMinutes(server.time.now, dayCount * MINUTES_PER_DAY);
      await syncXeroIfDue(server.dependencies, owner);
    }

    expect(await xero.post('organisations')).toMatchObject({ organisations: [{ id: xero.organisation.id }] });
  },
);

test('a refresh token that has expired asks the owner to reconnect', async ({ xero, owner, server }) => {
  await owner.write(insertIssuedInvoice);
  server.time.now = addMinutes(server.time.now, 61 * MINUTES_PER_DAY);

  await xero.sync();

  expect(await xero.getConnection()).toMatchObject({ status: 'expired', waitingCounts: { invoice: 1 } });
});
