import type { FastifyInstance } from 'fastify';
import { sendChoicePage, type PageRoute } from './choice-page.ts';
import type { FakeStripeBilling, FakeSubscription } from './fake-stripe-billing.ts';
import { formatMoney } from '@trade-service/domain';

/** The portal's buttons. The last three stand in for what happens to a subscription over time. */
const portalChoices: Record<string, { label: string; changes: Partial<FakeSubscription> }> = {
  back: { label: 'Back', changes: {} },
  cancel: { label: 'Cancel plan', changes: { cancel_at_period_end: true } },
  resume: { label: 'Keep plan', changes: { cancel_at_period_end: false } },
  fail: { label: 'Fail the next payment', changes: { status: 'past_due' } },
  pay: { label: 'Pay with a new card', changes: { status: 'active' } },
  end: { label: 'End it now', changes: { status: 'canceled' } },
};

/** The pages that stand in for Stripe's subscription checkout and its customer portal. */
export function registerFakeBillingPages(app: FastifyInstance, billing: FakeStripeBilling): void {
  app.get<PageRoute>('/subscribe/:id', ({ params }, reply) => {
    const { status } = billing.getCheckout(params.id);
    if (status !== 'open') return sendChoicePage(reply, `This checkout is ${status}`, { cancel: 'Back' });
    const heading = `Trade Service, ${formatMoney(billing.price.unit_amount)} a ${billing.price.recurring.interval}`;
    return sendChoicePage(reply, heading, { subscribe: 'Subscribe', cancel: 'Cancel' });
  });

  app.post<PageRoute>('/subscribe/:id', async ({ params, body: { choice } }, reply) => {
    const checkout = billing.getCheckout(params.id);
    if (choice !== 'subscribe' || checkout.status !== 'open') return reply.redirect(checkout.cancelUrl, 303);
    await billing.deliverEvent(billing.completeCheckout(checkout).event);
    return reply.redirect(checkout.successUrl, 303);
  });

  app.get<PageRoute>('/portal/:id', ({ params }, reply) => {
    if (!billing.portalSessions.has(params.id)) return reply.callNotFound();
    const labels = Object.entries(portalChoices).map(([choice, { label }]) => [choice, label] as const);
    return sendChoicePage(reply, 'Your subscription', Object.fromEntries(labels));
  });

  app.post<PageRoute>('/portal/:id', async ({ params, body: { choice = '' } }, reply) => {
    const session = billing.portalSessions.get(params.id);
    if (!session) return reply.callNotFound();
    for (const subscription of billing.listSubscriptions(session.customer)) {
      await billing.deliverEvent(billing.updateSubscription(subscription, portalChoices[choice]?.changes ?? {}));
    }
    return reply.redirect(session.returnUrl, 303);
  });
}
