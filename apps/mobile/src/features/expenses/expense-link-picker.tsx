import { joinDetails } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Unlink from 'lucide-react-native/icons/unlink';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePagedQuery } from '../../sync/use-live-query.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { SearchField } from '../../ui/inputs/search-field.tsx';
import { EditorHeader } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { PageModal } from '../../ui/overlays/page-modal.tsx';
import { EmptyState, NoResultsState } from '../../ui/states/empty-state.tsx';
import { jobBadges } from '../jobs/job-row.tsx';
import type { ExpenseLink } from './expense-queries.ts';
import { listLinkOptions } from './list-link-options.ts';

interface ExpenseLinkPickerProps {
  onSelect: (link: ExpenseLink) => void;
  onClose: () => void;
}

export function ExpenseLinkPicker({ onSelect, onClose }: ExpenseLinkPickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listLinkOptions, { search: search.trim() });
  const selectLink = (link: ExpenseLink): void => {
    onSelect(link);
    onClose();
  };

  return (
    <PageModal onRequestClose={onClose}>
      <Screen header={<EditorHeader title="What was it for?" onClose={onClose} />}>
        <View style={styles.toolbar}>
          <SearchField label="Job, project or client" value={search} onChangeText={setSearch} />
          <Card>
            <LinkRow
              label="No job or project"
              icon={Unlink}
              onPress={() => selectLink({ jobId: null, projectId: null })}
            />
          </Card>
        </View>
        <CardList
          query={query}
          getKey={({ link }) => link.jobId ?? link.projectId ?? ''}
          renderRow={({ link, title, clientName, jobStatus }) => (
            <Row
              leading={<IconTile icon={jobStatus ? Wrench : FolderKanban} />}
              title={title}
              subtitle={joinDetails(clientName, jobStatus ? jobBadges[jobStatus].label : 'Project')}
              lineCount={2}
              trailing={null}
              onPress={() => selectLink(link)}
            />
          )}
          emptyState={
            search.trim() ? (
              <NoResultsState search={search} />
            ) : (
              <EmptyState icon={Wrench} title="No jobs yet" message="You can link this expense to a job later." />
            )
          }
        />
      </Screen>
    </PageModal>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
