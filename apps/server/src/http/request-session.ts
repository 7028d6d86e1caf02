import { DomainError } from '@trade-service/domain';
import type { FastifyRequest } from 'fastify';

export interface RequestSession {
  tokenHash: string;
  userId: string;
  /** Null until the owner has set up a business. */
  businessId: string | null;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of the owner's scope only. */
    session: RequestSession;
  }
}

export function getBusinessId({ session }: FastifyRequest): string {
  if (session.businessId === null) throw new DomainError('business_required', `User ${session.userId} has no business`);
  return session.businessId;
}
