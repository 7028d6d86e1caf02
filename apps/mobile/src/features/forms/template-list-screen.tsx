import type { FormTemplate } from '@trade-service/domain';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { Text } from '../../ui/text.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { describeTemplate } from './form-wording.ts';
import { listTemplates } from './template-queries.ts';

export function TemplateListScreen(): ReactElement {
  const query = useLiveQuery(listTemplates, null);
  const { openNewFormTemplate } = useCreateRecord();
  const hasTemplates = query.status === 'success' && query.data.length > 0;

  return (
    <Screen
      header={<BackHeader title="Forms" />}
      footer={<Button label="New form" icon={Plus} onPress={openNewFormTemplate} />}
    >
      <CardList
        query={query}
        getKey={({ id }) => id}
        renderRow={renderTemplateRow}
        header={
          hasTemplates ? (
            <Text variant="secondary" color="textSecondary">
              Add any of these to a job and fill it in on site. A default form is added to every new job.
            </Text>
          ) : undefined
        }
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title="No forms yet"
            message="Build a checklist, inspection or sign-off once, and use it on any job."
          />
        }
      />
    </Screen>
  );
}

function renderTemplateRow(template: FormTemplate): ReactElement {
  return (
    <Row
      leading={<IconTile icon={ClipboardList} tone={template.isDefault ? 'info' : 'neutral'} />}
      title={template.name}
      subtitle={describeTemplate(template)}
      lineCount={2}
      trailing={template.isDefault ? <Badge label="Default" tone="info" /> : undefined}
      onPress={() => router.push(`/settings/forms/${template.id}`)}
    />
  );
}
