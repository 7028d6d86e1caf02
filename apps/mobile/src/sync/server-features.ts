import type { ServerFeatures } from '@trade-service/domain';
import { parseJsonText } from '../database/json-text.ts';
import type { LocalReader } from '../database/local-schema.ts';
import { useLiveQuery } from './use-live-query.ts';

const ALL_FEATURES: ServerFeatures = { cardPayments: true, sms: true, xero: true };

/** Returns the features that the server had at the last pull. Until that is read, the server's own refusal applies. */
export function useServerFeatures(): ServerFeatures {
  const query = useLiveQuery(findServerFeatures, null);
  return (query.status === 'success' ? query.data : null) ?? ALL_FEATURES;
}

async function findServerFeatures(reader: LocalReader): Promise<ServerFeatures | null> {
  const { features } = await reader.selectFrom('syncState').select('features').executeTakeFirstOrThrow();
  return parseJsonText(features);
}
