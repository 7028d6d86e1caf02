import { sizes, spacing } from '@trade-service/theme';
import { router } from 'expo-router';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useBusiness, useToday } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { useAction } from '../../ui/use-action.ts';
import { AddFormSheet } from './add-form-sheet.tsx';
import { listJobForms, type JobFormSummary } from './entry-queries.ts';
import { EntryRow } from './entry-row.tsx';

export function JobFormsSection({ jobId }: { jobId: string }): ReactElement | null {
  const { timezone } = useBusiness();
  const query = useLiveQuery(listJobForms, { jobId, today: useToday(), timezone });
  const [isAdding, setIsAdding] = useState(false);
  if (query.status === 'loading') return null;
  const summaries = query.status === 'success' ? query.data : [];
  const openAddSheet = (): void => setIsAdding(true);

  return (
    <Section
      title="Forms"
      trailing={summaries.length > 0 && <TextButton label="Add" accessibleName="Add form" onPress={openAddSheet} />}
    >
      <QueryView query={query}>
        {() => (
          <Card>
            {summaries.map((summary) => (
              <JobFormRow key={summary.id} summary={summary} />
            ))}
            {summaries.length === 0 && <LinkRow label="Add form" icon={CirclePlus} onPress={openAddSheet} />}
          </Card>
        )}
      </QueryView>
      {isAdding && <AddFormSheet jobId={jobId} jobForms={summaries} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}

function JobFormRow({ summary: { id, name, isEveryVisit, entry } }: { summary: JobFormSummary }): ReactElement {
  const { mutate } = useAccount();
  const removeForm = useAction(() => mutate('removeJobForm', { jobFormId: id }));
  if (!entry) {
    return (
      <Row
        leading={<IconTile icon={ClipboardList} />}
        title={name}
        subtitle="Every visit, once the job is scheduled"
        lineCount={2}
        trailing={<IconButton label={`Remove ${name}`} icon={Trash} onPress={removeForm.run} />}
      />
    );
  }
  return (
    <>
      <EntryRow entry={entry} titleKind="form" />
      {isEveryVisit && (
        <View style={styles.visitsLink}>
          <TextButton
            label="All visits"
            accessibleName={`All visits of ${name}`}
            onPress={() => router.push(`/forms/${id}/visits`)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the link with the row's texts.
  visitsLink: { alignItems: 'flex-start', marginTop: -spacing.md, marginLeft: spacing.lg + sizes.tile + spacing.xs },
});
