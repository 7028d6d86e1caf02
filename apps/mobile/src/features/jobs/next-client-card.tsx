import { getLocalDate, isJobOpen, type Job } from '@trade-service/domain';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';

/** Offers to copy a series on the day that it was created, since a round is entered one client after another. */
export function NextClientCard({ job }: { job: Job }): ReactElement | null {
  const isCreatedToday = getLocalDate(job.createdAt, useBusiness().timezone) === useToday();
  if (job.scheduleType !== 'recurring' || !isJobOpen(job) || !isCreatedToday) return null;
  return (
    <Card>
      <Row
        leading={<IconTile icon={UserPlus} tone="success" />}
        title="Add the next client"
        subtitle="Same job, straight after this one"
        lineCount={2}
        onPress={() => router.replace({ pathname: '/jobs/new', params: { sourceJobId: job.id } })}
      />
    </Card>
  );
}
