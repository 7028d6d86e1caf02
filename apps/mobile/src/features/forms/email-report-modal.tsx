import { zodResolver } from '@hookform/resolvers/zod';
import {
  emailFormReportRequestSchema,
  getFormReportFileName,
  hasInvalidEmail,
  type Client,
} from '@trade-service/domain';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormModal } from '../../ui/forms/form-screen.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';

const recipientFormSchema = emailFormReportRequestSchema.pick({ recipient: true });

interface EmailReportModalProps {
  formName: string;
  /** Null if the job has moved to another client since the form was completed. */
  client: Client | null;
  onSend: (recipient: string) => Promise<void>;
  onClose: () => void;
}

/** The address can be changed, since a report often goes to an agent or a strata manager. */
export function EmailReportModal({ formName, client, onSend, onClose }: EmailReportModalProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(recipientFormSchema),
    defaultValues: { recipient: client?.email ?? '' },
  });
  return (
    <FormModal
      title="Email report"
      submitLabel="Send"
      form={form}
      onSubmit={({ recipient }) => onSend(recipient)}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="recipient"
        label="To"
        kind="email"
        hint={client && hasInvalidEmail(client) ? `${client.email} bounced last time.` : undefined}
        autoFocus={!client?.email}
      />
      <Card>
        <Row
          leading={<IconTile icon={FileText} tone="info" />}
          title={getFormReportFileName(formName)}
          subtitle="Attached, with its photos and signatures"
          lineCount={2}
        />
      </Card>
    </FormModal>
  );
}
