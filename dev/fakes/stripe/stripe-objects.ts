import { randomBytes } from 'node:crypto';
import Stripe from 'stripe';

export interface FakeEvent {
  id: string;
  object: 'event';
  type: string;
  /** Absent from the platform's own events. */
  account?: string;
  livemode: boolean;
  data: { object: object };
}

export class ApiError extends Error {
  readonly statusCode: number;
  readonly code: string | undefined;

  constructor(statusCode: number, message: string, code?: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export function createStripeId(prefix: string): string {
  return `${prefix}_${randomBytes(12).toString('hex')}`;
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

export function toList(data: object[]): object {
  return { object: 'list', data, has_more: false };
}

export function toEpochSeconds(instant: string): number {
  return Math.floor(Date.parse(instant) / 1000);
}
