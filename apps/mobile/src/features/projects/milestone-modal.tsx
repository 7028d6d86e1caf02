import {
  getChangedFields,
  milestoneSchema,
  suggestMilestoneDate,
  type Milestone,
  type Project,
} from '@trade-service/domain';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useAccount, useToday } from '../../sync/account-context.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormModal } from '../../ui/forms/form-screen.tsx';
import { DateRow } from '../../ui/inputs/picker-row.tsx';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useBackedUpForm } from '../edit-backups/use-backed-up-form.ts';

const milestoneFormSchema = milestoneSchema.pick({ title: true, dueOn: true });

interface MilestoneModalProps {
  project: Project;
  /** Null adds a milestone. */
  milestone: Milestone | null;
  onClose: () => void;
}

export function MilestoneModal({ project, milestone, onClose }: MilestoneModalProps): ReactElement {
  const projectId = project.id;
  const { mutate, createId } = useAccount();
  const today = useToday();
  const offerUndo = useOfferUndo();
  const [milestoneId] = useState(() => milestone?.id ?? createId());
  const defaultDueOn = suggestMilestoneDate(project.milestones, today);
  const defaultValues = { title: milestone?.title ?? '', dueOn: milestone ? milestone.dueOn : defaultDueOn };
  const form = useBackedUpForm({
    backupKey: `project ${projectId} milestone ${milestone?.id ?? 'new'}`,
    schema: milestoneFormSchema,
    defaultValues,
  });
  const { field: dueOn } = useController({ control: form.control, name: 'dueOn' });

  const saveMilestone = (fields: typeof defaultValues): Promise<void> =>
    milestone
      ? mutate('updateMilestone', { projectId, milestoneId, changes: getChangedFields(defaultValues, fields) })
      : mutate('addMilestone', { projectId, milestone: { ...fields, id: milestoneId, isDone: false } });
  const deleteMilestone = useAction(async (deleted: Milestone) => {
    await mutate('deleteMilestone', { projectId, milestoneId });
    onClose();
    offerUndo({ message: 'Milestone removed', undo: () => mutate('addMilestone', { projectId, milestone: deleted }) });
  });

  return (
    <FormModal
      title={milestone ? 'Edit milestone' : 'New milestone'}
      submitLabel="Save milestone"
      form={form}
      onSubmit={saveMilestone}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Milestone"
        kind="sentence"
        placeholder="Such as First stage finished"
        autoFocus={!milestone}
      />
      <Card>
        <SwitchRow
          label="Set a due date"
          value={dueOn.value !== null}
          onChange={(hasDueDate) => dueOn.onChange(hasDueDate ? (milestone?.dueOn ?? defaultDueOn) : null)}
        />
        {dueOn.value !== null && (
          <DateRow
            label="Due"
            today={today}
            dayOffsets={[1, 7, 14, 30]}
            value={dueOn.value}
            onChange={dueOn.onChange}
          />
        )}
      </Card>
      {milestone && (
        <TextButton label="Remove milestone" color="danger" onPress={() => deleteMilestone.run(milestone)} />
      )}
    </FormModal>
  );
}
