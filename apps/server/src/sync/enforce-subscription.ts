import {
  DomainError,
  isCreation,
  isLapsed,
  isQueuedCreationAccepted,
  type Business,
  type MutationContext,
  type PushedMutation,
  type Subscription,
} from '@trade-service/domain';
import type { FastifyRequest } from 'fastify';
import { createPostgresReader } from '../database/postgres-store.ts';
import type { Dependencies } from '../dependencies.ts';
import { getBusinessId } from '../http/request-session.ts';

/** The owner's routes that create or send. This module's test lists all the others, so a new route needs a decision. */
export const routesBlockedByLapse: ReadonlySet<string> = new Set([
  'POST /api/clients/import-preview',
  'POST /api/clients/import',
  'POST /api/quotes/:documentId/send',
  'POST /api/invoices/:documentId/send',
  'POST /api/invoices/:documentId/follow-up',
  'POST /api/visits/:visitId/booking',
  'POST /api/visits/:visitId/cancellation',
  'POST /api/visits/:visitId/on-my-way',
  'POST /api/formEntries/:entryId/email',
  'POST /api/website/publish',
]);

export function getSubscription({ subscriptionGateway }: Dependencies, business: Business): Subscription {
  return { ...business, isBillingEnabled: subscriptionGateway !== null };
}

export function isBusinessLapsed(dependencies: Dependencies, business: Business): boolean {
  return isLapsed(getSubscription(dependencies, business), dependencies.clock.now());
}

/** A hook of the owner's scope. It runs before the body is read. */
export async function assertRouteAllowed(dependencies: Dependencies, request: FastifyRequest): Promise<void> {
  const route = `${request.method} ${request.routeOptions.url}`;
  if (!routesBlockedByLapse.has(route)) return;
  const businessId = getBusinessId(request);
  const business = await createPostgresReader(dependencies.database, businessId).get('businesses', businessId);
  if (isBusinessLapsed(dependencies, business)) throw createLapseError(route);
}

export async function assertMutationAllowed(
  dependencies: Dependencies,
  { business, store, createdAt }: MutationContext,
  mutation: PushedMutation,
): Promise<void> {
  const times = { createdAt, now: dependencies.clock.now() };
  if (isQueuedCreationAccepted(getSubscription(dependencies, business), times)) return;
  if (await isCreation(store, mutation)) throw createLapseError(mutation.name);
}

function createLapseError(operationName: string): DomainError {
  return new DomainError('subscription_lapsed', `${operationName} needs a trial or a subscription`);
}
