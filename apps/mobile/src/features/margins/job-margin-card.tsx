import { formatMoney, listReceiptMatches, type JobMargin, type ReceiptMatch } from '@trade-service/domain';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { MarginCard } from './margin-card.tsx';
import { findJobMargin } from './margin-queries.ts';
import { useLinkMaterial } from './use-link-material.ts';

/** The job screen's profit card, which opens the breakdown. */
export function JobMarginSummary({ jobId }: { jobId: string }): ReactElement {
  const query = useLiveQuery(findJobMargin, { jobId });
  return (
    <QueryView query={query}>
      {(margin) => margin && <JobMarginCard margin={margin} onPress={() => router.push(`/jobs/${jobId}/margin`)} />}
    </QueryView>
  );
}

export function JobMarginCard({ margin, onPress }: { margin: JobMargin; onPress?: () => void }): ReactElement {
  return (
    <MarginCard margin={margin} onPress={onPress}>
      {listReceiptMatches(margin).map((match) => (
        <ReceiptMatchRow key={match.expense.id} {...match} />
      ))}
    </MarginCard>
  );
}

function ReceiptMatchRow({ item, reference, expense }: ReceiptMatch): ReactElement {
  const linkMaterial = useLinkMaterial();
  return (
    <Row
      leading={<IconTile icon={Link} tone="warning" />}
      title="Counted twice?"
      subtitle={`The ${formatMoney(expense.amountCents)} receipt from ${expense.supplier} matches ${item.description}.`}
      lineCount={4}
      trailing={
        <TextButton
          label="Link"
          accessibleName={`Link ${item.description} to its receipt`}
          onPress={() => linkMaterial({ item, reference }, expense.id)}
        />
      }
    />
  );
}
