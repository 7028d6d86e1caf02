import { setImmediate } from 'node:timers/promises';
import { addMinutes } from '@trade-service/domain';
import { buildClientInput, insertClient } from '@trade-service/domain/testing';
import { range } from 'es-toolkit';
import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../../../../dev/testing/xero-test.ts';
import { withAccessToken } from '../features/xero/xero-tokens.ts';
import { getXeroGateway } from '../services/optional-services.ts';

/** Three times the pool's size. */
const WAITING_CALL_COUNT = 30;

test("writes that wait for one business's lock leave connections for another", async ({ owner, otherOwner }) => {
  const slowWrite = Promise.withResolvers<void>();
  const writes = [
    owner.write(() => slowWrite.promise),
    ...range(WAITING_CALL_COUNT).map(() => owner.write(insertClient)),
  ];
  onTestFinished(async () => {
    slowWrite.resolve();
    await Promise.all(writes);
  });
  await setImmediate();

  const results = await otherOwner.push(otherOwner.buildMutation('createClient', buildClientInput()));

  expect(results).toMatchObject([{ rejection: null }]);
});

test("calls that wait for one business's Xero token leave connections for another", async ({
  server,
  xero,
  otherOwner,
}) => {
  const slowRefresh = Promise.withResolvers<never>();
  const xeroGateway = { ...getXeroGateway(server.dependencies), refreshTokens: vi.fn(() => slowRefresh.promise) };
  const dependencies = { ...server.dependencies, xeroGateway };
  server.time.now = addMinutes(server.time.now, 60);
  const calls = range(WAITING_CALL_COUNT).map(() =>
    withAccessToken(dependencies, xero.owner.businessId, () => Promise.resolve()),
  );
  onTestFinished(async () => {
    slowRefresh.reject(new Error('The refresh timed out'));
    await Promise.allSettled(calls);
  });
  await expect.poll(() => xeroGateway.refreshTokens).toHaveBeenCalled();

  const results = await otherOwner.push(otherOwner.buildMutation('createClient', buildClientInput()));

  expect(results).toMatchObject([{ rejection: null }]);
});
