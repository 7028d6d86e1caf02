import { randomBytes } from 'node:crypto';

export function createStripeId(prefix: string): string {
  return `${prefix}_${randomBytes(12).toString('hex')}`;
}

/** The URL of an object's page ends in its id. */
export function parseStripeId(idOrUrl: string): string {
  return idOrUrl.slice(idOrUrl.lastIndexOf('/') + 1);
}

export function toList(data: object[]): object {
  return { object: 'list', data, has_more: false };
}

export function toEpochSeconds(instant: string): number {
  return Math.floor(Date.parse(instant) / 1000);
}
