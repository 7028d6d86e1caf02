import type { ServerFeatures } from '@trade-service/domain';

/** Says why `listDestinations` found no way to reach a client. */
export function describeMissingDestination({ sms }: Pick<ServerFeatures, 'sms'>): string {
  return sms ? 'No email or mobile' : 'No email address';
}
