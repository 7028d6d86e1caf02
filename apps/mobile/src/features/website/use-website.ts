import { getWebsiteId, type Website, type WebsiteContent } from '@trade-service/domain';
import type { LocalReader } from '../../database/local-schema.ts';
import { createSqliteReader } from '../../database/sqlite-store.ts';
import { findRow } from '../../database/synced-rows.ts';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import type { QueryState } from '../../ui/states/query-view.tsx';

type EditWebsite = (getChanges: (website: Website) => Partial<WebsiteContent>) => Promise<void>;

/** The data is null until the owner has chosen a trade. */
export function useWebsite(): QueryState<Website | null> {
  return useLiveQuery(findWebsite, { businessId: useBusiness().id });
}

/** Returns a function that edits the draft as it is stored at the time of the call, not as it was last rendered. */
export function useEditWebsite(): EditWebsite {
  const { database, mutate } = useAccount();
  const businessId = useBusiness().id;
  return async (getChanges) => {
    const changes = getChanges(await createSqliteReader(database.reader).get('websites', getWebsiteId(businessId)));
    if (Object.keys(changes).length > 0) await mutate('updateWebsite', { changes });
  };
}

export function findWebsite(reader: LocalReader, { businessId }: { businessId: string }): Promise<Website | null> {
  return findRow(reader, 'websites', getWebsiteId(businessId));
}
