import { expect } from 'vitest';
import { openCheckout, sendCardInvoice } from '../../../../dev/testing/card-payments.ts';
import { test } from '../../../../dev/testing/server-test.ts';
import { getPaymentGateway } from '../services/optional-services.ts';

test('expireCheckout accepts a session that another caller has expired', async ({ server, owner }) => {
  const { id: sessionId, accountId } = await openCheckout(owner, await sendCardInvoice(owner));
  const gateway = getPaymentGateway(server.dependencies);
  await gateway.expireCheckout({ accountId, sessionId });

  await expect(gateway.expireCheckout({ accountId, sessionId })).resolves.toBeUndefined();
});

test('expireCheckout throws for a session that has been paid', async ({ server, owner }) => {
  const session = await openCheckout(owner, await sendCardInvoice(owner));
  const gateway = getPaymentGateway(server.dependencies);
  server.stripe.paySession(session);

  await expect(gateway.expireCheckout({ accountId: session.accountId, sessionId: session.id })).rejects.toMatchObject({
    code: 'stripe_unavailable',
  });
});
