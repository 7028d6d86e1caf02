import {
  buildOneOffSchedule,
  canBeOneOff,
  createJobInputSchema,
  isJobOpen,
  type Job,
  type Schedule,
} from '@trade-service/domain';
import { useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import type { z } from 'zod';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { RestoredNotice } from '../../ui/forms/restored-notice.tsx';
import { FieldError } from '../../ui/inputs/field.tsx';
import { SelectRow } from '../../ui/inputs/select-row.tsx';
import { TextField } from '../../ui/inputs/text-field.tsx';
import { EditorHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { useAction } from '../../ui/use-action.ts';
import { ClientCard } from '../documents/client-card.tsx';
import { ItemsEditor } from '../documents/items-editor.tsx';
import { useDraft } from '../documents/use-draft.ts';
import { useGuardedUpdate } from '../documents/use-guarded-update.ts';
import { JobFormsField } from '../forms/job-forms-field.tsx';
import { ProjectField } from '../projects/project-field.tsx';
import { copyJobFields } from './copy-job.ts';
import { RecentJobChips } from './recent-job-chips.tsx';
import { ScheduleEditor } from './schedule-editor.tsx';
import { suggestTimes } from './suggest-times.ts';

const jobFormSchema = createJobInputSchema.omit({ jobId: true });
type JobFormFields = z.infer<typeof jobFormSchema>;

const billingOptions = [
  { value: 'per_visit', label: 'After each visit' },
  { value: 'monthly', label: 'Once a month' },
] as const;

interface JobEditorProps {
  jobId: string;
  /** Null for a new job. */
  job: Job | null;
  initialFields: JobFormFields;
  /** Names the job or, for a new one, everything that was chosen to open its editor. */
  backupKey: string;
  onSaved: () => void;
}

export function JobEditor({ jobId, job, initialFields, backupKey, onSaved }: JobEditorProps): ReactElement {
  const { mutate, createId, clock } = useAccount();
  const { timezone } = useBusiness();
  const { shouldSchedule } = useLocalSearchParams<{ shouldSchedule?: string }>();
  const guardUpdate = useGuardedUpdate();

  const { fields, errors, backup, editFields, saveFields, leaveEditor } = useDraft<JobFormFields>({
    schema: jobFormSchema,
    initialFields,
    isStored: job !== null,
    shouldAutosave: false,
    backupKey,
    create: (validFields) => mutate('createJob', { ...validFields, jobId }),
    async update({ schedule, formChoices, ...changes }, base) {
      if (Object.keys(changes).length > 0) {
        await guardUpdate(base.items, (baseItemsHash) => mutate('updateJob', { jobId, changes, baseItemsHash }));
      }
      if (schedule) await mutate('scheduleJob', { jobId, schedule });
      if (formChoices) await mutate('chooseJobForms', { jobId, formChoices });
    },
  });
  const saveJob = useAction(async () => {
    await saveFields();
    leaveEditor(onSaved);
  });

  const setSchedule = (schedule: Schedule | null): void => editFields({ schedule });
  const addSchedule = (): void => setSchedule(buildOneOffSchedule(suggestTimes({ now: clock.now(), timezone })));
  const addScheduleIfMissing = useEffectEvent(() => fields.schedule ?? addSchedule());
  useEffect(() => {
    if (shouldSchedule && !backup.isLoading) addScheduleIfMissing();
  }, [shouldSchedule, backup.isLoading]);
  const isRecurring = fields.schedule?.scheduleType === 'recurring';
  const editTitle = shouldSchedule ? 'Schedule job' : 'Edit job';
  const isBlank = !job && fields.title === '' && fields.items.length === 0;
  const canUnschedule = fields.schedule !== null && (!job || job.status === 'draft');

  return (
    <Screen
      header={<EditorHeader title={job ? editTitle : 'New job'} />}
      footer={<Button label="Save job" isBusy={saveJob.isRunning} onPress={saveJob.run} />}
    >
      <ScrollBody>
        <RestoredNotice backup={backup} />
        <ClientCard
          selection={fields}
          onChange={(selection) =>
            editFields({ ...selection, projectId: selection.clientId === fields.clientId ? fields.projectId : null })
          }
        />
        <TextField
          label="Title"
          kind="sentence"
          placeholder="What the work is"
          autoFocus={initialFields.title === ''}
          value={fields.title}
          error={errors.title}
          onChangeText={(title) => editFields({ title })}
        />
        {isBlank && (
          <RecentJobChips
            onChoose={(source, formChoices) =>
              editFields({
                ...copyJobFields(source, { schedule: fields.schedule, timezone, createId }),
                formChoices: { ...formChoices, ...fields.formChoices },
              })
            }
          />
        )}
        <ProjectField
          clientId={fields.clientId}
          projectId={fields.projectId}
          onChange={(projectId) => editFields({ projectId })}
        />
        {(!job || isJobOpen(job)) && (
          <Section
            title="When"
            trailing={canUnschedule && <TextButton label="Schedule later" onPress={() => setSchedule(null)} />}
          >
            {fields.schedule ? (
              <ScheduleEditor
                canBeOneOff={!job || canBeOneOff(job)}
                schedule={fields.schedule}
                onChange={setSchedule}
              />
            ) : (
              <Card>
                <LinkRow label="Choose a time" icon={CalendarPlus} onPress={addSchedule} />
              </Card>
            )}
            {errors.schedule !== undefined && <FieldError message={errors.schedule} />}
          </Section>
        )}
        {isRecurring && (
          <Card>
            <SelectRow
              label="Invoice"
              options={billingOptions}
              value={fields.billing}
              onChange={(billing) => editFields({ billing })}
            />
          </Card>
        )}
        <JobFormsField
          jobId={jobId}
          choices={fields.formChoices}
          onChange={(formChoices) => editFields({ formChoices })}
        />
        <ItemsEditor
          backupKey={backupKey}
          title={isRecurring ? 'Items for each visit' : undefined}
          firstDescription={isRecurring ? fields.title : undefined}
          items={fields.items}
          taxMode={fields.taxMode}
          onChange={editFields}
        />
        <TextField
          label="Notes"
          kind="paragraph"
          placeholder="Only you see these"
          value={fields.notes}
          error={errors.notes}
          onChangeText={(notes) => editFields({ notes })}
        />
      </ScrollBody>
    </Screen>
  );
}
