import { formatPhone, getChangedFields, leadFieldsSchema, type Lead, type LeadFields } from '@trade-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormScreen } from '../../ui/forms/form-screen.tsx';
import { RecordView } from '../../ui/states/query-view.tsx';
import { useBackedUpForm } from '../edit-backups/use-backed-up-form.ts';
import { findLeadDetail } from './lead-queries.ts';

export function NewLeadScreen(): ReactElement {
  const { mutate, createId } = useAccount();
  const [leadId] = useState(createId);
  return (
    <LeadForm
      lead={null}
      onSubmit={(fields) => mutate('createLead', { ...fields, leadId })}
      onSaved={() => router.replace(`/leads/${leadId}`)}
    />
  );
}

export function EditLeadScreen(): ReactElement {
  const { leadId } = useLocalSearchParams<{ leadId: string }>();
  const query = useLiveQuery(findLeadDetail, { leadId });
  return (
    <RecordView query={query} noun="lead">
      {({ lead }) => <EditLeadForm lead={lead} />}
    </RecordView>
  );
}

function EditLeadForm({ lead }: { lead: Lead }): ReactElement {
  const { mutate } = useAccount();
  const [original] = useState(lead);
  return (
    <LeadForm
      lead={original}
      onSubmit={(fields) => mutate('updateLead', { leadId: lead.id, changes: getChangedFields(original, fields) })}
    />
  );
}

interface LeadFormProps {
  /** Null for a new lead. */
  lead: Lead | null;
  onSubmit: (fields: LeadFields) => Promise<void>;
  onSaved?: () => void;
}

// Autofill is off, because it would offer the owner's own details.
function LeadForm({ lead, ...handlers }: LeadFormProps): ReactElement {
  const form = useBackedUpForm({
    backupKey: `lead ${lead?.id ?? 'new'}`,
    schema: leadFieldsSchema,
    defaultValues: {
      name: lead?.name ?? '',
      phone: formatPhone(lead?.phone ?? ''),
      email: lead?.email ?? '',
      address: lead?.address ?? '',
      message: lead?.message ?? '',
    },
  });
  const { control } = form;

  return (
    <FormScreen title={lead ? 'Edit lead' : 'New lead'} submitLabel="Save lead" form={form} {...handlers}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        kind="name"
        placeholder="Person or business"
        autoFocus={!lead}
      />
      <FormTextField control={control} name="phone" label="Phone" kind="phone" autoComplete="off" />
      <FormTextField control={control} name="email" label="Email" kind="email" autoComplete="off" />
      <FormTextField control={control} name="address" label="Address" kind="address" autoComplete="off" />
      <FormTextField
        control={control}
        name="message"
        label="What they need"
        kind="paragraph"
        placeholder="The job, and when suits them"
      />
    </FormScreen>
  );
}
