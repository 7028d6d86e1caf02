import { listReceiptMatches } from '@trade-service/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { QueryView } from '../../ui/states/query-view.tsx';
import { MarginCard } from './margin-card.tsx';
import { findJobMargin } from './margin-queries.ts';

/** The job screen's profit card, which opens the breakdown. */
export function JobMarginSummary({ jobId }: { jobId: string }): ReactElement {
  const query = useLiveQuery(findJobMargin, { jobId });
  return (
    <QueryView query={query} skeletonRowCount={2}>
      {(margin) =>
        margin && (
          <MarginCard
            margin={margin}
            receiptMatches={listReceiptMatches([margin])}
            onPress={() => router.push(`/jobs/${jobId}/margin`)}
          />
        )
      }
    </QueryView>
  );
}
