import { DomainError, MIN_PROTOCOL_VERSION, PROTOCOL_VERSION_HEADER } from '@trade-service/domain';
import type { FastifyRequest } from 'fastify';

/** Refuses a request from an app that is too old. Browsers and webhooks send no version, and pass. */
export function assertProtocolSupported({ headers }: FastifyRequest): void {
  const version = Number(headers[PROTOCOL_VERSION_HEADER] ?? MIN_PROTOCOL_VERSION);
  if (version >= MIN_PROTOCOL_VERSION) return;
  throw new DomainError(
    'update_required',
    `${PROTOCOL_VERSION_HEADER} is ${version}; expected at least ${MIN_PROTOCOL_VERSION}`,
  );
}
