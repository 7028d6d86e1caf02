import type { XeroConnection } from '@trade-service/domain';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { findXeroSummary } from './xero-queries.ts';

/** Returns null until the connection has been read, and if there is none. */
export function useXeroConnection(): XeroConnection | null {
  const query = useLiveQuery(findXeroSummary, null);
  return query.status === 'success' ? (query.data?.connection ?? null) : null;
}
