import {
  getChangedFields,
  getErrorCode,
  hashFormFields,
  type FormTemplate,
  type FormTemplateContent,
} from '@trade-service/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { RecordView } from '../../ui/states/query-view.tsx';
import { TemplateEditor } from './template-editor.tsx';
import { findTemplate } from './template-queries.ts';

const BLANK_CONTENT: FormTemplateContent = { name: '', fields: [], isDefault: false, isEveryVisit: false };

export function NewTemplateScreen(): ReactElement {
  const { mutate, createId } = useAccount();
  const [templateId] = useState(createId);
  return (
    <TemplateEditor
      title="New form"
      backupKey="template new"
      initialContent={BLANK_CONTENT}
      onSave={(content) => mutate('createFormTemplate', { ...content, templateId })}
    />
  );
}

export function EditTemplateScreen(): ReactElement {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  const query = useLiveQuery(findTemplate, { templateId });
  // The editor keeps the template as it was opened, so that a deletion on another device discards no edit.
  const [openedTemplate, setOpenedTemplate] = useState<FormTemplate | null>(null);
  const storedTemplate = query.status === 'success' ? query.data : null;
  if (storedTemplate && !openedTemplate) setOpenedTemplate(storedTemplate);

  return (
    <RecordView query={openedTemplate ? { status: 'success', data: openedTemplate } : query} noun="form">
      {(template) => <StoredTemplateEditor template={template} isDeleted={storedTemplate === null} />}
    </RecordView>
  );
}

function StoredTemplateEditor({ template, isDeleted }: { template: FormTemplate; isDeleted: boolean }): ReactElement {
  const { mutate } = useAccount();
  const { feedback } = useServices();

  const templateId = template.id;

  async function saveTemplate(content: FormTemplateContent): Promise<void> {
    if (isDeleted) return mutate('createFormTemplate', { ...content, templateId });
    const changes = getChangedFields(template, content);
    try {
      await mutate('updateFormTemplate', { templateId, changes, baseItemsHash: hashFormFields(template) });
    } catch (error) {
      if (getErrorCode(error) !== 'stale_items') throw error;
      const shouldOverwrite = await feedback.confirm({
        title: 'The fields changed on another device',
        message: 'Replace them with the fields on this screen?',
        confirmLabel: 'Use my fields',
        cancelLabel: 'Cancel',
        isDestructive: true,
      });
      if (!shouldOverwrite) throw error;
      await mutate('updateFormTemplate', { templateId, changes, baseItemsHash: null });
    }
  }

  async function deleteTemplate(): Promise<boolean> {
    const isConfirmed = await feedback.confirm({
      title: `Delete ${template.name}?`,
      message: 'Jobs that already have it keep their copy and their answers.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) await mutate('deleteFormTemplate', { templateId });
    return isConfirmed;
  }

  return (
    <TemplateEditor
      title="Edit form"
      backupKey={`template ${templateId}`}
      initialContent={template}
      onSave={saveTemplate}
      onDelete={deleteTemplate}
    />
  );
}
