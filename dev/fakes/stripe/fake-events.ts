import Stripe from 'stripe';
import { createStripeId } from './stripe-objects.ts';

export interface FakeEvent {
  id: string;
  object: 'event';
  type: string;
  /** Absent from the platform's own events. */
  account?: string;
  livemode: boolean;
  data: { object: object };
}

export function buildEvent(type: string, account: string | undefined, object: object): FakeEvent {
  return { id: createStripeId('evt'), object: 'event', type, account, livemode: false, data: { object } };
}

/** Posts a signed event to a webhook, and returns the response's status. */
export async function postEvent(webhookUrl: string, event: FakeEvent, secret: string): Promise<number> {
  const payload = JSON.stringify(event, null, 2);
  const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret });
  const headers = { 'content-type': 'application/json; charset=utf-8', 'stripe-signature': signature };
  const response = await fetch(webhookUrl, { method: 'POST', headers, body: payload });
  await response.arrayBuffer();
  return response.status;
}
