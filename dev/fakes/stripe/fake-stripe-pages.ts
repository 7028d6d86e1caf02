import type { FastifyInstance, FastifyReply } from 'fastify';
import { sendChoicePage, type PageRoute } from './choice-page.ts';
import { buildEvent } from './fake-events.ts';
import type { FakeSession, FakeStripe } from './fake-stripe.ts';
import { formatMoney } from '@trade-service/domain';

/** The pages that stand in for Stripe's onboarding form, its checkout and the refund button of its dashboard. */
export function registerFakeStripePages(app: FastifyInstance, stripe: FakeStripe): void {
  app.get<PageRoute>('/setup/:id', ({ params }, reply) => {
    const link = stripe.accountLinks.get(params.id);
    if (!link) return reply.callNotFound();
    if (link.isUsed) return reply.redirect(link.refreshUrl, 303);
    link.isUsed = true;
    const choices = { active: 'Finish setup', pending: 'Submit for review', restricted: 'Save for later' };
    return sendChoicePage(reply, `Set up payments for ${stripe.accounts.get(link.accountId)?.name}`, choices);
  });

  app.post<PageRoute>('/setup/:id', async ({ params, body: { choice } }, reply) => {
    const link = stripe.accountLinks.get(params.id);
    const account = link && stripe.accounts.get(link.accountId);
    if (!account) return reply.callNotFound();
    if (choice === 'active' || choice === 'pending') account.status = choice;
    await stripe.deliverEvent(buildEvent('account.updated', account.id, { id: account.id }));
    return reply.redirect(link.returnUrl, 303);
  });

  app.get<PageRoute>('/pay/:id', ({ params }, reply) => sendCheckoutPage(reply, stripe.getSession(params.id), ''));

  app.post<PageRoute>('/pay/:id', async ({ params, body: { choice } }, reply) => {
    const session = stripe.getSession(params.id);
    if (choice === 'cancel') return reply.redirect(session.cancelUrl, 303);
    if (choice !== 'pay' || session.status !== 'open')
      return sendCheckoutPage(reply, session, 'Your card was declined. ');
    // Like Stripe, the fake waits for the webhook before it redirects.
    await stripe.deliverEvent(stripe.paySession(session));
    return reply.redirect(session.successUrl, 303);
  });

  app.get('/', (_request, reply) => {
    const sessions = [...stripe.sessions.values()].filter((session) => stripe.getRefundableCents(session) > 0);
    const choices = Object.fromEntries(sessions.map(({ id, description }) => [id, `Refund ${description}`]));
    return sendChoicePage(reply, sessions.length > 0 ? 'Payments' : 'No payments to refund', choices);
  });

  app.post<PageRoute>('/', async ({ body: { choice = '' } }, reply) => {
    const session = stripe.getSession(choice);
    await stripe.deliverEvent(stripe.refundSession(session, stripe.getRefundableCents(session)));
    return reply.redirect('/', 303);
  });
}

function sendCheckoutPage(
  reply: FastifyReply,
  { status, description, amountCents }: FakeSession,
  errorText: string,
): FastifyReply {
  if (status !== 'open') return sendChoicePage(reply, `This checkout is ${status}`, { cancel: 'Back' });
  const choices = { pay: `Pay ${formatMoney(amountCents)}`, decline: 'Use a declined card', cancel: 'Cancel' };
  return sendChoicePage(reply, errorText + description, choices);
}
