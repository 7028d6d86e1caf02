import type { FormChoices, Job } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAccount } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Chips } from '../../ui/inputs/chips.tsx';
import { Text } from '../../ui/text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { findCopySource } from './find-copy-source.ts';
import { listJobs } from './job-queries.ts';

const RECENT_JOB_COUNT = 40;
const MAX_CHIP_COUNT = 8;
const LABEL = 'Or copy a recent job';

/** Offers the newest job of each title as the starting point of a new job. */
export function RecentJobChips({
  onChoose,
}: {
  onChoose: (job: Job, formChoices: FormChoices) => void;
}): ReactElement | null {
  const { database } = useAccount();
  const query = useLiveQuery(listJobs, { limit: RECENT_JOB_COUNT });
  const chooseJob = useAction(async (job: Job | null) => {
    if (!job) return;
    Keyboard.dismiss();
    const source = await findCopySource(database.reader, { jobId: job.id });
    if (source) onChoose(source.job, source.formChoices);
  });
  if (query.status !== 'success' || query.data.length === 0) return null;

  const options = uniqBy(query.data, ({ job }) => job.title.toLowerCase())
    .slice(0, MAX_CHIP_COUNT)
    .map(({ job }) => ({ value: job, label: job.title }));
  return (
    <View>
      <Text variant="secondary" color="textSecondary" style={styles.label}>
        {LABEL}
      </Text>
      <Chips<Job | null> label={LABEL} options={options} value={null} onChange={chooseJob.run} />
    </View>
  );
}

const styles = StyleSheet.create({ label: { marginLeft: spacing.xs } });
