import { getJobFormId, joinDetails, type FormTemplate } from '@trade-service/domain';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useAccount } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { Sheet, useCloseSheet } from '../../ui/overlays/sheet.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { useConcurrentAction } from '../../ui/use-action.ts';
import type { JobFormSummary } from './entry-queries.ts';
import { describeTemplate } from './form-wording.ts';
import { listTemplates } from './template-queries.ts';

interface AddFormSheetProps {
  jobId: string;
  jobForms: JobFormSummary[];
  onClose: () => void;
}

export function AddFormSheet({ onClose, ...props }: AddFormSheetProps): ReactElement | null {
  const query = useLiveQuery(listTemplates, null);
  if (query.status === 'loading') return null;
  return (
    <Sheet title="Add a form" onClose={onClose}>
      <QueryView query={query}>{(templates) => <TemplateChoices {...props} templates={templates} />}</QueryView>
    </Sheet>
  );
}

function TemplateChoices({
  jobId,
  jobForms,
  templates,
}: Omit<AddFormSheetProps, 'onClose'> & { templates: FormTemplate[] }): ReactElement {
  const { mutate, createId } = useAccount();
  const closeSheet = useCloseSheet();
  const isOnJob = (templateId: string): boolean => jobForms.some((jobForm) => jobForm.templateId === templateId);

  // The first copy has a derived id, so that two phones that each add it fill in the same entry.
  const addForm = useConcurrentAction((templateId: string) => {
    const jobFormId = isOnJob(templateId) ? createId() : getJobFormId(jobId, templateId);
    return mutate('addJobForm', { jobFormId, jobId, templateId });
  });

  return (
    <Card>
      {templates.map((template) => (
        <Row
          key={template.id}
          leading={<IconTile icon={ClipboardList} />}
          title={template.name}
          subtitle={joinDetails(describeTemplate(template), isOnJob(template.id) && 'Add another copy')}
          lineCount={2}
          trailing={null}
          onPress={() => closeSheet(() => addForm(template.id))}
        />
      ))}
      <LinkRow
        label={templates.length > 0 ? 'Edit or build forms' : 'Build a form'}
        icon={Settings}
        onPress={() => closeSheet(() => router.push('/settings/forms'))}
      />
    </Card>
  );
}
